import { formatCell, formatColumn, formatDetails } from '@/lib/assistant/cells';
import { computeTicks } from '@/lib/assistant/chartScale';

test.each([
  ['money', '12500000.50', '$12,500,000.50'],
  ['money', '0.00', '$0'],
  ['number', '1234.5', '1,234.5'],
  ['percent', '66.7', '66.7%'],
  ['factor', '1.4000', '1.40'],
  ['factor', '1.3725', '1.3725'],
  ['date', '2020-01-08', 'Jan 8, 2020'],
  ['month', '2020-01-01', 'Jan 2020'],
  ['percent', null, '–'],
])('a %s cell %p is shown as %s', (type, cell, expected) => {
  expect(formatCell(cell, type)).toBe(expected);
});

test('one amount with cents gives cents to its whole column', () => {
  expect(formatColumn(['50.00', '7.25', null], 'money')).toEqual(['$50.00', '$7.25', '–']);
});

test('details keep a zero and leave out a null', () => {
  const columns = [
    { label: 'Merchant', type: 'text' },
    { label: 'Requested', type: 'money' },
    { label: 'Broker', type: 'text' },
    { label: 'Load', type: 'percent' },
    { label: 'NSFs', type: 'number' },
  ];

  expect(formatDetails(['Oak Grill', '5', 'Summit ISO', null, '0'], columns)).toBe(
    'Summit ISO · NSFs 0',
  );
});

test.each([
  { values: [0, 0], expected: [0, 1] },
  { values: [1, 3], expected: [0, 1, 2, 3] },
  { values: [120_000, 730_000], expected: [0, 200_000, 400_000, 600_000, 800_000] },
  { values: [-800, 2500], expected: [-1000, 0, 1000, 2000, 3000] },
  { values: [1.35, 1.42], expected: [0, 0.5, 1, 1.5] },
])('the axis of $values is $expected', ({ values, expected }) => {
  expect(computeTicks(values)).toEqual(expected);
});
