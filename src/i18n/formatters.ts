import { DAY_MS, type Language } from '../core';

const unitLabels = {
  en: { seconds: 's', minutes: 'min', yesterday: 'Yesterday' },
  'zh-Hans': { seconds: '秒', minutes: '分', yesterday: '昨天' },
} satisfies Record<Language, object>;

export type Formatters = ReturnType<typeof createFormatters>;

export function createFormatters(language: Language) {
  const labels = unitLabels[language];
  const wholeNumber = new Intl.NumberFormat(language, { maximumFractionDigits: 0 });
  const oneDecimal = new Intl.NumberFormat(language, { maximumFractionDigits: 1 });
  const decimal = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });
  const time = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' });
  const weekday = new Intl.DateTimeFormat(language, { weekday: 'short' });
  const month = new Intl.DateTimeFormat(language, { month: 'short' });
  const monthAndDay = new Intl.DateTimeFormat(language, { month: 'short', day: 'numeric' });
  const fullDate = new Intl.DateTimeFormat(language, {
    year: 'numeric',
    month: 'short',
    day: 'numeric',
  });

  /** Keeps one decimal place below 10. */
  function formatRounded(value: number): string {
    return (value < 10 ? oneDecimal : wholeNumber).format(value);
  }

  /** "Jan 2", with the year unless it is the year of `now`. */
  function formatDate(timestamp: number, now = Date.now()): string {
    const isCurrentYear = new Date(timestamp).getFullYear() === new Date(now).getFullYear();
    return (isCurrentYear ? monthAndDay : fullDate).format(timestamp);
  }

  return {
    formatDate,

    /** "2,184" */
    formatNumber: (value: number) => decimal.format(value),

    /** "416K", "1.18M". Hermes on iOS has no compact notation. */
    formatCompactNumber: (value: number) => {
      if (value >= 999_500) return `${decimal.format(value / 1e6)}M`;
      return value >= 1000 ? `${formatRounded(value / 1e3)}K` : decimal.format(value);
    },

    /** "412 KB", "8.4 MB", in multiples of 1,024. */
    formatByteCount: (byteCount: number) => {
      const units = ['B', 'KB', 'MB', 'GB'];
      const exponent = Math.min(
        Math.floor(Math.log2(Math.max(byteCount, 1)) / 10),
        units.length - 1
      );
      return `${formatRounded(byteCount / 1024 ** exponent)} ${units[exponent]}`;
    },

    /** "$1.42", or "$0.0051" below one cent. */
    formatCost: (costUsd: number) => {
      if (costUsd > 0 && costUsd < 0.0001) return '<$0.0001';
      return `$${costUsd.toFixed(costUsd > 0 && costUsd < 0.01 ? 4 : 2)}`;
    },

    /** "3.4 s", "2 min 5 s" */
    formatDuration: (durationMs: number) => {
      const secondCount = Math.round(durationMs / 1000);
      if (secondCount < 60)
        return `${formatRounded(Math.max(durationMs, 100) / 1000)} ${labels.seconds}`;
      return `${Math.floor(secondCount / 60)} ${labels.minutes} ${secondCount % 60} ${labels.seconds}`;
    },

    formatTime: (timestamp: number) => time.format(timestamp),

    formatWeekday: (timestamp: number) => weekday.format(timestamp),

    formatMonth: (timestamp: number) => month.format(timestamp),

    /** For list rows: the time today, then "Yesterday", then the weekday, then the date. */
    formatRecentTime: (timestamp: number, now = Date.now()) => {
      const dayCount = Math.round((getStartOfDay(now) - getStartOfDay(timestamp)) / DAY_MS);
      if (dayCount === 0) return time.format(timestamp);
      if (dayCount === 1) return labels.yesterday;
      return dayCount > 1 && dayCount < 7 ? weekday.format(timestamp) : formatDate(timestamp, now);
    },
  };
}

function getStartOfDay(timestamp: number): number {
  return new Date(timestamp).setHours(0, 0, 0, 0);
}
