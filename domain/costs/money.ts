// Amounts are added as whole cents, so that lines sum exactly to their total.

export function toCents(amount: number): number {
  // 1.005 * 100 is 100.49999… in floating point, and should still round up.
  return Math.round(amount * 100 + 1e-7);
}

export function roundToCent(amount: number): number {
  return toCents(amount) / 100;
}

export function addUp(amounts: number[]): number {
  return amounts.reduce((cents, amount) => cents + toCents(amount), 0) / 100;
}
