/** "11.2%", "30%" */
export function formatPercent(percent: string | number, fractionDigits = 1): string {
  return `${Number(percent).toLocaleString('en-US', { maximumFractionDigits: fractionDigits })}%`;
}

/** "1.40", "1.3499" */
export function formatFactorRate(factorRate: string | number): string {
  return Number(factorRate)
    .toFixed(4)
    .replace(/0{1,2}$/, '');
}

/** Adds a digit when rounding would make a load above its limit look equal to it. */
export function formatLoadPercent(percent: string, limit: string): string {
  const text = formatPercent(percent);
  return text === formatPercent(limit) ? formatPercent(percent, 2) : text;
}
