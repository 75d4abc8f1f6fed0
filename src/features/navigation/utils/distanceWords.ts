import type { Words } from '../../../shared/hooks/useWords';

const roundedMetres = (km: number, to: number) =>
  to * Math.round((km * 1000) / to);

/** "80 m", "1.4 km" or "120 km". */
export function distanceText({ format }: Words, km: number): string {
  const metres = roundedMetres(Math.max(0, km), 10);
  return metres < 1000
    ? `${metres}\u00a0m`
    : `${format.number(km, km < 10 ? 1 : 0)}\u00a0km`;
}

/** Rounder than on the screen, and with its unit spelt out. */
export function spokenDistance({ t }: Words, km: number): string {
  const metres = roundedMetres(km, 50);
  return metres < 1000
    ? t('navigation.say.metres', { metres })
    : t('navigation.say.kilometres', { count: Math.round(km) });
}
