// "Buy before you go": each vignette, and credit on Türkiye's HGS toll tag.
import { z } from 'zod';
import { countrySchema, type Country } from '../countries';
import type { CostLine, VignetteSum } from './line';
import { addUp } from './money';

export type Purchase =
  | {
      kind: 'vignette';
      country: Country;
      vignette: VignetteSum;
      line: CostLine;
    }
  /** `complete` is false where a toll is missing from the amount. */
  | { kind: 'hgs'; country: 'TR'; loadTry: number; complete: boolean };

/** What was bought. It stays ticked for as long as it is enough for the trip. */
export const tickSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('vignette'),
    country: countrySchema,
    forTrailer: z.boolean(),
    from: z.number(),
    to: z.number(),
  }),
  z.object({ kind: z.literal('hgs'), loadTry: z.number() }),
]);
export type Tick = z.infer<typeof tickSchema>;

const HGS_STEP_TRY = 50;

function vignettePurchases(lines: CostLine[]): Purchase[] {
  return lines
    .flatMap(line => {
      const { country, arithmetic: vignette } = line;
      if (!country || vignette.type !== 'vignette') {
        return [];
      }
      return { kind: 'vignette' as const, country, vignette, line };
    })
    .sort((a, b) => a.vignette.from - b.vignette.from);
}

function hgsPurchases(lines: CostLine[]): Purchase[] {
  const tolls = lines.filter(
    line => line.country === 'TR' && line.kind === 'toll',
  );
  if (tolls.length === 0) {
    return [];
  }
  const dueTry = addUp(tolls.flatMap(line => line.local?.amount ?? []));
  const loadTry = Math.ceil(dueTry / HGS_STEP_TRY) * HGS_STEP_TRY;
  const complete = tolls.every(line => line.local);
  return [{ kind: 'hgs', country: 'TR', loadTry, complete }];
}

/** The vignettes in the order in which they start, then the tag. */
export function purchasesOf(lines: CostLine[]): Purchase[] {
  return [...vignettePurchases(lines), ...hgsPurchases(lines)];
}

function isEnough(tick: Tick, purchase: Purchase): boolean {
  if (purchase.kind === 'hgs') {
    return tick.kind === 'hgs' && tick.loadTry >= purchase.loadTry;
  }
  const { forTrailer, needed } = purchase.vignette;
  return (
    tick.kind === 'vignette' &&
    tick.country === purchase.country &&
    tick.forTrailer === forTrailer &&
    tick.from <= needed.from &&
    tick.to >= needed.to
  );
}

function tickFor(purchase: Purchase): Tick {
  if (purchase.kind === 'hgs') {
    return { kind: 'hgs', loadTry: purchase.loadTry };
  }
  const { forTrailer, from, to } = purchase.vignette;
  return { kind: 'vignette', country: purchase.country, forTrailer, from, to };
}

export function isBought(purchase: Purchase, ticks: Tick[]): boolean {
  return ticks.some(tick => isEnough(tick, purchase));
}

/** The ticks after a tap on the purchase's box. */
export function toggleBought(purchase: Purchase, ticks: Tick[]): Tick[] {
  return isBought(purchase, ticks)
    ? ticks.filter(tick => !isEnough(tick, purchase))
    : [...ticks, tickFor(purchase)];
}
