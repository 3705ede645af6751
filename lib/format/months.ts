import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/** "Dec" */
export function formatShortMonth(month: string): string {
  return format(parseISO(month), 'MMM');
}

/** "December 2026" */
export function formatLongMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "Dec 2026", "Jul–Dec 2026" or "Aug 2026–Jan 2027" */
export function formatMonthRange(firstMonth: string, lastMonth: string): string {
  const [first, last] = [parseISO(firstMonth), parseISO(lastMonth)];
  const end = format(last, 'MMM yyyy');
  if (firstMonth === lastMonth) return end;
  return `${format(first, first.getFullYear() === last.getFullYear() ? 'MMM' : 'MMM yyyy')}–${end}`;
}
