// "Buy before you go": each vignette, and credit on Türkiye's HGS toll tag.
import type { Country } from '../countries';
import type { CostLine, VignetteSum } from './line';
import { addUp } from './money';

export type Purchase = {
  /** Changes with what is to be bought, so that a tick never outlives it. */
  id: string;
  country: Country;
} & (
  | { kind: 'vignette'; vignette: VignetteSum; line: CostLine }
  /** `complete` is false where a toll is missing from the amount. */
  | { kind: 'hgs'; loadTry: number; complete: boolean }
);

const HGS_STEP_TRY = 50;

function vignettePurchases(lines: CostLine[]): Purchase[] {
  return lines
    .flatMap(line => {
      const { country, arithmetic: vignette } = line;
      if (!country || vignette.type !== 'vignette') {
        return [];
      }
      const holder = vignette.forTrailer ? 'trailer' : 'vehicle';
      const id = [country, holder, vignette.from, vignette.to].join('-');
      return { kind: 'vignette' as const, id, country, vignette, line };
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
  return [
    { kind: 'hgs', id: `hgs-${loadTry}`, country: 'TR', loadTry, complete },
  ];
}

/** The vignettes in the order in which they start, then the tag. */
export function purchasesOf(lines: CostLine[]): Purchase[] {
  return [...vignettePurchases(lines), ...hgsPurchases(lines)];
}
