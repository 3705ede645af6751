import {
  describeNextStep,
  describePaymentStatus,
  describeStanding,
  getWholePercentPaid,
} from '@/components/funding/fundingText';

test.each([
  ['99.99', 99],
  ['100.00', 100],
  ['103.20', 100],
])('%s percent paid shows as %i', (percentPaid, expected) => {
  expect(getWholePercentPaid({ percentPaid })).toBe(expected);
});

test('a negative balance shows as Overpaid', () => {
  expect(describeStanding({ balance: '-0.01', paidOffOn: '2027-01-08' }).label).toBe('Overpaid');
});

test('Do not debit takes precedence over Returned', () => {
  const deal = { balance: '560.00', doNotDebit: true, inReturns: true, returnCode: 'R02' };

  expect(describeStanding(deal).label).toBe('Do not debit · R02');
});

test.each([
  ['R01', 'Insufficient funds', 'Returned · R01 Insufficient funds'],
  ['R85', null, 'Returned · R85'],
])('a payment returned with %s shows its code and any known reason', (code, reason, expected) => {
  const payment = { status: 'returned', returnCode: code, returnDetails: { reason } };

  expect(describePaymentStatus(payment).label).toBe(expected);
});

test('a scheduled payment of a paid off deal shows as Not due', () => {
  expect(describePaymentStatus({ status: 'scheduled', isDue: false }).label).toBe('Not due');
});

test('the advice to retry names the remaining tries and the last day', () => {
  const details = { nextStep: 'retry', remainingRetryCount: 1, retryDeadline: '2020-08-29' };

  expect(describeNextStep(details)).toBe('Can be presented once more, by Aug 29, 2020.');
});
