import { keepRowOrder } from '@/lib/rowOrder';

test.each([
  ['updates a moved row in place', 'a b c', 'b2 a c', 'a b2 c'],
  ['defers a new first row', 'a b', 'n a b', 'a b'],
  ['appends the next page', 'a b', 'n a b c d', 'a b c d'],
  ['keeps the index of a removed row', 'a b c', 'a c', 'a b c'],
  ['takes the latest order when no row is common', 'a b', 'x y', 'x y'],
])('keepRowOrder %s', (_, previous, latest, expected) => {
  const rows = keepRowOrder(previous.split(' '), latest.split(' '), (row) => row[0]);

  expect(rows.join(' ')).toBe(expected);
});
