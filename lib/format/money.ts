/** Amounts arrive as decimal strings. A double holds every cent of them, so display is exact. */
type Amount = string | number;

const createDollarFormat = (fractionDigits: number) =>
  new Intl.NumberFormat('en-US', {
    style: 'currency',
    currency: 'USD',
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });

const wholeDollarFormat = createDollarFormat(0);
const centFormat = createDollarFormat(2);

/** "$560.00" */
export function formatCents(amount: Amount): string {
  return centFormat.format(Number(amount));
}

/** "$9,860", rounded. */
export function formatWholeDollars(amount: Amount): string {
  return wholeDollarFormat.format(Number(amount));
}

/** "$85,000", with cents only when it has some. */
export function formatMoney(amount: Amount): string {
  return Number.isInteger(Number(amount)) ? formatWholeDollars(amount) : formatCents(amount);
}

/** "$9,860", "$112.4K" or "$2.41M". Hermes lacks Intl's compact notation on iOS. */
export function formatCompactMoney(amount: Amount, thousandsDigits = 1): string {
  const magnitude = Math.abs(Number(amount));
  const prefix = Number(amount) < 0 ? '-$' : '$';
  const scaleMagnitude = (divisor: number, digits: number) =>
    Number((magnitude / divisor).toFixed(digits));
  if (magnitude < 10_000) return formatWholeDollars(amount);
  if (scaleMagnitude(1e3, thousandsDigits) < 1000)
    return `${prefix}${scaleMagnitude(1e3, thousandsDigits)}K`;
  if (scaleMagnitude(1e6, 2) < 1000) return `${prefix}${scaleMagnitude(1e6, 2)}M`;
  return `${prefix}${scaleMagnitude(1e9, 2)}B`;
}
