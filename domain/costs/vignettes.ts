// Vignettes are chosen for the whole trip at once, since one may serve both ways.
import { groups } from 'd3-array';
import { startOfLocalDay } from '../time/localTime';
import { DAY, HOUR } from '../time/units';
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
type Vignette = Period & { product: VignetteProduct | null };

const LONGEST_HEAD_START = 4 * HOUR;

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

function serviceOf(
  { from, to }: Period,
  stays: StayOnWay[],
): { needed: Period; way: CostLine['way'] } {
  const served = stays.filter(stay => stay.from < to && from < stay.to);
  const [way = 'out', otherWay] = new Set(served.map(stay => stay.way));
  return {
    way: otherWay ? 'both' : way,
    needed: {
      from: Math.max(from, Math.min(...served.map(stay => stay.from))),
      to: Math.min(to, Math.max(...served.map(stay => stay.to))),
    },
  };
}

/** One with hours to spare starts early, on the hour, in case the drive goes well. */
function withHeadStart(
  vignette: Vignette,
  needed: Period,
  boughtAt: number,
): Vignette {
  const { product, from, to } = vignette;
  if (product?.validity.kind !== 'hours') {
    return vignette;
  }
  const spare = Math.min((to - needed.to) / 2, LONGEST_HEAD_START);
  const earliest = Math.max(from - spare, boughtAt);
  const start = Math.min(from, Math.ceil(earliest / HOUR) * HOUR);
  return { product, from: start, to: to - (from - start) };
}

function whenToBuy(
  { from, product }: Vignette,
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
  const firstList = vignetteListFor(tariff, vehicle, firstEntry);
  if (!firstList) {
    return [];
  }
  // Prices can change between the way out and the way back, as at New Year.
  const listAt = (at: number) =>
    vignetteListFor(tariff, vehicle, at) ?? firstList;
  const chosen: Vignette[] =
    cheapestCover(country, at => listAt(at).products, stays, boughtAt) ??
    stays.map(({ from, to }) => ({ from, to, product: null }));

  return chosen.flatMap(latest => {
    const { needed, way } = serviceOf(latest, stays);
    const vignette = withHeadStart(latest, needed, boughtAt);
    const { from, to, product } = vignette;
    const list = listAt(needed.from);
    const payer = { tariff, vehicleClass, day: dayIn(country, from) };
    const trailerPays = vehicleClass === 'car_trailer' && list.trailerNeedsOwn;
    return (trailerPays ? [false, true] : [false]).map(forTrailer => ({
      ...(product ? charge(product.amount, list, payer) : UNPRICED),
      kind: 'vignette',
      country,
      way,
      arithmetic: {
        type: 'vignette',
        validity: product?.validity ?? null,
        from,
        to,
        needed,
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
