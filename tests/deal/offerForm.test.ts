import { readFileSync } from 'node:fs';

import { FACTOR_RATE_RANGE, TERM_DAYS_RANGE } from '@/constants/offers';
import { formatLoadPercent } from '@/lib/format/rates';
import { getRefusedFieldErrors, toOfferTerms, validateOfferFields } from '@/lib/offerForm';

const FIELDS = { amount: '60k', factorRate: '1.35', termDays: '150', frequency: 'daily' };

test.each([
  ['factorRate', '1'],
  ['factorRate', '2.00'],
  ['factorRate', ' 1.3499 '],
  ['termDays', '1'],
  ['termDays', '730'],
])('%s "%s" is valid', (name, value) => {
  expect(validateOfferFields({ ...FIELDS, [name]: value })).toEqual({});
});

test.each([
  ['amount', ' '],
  ['factorRate', '0.99'],
  ['factorRate', '2.01'],
  ['factorRate', '1.23456'],
  ['factorRate', 'abc'],
  ['termDays', '0'],
  ['termDays', '731'],
  ['termDays', '1.5'],
  ['termDays', ''],
])('%s "%s" is refused', (name, value) => {
  expect(Object.keys(validateOfferFields({ ...FIELDS, [name]: value }))).toEqual([name]);
});

test('a decimal comma in the factor is sent as a point', () => {
  expect(toOfferTerms({ ...FIELDS, factorRate: '1,35' }).factorRate).toBe('1.35');
});

test('an amount that the server refuses gets a message beside its field', () => {
  const error = { code: 'invalid_request', fields: [{ field: 'amount', code: 'zero_amount' }] };

  expect(getRefusedFieldErrors(error)).toEqual({ amount: 'Enter more than $0.' });
});

test('the form’s limits are the API’s', () => {
  const { min, max } = FACTOR_RATE_RANGE;
  const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));

  expect(openApi.components.schemas.OfferTerms.properties).toMatchObject({
    factorRate: { description: `From ${min.toFixed(2)} to ${max.toFixed(2)}` },
    termDays: { minimum: TERM_DAYS_RANGE.min, maximum: TERM_DAYS_RANGE.max },
  });
});

test('a load just above its limit does not read as the limit', () => {
  expect(formatLoadPercent('30.04', '30.00')).toBe('30.04%');
});
