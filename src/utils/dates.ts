const DATE_PATTERN = /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;

export interface DateParts {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');

export function joinDate({ year, month, day }: DateParts): string {
  return `${pad(year, 4)}-${pad(month)}-${pad(day)}`;
}

export function splitDate(date: string): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

/** The date on the user's wall calendar. `toISOString` gives yesterday before 09:00 in Japan. */
export function localDate(moment: Date): string {
  return joinDate({
    year: moment.getFullYear(),
    month: moment.getMonth() + 1,
    day: moment.getDate(),
  });
}

/** Noon stays on its date through any clock change. */
export function localNoon(date: string): Date {
  const { year, month, day } = splitDate(date);
  return new Date(year, month - 1, day, 12);
}

/** The local date and time as they go in a file name: 2026-12-05-0930. */
export function fileStamp(moment: Date): string {
  return `${localDate(moment)}-${pad(moment.getHours())}${pad(moment.getMinutes())}`;
}

export function daysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isCalendarDate(text: string): boolean {
  if (!DATE_PATTERN.test(text)) {
    return false;
  }
  if (text.slice(8) <= '28') {
    return true;
  }
  const { year, month, day } = splitDate(text);
  return day <= daysInMonth(year, month);
}
