import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

/** `parseISO` reads "2027-01-08" as a local day; `new Date` would read it as UTC. */
const toDate = (value: string | number | Date) =>
  typeof value === 'string' ? parseISO(value) : new Date(value);

/** "2027-01-08" */
export function formatIsoDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** "Jan 8", or "Oct 30, 2026" in another year. */
export function formatDate(value: string | number | Date, now = new Date()): string {
  const date = toDate(value);
  return format(date, isSameYear(date, now) ? 'MMM d' : 'MMM d, yyyy');
}

/** "9:28 AM" */
export function formatTime(value: string | number): string {
  return format(toDate(value), 'h:mm a');
}

/** "Today", "Yesterday" or the date. */
export function formatDay(value: string | number, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, toDate(value));
  if (dayCount === 0) return 'Today';
  return dayCount === 1 ? 'Yesterday' : formatDate(value, now);
}

export function isSameDay(value: string, other: string | undefined): boolean {
  return other !== undefined && differenceInCalendarDays(toDate(value), toDate(other)) === 0;
}

/** The time for today, and otherwise the day. */
export function formatTimeOrDay(value: string | number, now = new Date()): string {
  const isToday = differenceInCalendarDays(now, toDate(value)) === 0;
  return isToday ? formatTime(value) : formatDay(value, now);
}

/** "Just now", "12 min ago", "3 h ago" or the day. */
export function formatElapsedTime(value: string, now = new Date()): string {
  const minuteCount = differenceInMinutes(now, toDate(value));
  if (minuteCount < 1) return 'Just now';
  if (minuteCount < 60) return `${minuteCount} min ago`;
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`;
  return formatDay(value, now);
}

/** "0:24" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** The current calendar day in `timeZone`, as a local date. */
export function getTodayInTimeZone(timeZone: string | undefined, now = new Date()): Date {
  const [month, day, year] = now.toLocaleDateString('en-US', { timeZone }).split('/');
  return new Date(Number(year), Number(month) - 1, Number(day));
}
