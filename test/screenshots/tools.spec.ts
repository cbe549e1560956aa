import type { Page } from '@playwright/test';

import { endpoints } from '../../dev/endpoints';
import type { FakeServers } from '../../dev/fakeServers';
import { generateTools, startFakeToolServer } from '../../dev/fakeToolServer';
import { addToolServer } from '../../dev/sampleData/tools';
import { MAX_TOOL_ROUNDS, type ToolRun } from '../../src/core';
import type { Services } from '../../src/services';
import {
  createToolServer,
  emptyToolServerForm,
  listOfferedTools,
  resolveToolCall,
} from '../../src/tools';
import { openTab, pressButton } from '../chromium/pageActions';
import { seedChat, sendText } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

const date = '2027-04-30';

async function seedCalendar(services: Services, { providerServer, toolServer }: FakeServers) {
  const { chatModel } = await seedProvider(services, { server: providerServer });
  await addToolServer(services, toolServer);
  return { modelId: chatModel.id, title: 'Book the check-out', toolsOn: true };
}

async function openToolServers(page: Page) {
  await openTab(page, 'Settings');
  await pressButton(page, /Tool servers/);
}

test('adding a server', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => seedProvider(services, { server: fakeServers.providerServer }));
  await openToolServers(page);
  await expect(page.getByText('No tool servers yet')).toBeVisible();
  await capture('list-empty');

  await pressButton(page, 'Add a tool server');
  await page.getByLabel('URL').fill('npx my-server');
  await pressButton(page, 'Connect');
  await capture('editor-invalid');

  await page.getByLabel('Name', { exact: true }).fill('Calendar');
  await page.getByLabel('URL').fill(fakeServers.toolServer.url);
  const authField = page.getByLabel('Auth header (optional)', { exact: true });
  await authField.fill('token-without-scheme');
  await pressButton(page, 'Connect');
  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
  await capture('editor-auth-refused');

  await authField.fill(fakeServers.toolServer.authValue);
  await page.route(`**${endpoints.httpProxy}`, () => {});
  await pressButton(page, 'Connect');
  await expect(page.getByText('Contacting')).toBeVisible();
  await capture('editor-connecting');

  await pressButton(page, 'Cancel');
  await page.unrouteAll();
  await pressButton(page, 'Connect');
  await page.getByRole('switch', { name: 'Auto-approve create_event' }).click();
  await page.getByRole('checkbox', { name: 'Enable delete_event' }).click();
  await capture('editor-connected');

  await pressButton(page, 'Delete server');
  await capture('editor-delete');

  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await expect(page.getByText('5 of 6 on')).toBeVisible();
  await capture('list-tool-turned-off');
});

test('several servers', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    await seedCalendar(services, fakeServers);
    for (const [name, toolCount] of [
      ['Records', 500],
      ['Notes', 0],
    ] as const) {
      const server = await startFakeToolServer({ tools: generateTools(toolCount) });
      await addToolServer(services, server, name);
      await server.close();
    }
    const closedServer = await startFakeToolServer();
    await closedServer.close();
    await addToolServer(services, closedServer, 'Home sensors');
    await createToolServer(services, {
      ...emptyToolServerForm,
      name: 'Issue tracker',
      url: 'https://issues.example.com/mcp',
      enabled: false,
    });
  });
  await openToolServers(page);
  await expect(page.getByText('500 tools')).toBeVisible();
  await capture('list');

  for (const [name, state] of [
    [/Records/, 'many-tools'],
    [/Notes/, 'no-tools'],
    [/Issue tracker/, 'turned-off'],
  ] as const) {
    await pressButton(page, name);
    await expect(page.getByLabel('URL')).toBeVisible();
    await capture(`editor-${state}`);
    await pressButton(page, 'Back');
  }
});

test('approving calls', async ({ page, openApp, fakeServers, capture }) => {
  const { queueReply } = fakeServers.providerServer;
  const event = { title: 'Flat inspection', start: `${date}T10:00`, minutes: 60 };
  queueReply({ toolCalls: [{ name: 'find_free_time', arguments: { date } }] });
  queueReply({
    content: 'You’re free from 10:00 to 11:00. I’ll add it.',
    toolCalls: [{ name: 'create_event', arguments: event }],
  });
  queueReply({
    toolCalls: [
      { name: 'draw_chart', arguments: { date } },
      { name: 'export_calendar', arguments: {} },
    ],
  });
  queueReply({ content: 'The inspection is in your calendar.' });
  await openApp(async services =>
    seedChat(services, {
      ...(await seedCalendar(services, fakeServers)),
      draftText: 'Find a free hour on 30 April and add the flat inspection.',
    })
  );
  await pressButton(page, /Book the check-out/);
  await pressButton(page, 'Send');
  await pressButton(page, 'Allow');
  await expect(page.getByText('Round 2 of 8')).toBeVisible();
  await capture('approval');

  await pressButton(page, 'Allow');
  await expect(page.getByText('Round 3 of 8')).toHaveCount(2);
  await pressButton(page, 'Allow');
  await pressButton(page, 'Allow');
  await page.getByText('The inspection is in your calendar.').last().waitFor();
  await pressButton(page, /export_calendar/);
  await pressButton(page, /draw_chart/);
  await page.getByText('calendar://export.txt').scrollIntoViewIfNeeded();
  await capture('results');
});

test('calls without a result', async ({ page, openApp, fakeServers, capture }) => {
  const outcomes: Partial<ToolRun>[] = [
    { status: 'denied' },
    { status: 'cancelled' },
    { status: 'interrupted' },
    { status: 'running' },
    { status: 'failed', items: [{ type: 'text', text: 'The calendar is locked' }] },
    {
      status: 'timed_out',
      error: { code: 'tool_server_timeout', detail: '', values: { seconds: 60 } },
    },
  ];
  await openApp(async services => {
    const chat = await seedCalendar(services, fakeServers);
    const call = { id: 'call-1', name: 'list_events', argumentsJson: JSON.stringify({ date }) };
    const run = resolveToolCall(await listOfferedTools(services.database), call);
    await seedChat(services, {
      ...chat,
      messages: [
        'What is on this week?',
        { toolCalls: [call] },
        ...outcomes.map(outcome => ({ role: 'tool' as const, toolRun: { ...run, ...outcome } })),
      ],
    });
  });
  await pressButton(page, /Book the check-out/);
  await pressButton(page, /Timed out/);
  await capture('call-states');
});

test('the round limit', async ({ page, openApp, fakeServers, capture }) => {
  const { queueReply } = fakeServers.providerServer;
  for (let round = 1; round <= MAX_TOOL_ROUNDS; round++) {
    queueReply({ toolCalls: [{ name: 'list_events', arguments: { date: `2027-05-0${round}` } }] });
  }
  queueReply({ content: 'The first eight days of May are free.' });
  await openApp(async services => {
    const { chatId } = await seedChat(services, await seedCalendar(services, fakeServers));
    services.chatTurns.subscribe(event => {
      if (event.type === 'approval_requested')
        services.chatTurns.decideToolCall(event.messageId, 'allow');
    });
    await sendText(services, chatId, 'Check every day of May.');
  });
  await pressButton(page, /Book the check-out/);
  await expect(page.getByText('Tool limit reached')).toBeVisible();
  await capture('round-limit');
});
