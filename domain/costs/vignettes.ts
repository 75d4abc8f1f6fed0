// Vignettes are chosen for the whole trip at once, since one may serve both ways.
import { groups } from 'd3-array';
import { startOfLocalDay } from '../time/localTime';
import { DAY } from '../time/units';
import type { Vehicle } from '../vehicle';
import { cheapestCover } from './cheapestCover';
import { UNPRICED, type CostLine, type VignetteSum } from './line';
import { charge, dayIn, listInForce } from './priceLists';
import type {
  CountryCost,
  Tariffs,
  VignetteList,
  VignetteProduct,
} from './tariff';
import type { Stay, Trip, Way } from './trip';
import type { Period } from './validity';

type StayOnWay = Stay & { way: Way };

/** `product` is null where a vignette is due and none is known. */
type Needed = Period & { product: VignetteProduct | null };

/** What the country sells for this vehicle; undefined if it needs no vignette. */
export function vignetteListFor(
  tariff: CountryCost,
  { vehicleClass, fuelType }: Vehicle,
  at: number,
): VignetteList | undefined {
  return listInForce(
    tariff.vignettes.filter(list => list.fuelTypes.includes(fuelType)),
    { tariff, vehicleClass, day: dayIn(tariff.country, at) },
  );
}

function wayServed({ from, to }: Period, stays: StayOnWay[]): CostLine['way'] {
  const serves = (way: Way) =>
    stays.some(stay => stay.way === way && stay.from < to && from < stay.to);
  if (!serves('back')) {
    return 'out';
  }
  return serves('out') ? 'both' : 'back';
}

function whenToBuy(
  { from, product }: Needed,
  { soldDaysAhead }: VignetteList,
  { country }: CountryCost,
  boughtAt: number,
): Pick<VignetteSum, 'onSaleFrom' | 'buyBy'> {
  const saleOpens = soldDaysAhead ? from - soldDaysAhead * DAY : boughtAt;
  return {
    onSaleFrom: saleOpens > boughtAt ? saleOpens : null,
    buyBy: product?.noticeDays
      ? startOfLocalDay(country, from, -product.noticeDays)
      : null,
  };
}

function linesIn(
  tariff: CountryCost,
  stays: StayOnWay[],
  vehicle: Vehicle,
  boughtAt: number,
): CostLine[] {
  const { country } = tariff;
  const { vehicleClass } = vehicle;
  const firstEntry = Math.min(...stays.map(stay => stay.from));
  const list = vignetteListFor(tariff, vehicle, firstEntry);
  if (!list) {
    return [];
  }
  const needed: Needed[] =
    cheapestCover(country, list.products, stays, boughtAt) ??
    stays.map(({ from, to }) => ({ from, to, product: null }));
  const trailerPays = vehicleClass === 'car_trailer' && list.trailerNeedsOwn;

  return needed.flatMap(vignette => {
    const { from, to, product } = vignette;
    const payer = { tariff, vehicleClass, day: dayIn(country, from) };
    return (trailerPays ? [false, true] : [false]).map(forTrailer => ({
      ...(product ? charge(product.amount, list, payer) : UNPRICED),
      kind: 'vignette',
      country,
      way: wayServed(vignette, stays),
      arithmetic: {
        type: 'vignette',
        validity: product?.validity ?? null,
        from,
        to,
        forTrailer,
        shop: list.shop,
        ...whenToBuy(vignette, list, tariff, boughtAt),
      },
    }));
  });
}

export function vignetteLines(
  { drives, vehicle }: Trip,
  tariffs: Tariffs,
  now: number,
): CostLine[] {
  // A trip under way keeps the vignettes that it set out with.
  const boughtAt = Math.min(now, ...drives.map(drive => drive.departureAt));
  const allStays = drives.flatMap(({ way, stays }) =>
    stays.map(stay => ({ ...stay, way })),
  );
  return groups(allStays, stay => stay.country).flatMap(([country, stays]) => {
    const tariff = tariffs[country];
    return tariff ? linesIn(tariff, stays, vehicle, boughtAt) : [];
  });
}
