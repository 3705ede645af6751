import { formatElapsedTime, formatIsoDate, getTodayInTimeZone } from '@/lib/format/dates';

const NOW = new Date(2027, 0, 8, 15, 0);

test.each([
  [new Date(2027, 0, 8, 15, 2), 'Just now'],
  [new Date(2027, 0, 8, 14, 48), '12 min ago'],
  [new Date(2027, 0, 8, 11, 30), '3 h ago'],
  [new Date(2027, 0, 7, 9, 0), 'Yesterday'],
  [new Date(2027, 0, 6, 9, 0), 'Jan 6'],
  [new Date(2026, 9, 30, 9, 0), 'Oct 30, 2026'],
])('formatElapsedTime shows %s as %s', (time, expected) => {
  expect(formatElapsedTime(time.toISOString(), NOW)).toBe(expected);
});

test.each([
  ['America/Los_Angeles', '2027-01-07'],
  ['Asia/Tokyo', '2027-01-08'],
])('today in %s is %s at 02:00 UTC on January 8', (timeZone, expected) => {
  const today = getTodayInTimeZone(timeZone, new Date('2027-01-08T02:00:00Z'));

  expect(formatIsoDate(today)).toBe(expected);
});
