// Waits are compared by ratio, since an hour matters more on top of ten minutes
// than on top of six hours. Half an hour is added first, so that 2 minutes and
// 10 do not look five times apart.
const PADDING_MINUTES = 30;

export function toScale(minutes: number): number {
  return Math.log(minutes + PADDING_MINUTES);
}

/** Whole minutes, never below zero. */
export function fromScale(scaled: number): number {
  return Math.max(0, Math.round(Math.exp(scaled) - PADDING_MINUTES));
}

/** Such as 5 and 40 minutes, or one hour and two and a half. */
export function clearlyDiffer(a: number, b: number): boolean {
  return (
    Math.max(a, b) + PADDING_MINUTES >= 2 * (Math.min(a, b) + PADDING_MINUTES)
  );
}
