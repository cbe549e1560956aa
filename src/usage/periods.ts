/** `week` and `month` are the last 7 and 30 days; `year` is the last 12 calendar months. */
export type Period = 'today' | 'week' | 'month' | 'year';

/** Includes `startTime` and excludes `endTime`. */
export interface TimeInterval {
  startTime: number;
  endTime: number;
}

const dayCounts = { today: 1, week: 7, month: 30 };
const MONTH_COUNT = 12;

/** Returns the local midnight at which `period` starts. */
export function getPeriodStart(period: Period, now: number): number {
  return period === 'year'
    ? getMonthStart(now, 1 - MONTH_COUNT)
    : getDayStart(now, 1 - dayCounts[period]);
}

/** Splits `period` into local days or months. A day on which the clocks change is not 24 hours. */
export function splitPeriod(period: Period, unit: 'day' | 'month', now: number): TimeInterval[] {
  const getStart = unit === 'day' ? getDayStart : getMonthStart;
  const intervals: TimeInterval[] = [];
  let startTime = getPeriodStart(period, now);
  while (startTime <= now) {
    const endTime = getStart(startTime, 1);
    intervals.push({ startTime, endTime });
    startTime = endTime;
  }
  return intervals;
}

function getDayStart(timestamp: number, dayOffset: number): number {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

function getMonthStart(timestamp: number, monthOffset: number): number {
  const date = new Date(timestamp);
  return new Date(date.getFullYear(), date.getMonth() + monthOffset).getTime();
}
