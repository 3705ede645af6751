import { FACTOR_RATE_RANGE, type FREQUENCY_LABELS, TERM_DAYS_RANGE } from '@/constants/offers';

import { toApiError } from './api/errors';
import { formatFactorRate } from './format/rates';

export interface OfferFields {
  amount: string;
  factorRate: string;
  termDays: string;
  frequency: keyof typeof FREQUENCY_LABELS;
}

export type OfferFieldErrors = Partial<Record<keyof OfferFields, string>>;

const FACTOR_RATE_MESSAGE = `Enter ${formatFactorRate(FACTOR_RATE_RANGE.min)} to ${formatFactorRate(FACTOR_RATE_RANGE.max)}.`;
const TERM_DAYS_MESSAGE = `Enter ${TERM_DAYS_RANGE.min} to ${TERM_DAYS_RANGE.max} days.`;
const AMOUNT_MESSAGE = 'Enter an amount such as 60,000 or 60k.';
const AMOUNT_MESSAGES: Record<string, string> = {
  amount_too_small: 'This amount is too small for that many payments.',
  less_than: 'Enter less than $100,000,000.',
  zero_amount: 'Enter more than $0.',
  negative_amount: 'Enter more than $0.',
};

const isWithin = (value: number, { min, max }: { min: number; max: number }) =>
  value >= min && value <= max;

/** The server reads the amount, so that "60k" means the same everywhere. */
export function toOfferTerms(fields: OfferFields) {
  return {
    amount: fields.amount.trim(),
    // The decimal keypad of some regions has only a comma.
    factorRate: fields.factorRate.trim().replace(',', '.').replace(/\.$/, ''),
    termDays: Number(fields.termDays),
    frequency: fields.frequency,
  };
}

export function validateOfferFields(fields: OfferFields): OfferFieldErrors {
  const { amount, factorRate, termDays } = toOfferTerms(fields);
  const errors: OfferFieldErrors = {};
  if (!amount) errors.amount = AMOUNT_MESSAGE;
  if (!isWithin(Number(factorRate), FACTOR_RATE_RANGE)) errors.factorRate = FACTOR_RATE_MESSAGE;
  else if (/\.\d{5}/.test(factorRate)) errors.factorRate = 'Use up to 4 decimals.';
  if (!Number.isInteger(termDays) || !isWithin(termDays, TERM_DAYS_RANGE)) {
    errors.termDays = TERM_DAYS_MESSAGE;
  }
  return errors;
}

/** Returns a message for each field that the server refused. */
export function getRefusedFieldErrors(error: unknown): OfferFieldErrors {
  const errors: OfferFieldErrors = {};
  for (const { field, code } of toApiError(error).fields ?? []) {
    if (field === 'amount') errors.amount = AMOUNT_MESSAGES[code] ?? AMOUNT_MESSAGE;
    if (field === 'factorRate') errors.factorRate = FACTOR_RATE_MESSAGE;
    if (field === 'termDays') errors.termDays = TERM_DAYS_MESSAGE;
  }
  return errors;
}
