import dayjs from 'dayjs';

export interface DateLocale {
  languageTag: string;
  /** Null leaves the choice to the language. */
  uses24HourClock: boolean | null;
}

/** Formats ISO timestamps in local time. The examples are for en-IN. */
export interface DateFormatter {
  /** "8 Jan 2027" */
  formatDate: (timestamp: string) => string;
  /** "9:41 pm" */
  formatTime: (timestamp: string) => string;
  /** "January 2027" */
  formatMonth: (timestamp: string) => string;
  /** "8 Jan 2027, 9:41 pm" */
  formatDateTime: (timestamp: string) => string;
  /** "Fri, 8 Jan 2027, 9:41 pm" */
  formatFullDateTime: (timestamp: string) => string;
  /** "Today, 9:41 pm" or "Thu, 31 Dec, 9:41 pm". `today` comes from `formatLocalDay`. */
  formatRelativeDateTime: (timestamp: string, today: string) => string;
}

/** Returns the local date of `timestamp` as YYYY-MM-DD. */
export function formatLocalDay(timestamp: string | Date): string {
  return dayjs(timestamp).format('YYYY-MM-DD');
}

export function createDateFormatter({ languageTag, uses24HourClock }: DateLocale): DateFormatter {
  function createFormat(options: Intl.DateTimeFormatOptions): (timestamp: string) => string {
    let format: Intl.DateTimeFormat | undefined;
    return (timestamp) => {
      // The constructor is slow, and most screens use few of the formats.
      format ??= new Intl.DateTimeFormat(languageTag, options);
      // Some systems put U+202F before "pm", which Manrope lacks.
      return format.format(new Date(timestamp)).replaceAll('\u202f', ' ');
    };
  }

  // Months are always named, so no locale can swap the day and the month.
  const formatDate = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDayAndMonth = createFormat({ day: 'numeric', month: 'short' });
  const formatMonth = createFormat({ month: 'long', year: 'numeric' });
  const formatWeekday = createFormat({ weekday: 'short' });
  const formatTime = createFormat({
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });

  function formatDateTime(timestamp: string): string {
    return `${formatDate(timestamp)}, ${formatTime(timestamp)}`;
  }

  function formatRelativeDay(timestamp: string, today: string): string {
    const daysAgo = dayjs(today).diff(formatLocalDay(timestamp), 'day');
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    return `${formatWeekday(timestamp)}, ${formatDayAndMonth(timestamp)}`;
  }

  return {
    formatDate,
    formatTime,
    formatMonth,
    formatDateTime,
    formatFullDateTime: (timestamp) => `${formatWeekday(timestamp)}, ${formatDateTime(timestamp)}`,
    formatRelativeDateTime: (timestamp, today) =>
      `${formatRelativeDay(timestamp, today)}, ${formatTime(timestamp)}`,
  };
}
