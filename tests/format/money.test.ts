import { formatCompactMoney, formatMoney } from '@/lib/format/money';

test.each([
  ['85000.00', '$85,000'],
  ['99999999.99', '$99,999,999.99'],
  ['-0.50', '-$0.50'],
])('formatMoney shows %s as %s', (amount, expected) => {
  expect(formatMoney(amount)).toBe(expected);
});

test.each([
  ['9860.00', '$9,860'],
  ['112400.00', '$112.4K'],
  ['999999.00', '$1M'],
  ['2410000.00', '$2.41M'],
  ['-15000.00', '-$15K'],
])('formatCompactMoney shows %s as %s', (amount, expected) => {
  expect(formatCompactMoney(amount)).toBe(expected);
});
