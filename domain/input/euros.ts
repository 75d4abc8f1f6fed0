import { parseDecimal } from './decimal';

/** Reads "80", "79,90" or "€ 12.5". "1.200" could be either, so it is null. */
export function parseEuros(text: string): number | null {
  const figure = text.replace(/€|euro?/i, '');
  return /[.,]\d{3}/.test(figure) ? null : parseDecimal(figure);
}
