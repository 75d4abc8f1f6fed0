// What one country charges a vehicle for its roads, apart from any trip.
import type { Direction } from '../gates/gate';
import {
  tollSectionIdSchema,
  type TollSectionId,
} from '../routes/tollSections';
import type { Vehicle } from '../vehicle';
import { UNPRICED, type CostLine } from './line';
import { charge, dayIn, listInForce, type Payer } from './priceLists';
import type { CountryCost } from './tariff';
import { sectionToll } from './tolls';
import type { Validity } from './validity';
import { vignetteListFor } from './vignettes';

export type RoadPrice = Pick<CostLine, 'eur' | 'local' | 'evidence'>;

export interface RoadPrices {
  /** Empty if none is needed. `validity` is null if one is, and no product is known. */
  vignettes: (RoadPrice & { validity: Validity | null })[];
  shop: string | null;
  /** `direction` is null where both cost the same. */
  sections: (RoadPrice & { name: string; direction: Direction | null })[];
  /** Null where distance is not charged. */
  per100Km: RoadPrice | null;
}

function sectionPrices(
  sectionId: TollSectionId,
  payer: Payer,
): RoadPrices['sections'] {
  const name = payer.tariff.sectionNames[sectionId];
  if (!name) {
    return [];
  }
  const priceTowards = (direction: Direction) => ({
    ...sectionToll({ sectionId, share: 1, direction }, payer),
    name,
    direction,
  });
  const out = priceTowards('toTR');
  const back = priceTowards('fromTR');
  return out.eur === back.eur ? [{ ...out, direction: null }] : [out, back];
}

export function roadPrices(
  tariff: CountryCost,
  vehicle: Vehicle,
  now: number,
): RoadPrices {
  const { vehicleClass } = vehicle;
  const payer = { tariff, vehicleClass, day: dayIn(tariff.country, now) };
  const list = vignetteListFor(tariff, vehicle, now);
  const products = list?.products.map(({ amount, validity }) => ({
    ...charge(amount, list, payer),
    validity,
  }));
  const rate = listInForce(tariff.kmTolls, payer) ?? null;
  return {
    vignettes:
      products?.length === 0
        ? [{ ...UNPRICED, validity: null }]
        : (products ?? []),
    shop: list?.shop ?? null,
    sections: tollSectionIdSchema.options.flatMap(id =>
      sectionPrices(id, payer),
    ),
    per100Km:
      rate && (rate.amount ? charge(rate.amount * 100, rate, payer) : UNPRICED),
  };
}
