const STEP_MULTIPLIERS = [1, 2, 5, 10];
const MAX_INTERVAL_COUNT = 4;

/** Returns round axis values, in ascending order, that span zero and all of `values`. */
export function computeTicks(values: number[]): number[] {
  const minimum = Math.min(0, ...values);
  const maximum = Math.max(0, ...values);
  const smallestStep = values.every(Number.isInteger) ? 1 : 0.01;
  const roughStep = Math.max(smallestStep, (maximum - minimum) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * STEP_MULTIPLIERS.find((value) => value * magnitude >= roughStep)!;
  const firstIndex = Math.floor(minimum / step);
  const lastIndex = Math.max(firstIndex + 1, Math.ceil(maximum / step));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, i) => (firstIndex + i) * step);
}
