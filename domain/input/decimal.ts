/** Reads a number typed with a decimal point or comma; null for anything else. */
export function parseDecimal(text: string): number | null {
  const typed = text.trim();
  return /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(typed)
    ? Number(typed.replace(',', '.'))
    : null;
}
