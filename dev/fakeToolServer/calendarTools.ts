import { z } from 'zod';

import { sleep } from '../../src/core';
import { encodePng } from '../../src/imageFiles';
import { createTextResult, defineFakeTool, type FakeTool } from './fakeTool';

interface CalendarEvent {
  title: string;
  start: string;
  minutes: number;
}

const WORKING_HOURS = [9, 10, 11, 12, 13, 14, 15, 16];
const EXPORT_STEP_MS = 700;

const titleSchema = z.string().meta({ examples: ['Flat inspection'] });
const dateInput = z.object({ date: z.string().meta({ examples: ['2027-04-30'] }) });

/** An in-memory calendar whose tools return every kind of result. */
export function createCalendarTools(): FakeTool[] {
  let events: CalendarEvent[] = [
    { title: 'Team stand-up', start: '2027-04-30T09:00', minutes: 30 },
    { title: 'Lunch with Maren', start: '2027-04-30T12:00', minutes: 60 },
    { title: 'Collect the van', start: '2027-04-30T15:00', minutes: 45 },
  ];
  const listEvents = (date: string) => events.filter(({ start }) => start.startsWith(date));

  return [
    defineFakeTool({
      name: 'list_events',
      description: 'List the events of a day',
      inputSchema: dateInput,
      runTool: ({ date }) =>
        createTextResult(listEvents(date).map(formatEvent).join('\n') || `No events on ${date}`),
    }),
    defineFakeTool({
      name: 'find_free_time',
      description: 'Find open slots in a day',
      inputSchema: dateInput,
      runTool: ({ date }) => {
        const freeHours = WORKING_HOURS.filter(
          hour => countBusyMinutes(listEvents(date), hour) === 0
        );
        return { content: [], structuredContent: { date, freeHours } };
      },
    }),
    defineFakeTool({
      name: 'create_event',
      description: 'Add an event to the calendar',
      inputSchema: z.object({
        title: titleSchema,
        start: z.string().meta({ examples: ['2027-04-30T10:00'] }),
        minutes: z
          .number()
          .min(1)
          .meta({ examples: [60] }),
      }),
      runTool: event => {
        events.push(event);
        return createTextResult(`Added ${formatEvent(event)}`);
      },
    }),
    defineFakeTool({
      name: 'delete_event',
      description: 'Remove an event permanently',
      inputSchema: z.object({ title: titleSchema }),
      runTool: ({ title }) => {
        if (!events.some(event => event.title === title))
          throw new Error(`No event is titled "${title}"`);
        events = events.filter(event => event.title !== title);
        return createTextResult(`Removed ${title}`);
      },
    }),
    defineFakeTool({
      name: 'draw_chart',
      description: 'Draw the busy hours of a day as a chart',
      inputSchema: dateInput,
      runTool: ({ date }) => {
        const fractions = WORKING_HOURS.map(hour => countBusyMinutes(listEvents(date), hour) / 60);
        const data = Buffer.from(drawBarChart(fractions)).toString('base64');
        return { content: [{ type: 'image', mimeType: 'image/png', data }] };
      },
    }),
    defineFakeTool({
      name: 'export_calendar',
      description: 'Export every event as a text file',
      inputSchema: z.object({}),
      runTool: async (_input, { signal, reportProgress }) => {
        for (const [index, { title }] of events.entries()) {
          await reportProgress({
            progress: index,
            total: events.length,
            message: `Exporting ${title}`,
          });
          await sleep(EXPORT_STEP_MS, signal);
        }
        const resource = { uri: 'calendar://export.txt', text: events.map(formatEvent).join('\n') };
        return { content: [{ type: 'resource', resource }] };
      },
    }),
  ];
}

function formatEvent({ title, start, minutes }: CalendarEvent): string {
  return `${start.replace('T', ' ')} ${title} (${minutes} min)`;
}

function countBusyMinutes(events: CalendarEvent[], hour: number): number {
  return events
    .filter(({ start }) => new Date(start).getHours() === hour)
    .reduce((sum, { minutes }) => sum + minutes, 0);
}

/** Draws one bar per fraction, from 0 to 1, as a PNG. */
function drawBarChart(fractions: number[]): Uint8Array {
  const [columnWidth, gap, height] = [60, 12, 200];
  const width = fractions.length * columnWidth + gap;
  const data = new Uint8Array(width * height * 4);
  for (let x = 0; x < width; x++) {
    const fraction = fractions[Math.floor(x / columnWidth)] ?? 0;
    const barHeight = x % columnWidth < gap ? 0 : 4 + fraction * (height - 2 * gap);
    for (let y = 0; y < height; y++) {
      const color = height - y <= barHeight ? [59, 141, 186, 255] : [231, 237, 242, 255];
      data.set(color, (y * width + x) * 4);
    }
  }
  return encodePng({ width, height, data });
}
