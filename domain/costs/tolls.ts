import { group } from 'd3-array';
import { countrySchema, type Country } from '../countries';
import { countriesOf } from '../routes/outline';
import type { TollUse } from '../routes/route';
import type { TollSectionId } from '../routes/tollSections';
import type { VehicleClass } from '../vehicle';
import { kmByCountry } from './distances';
import { UNPRICED, type CostLine } from './line';
import { charge, dayIn, listInForce, type Payer } from './priceLists';
import type { Tariffs } from './tariff';
import type { Drive } from './trip';

type Toll = Omit<CostLine, 'kind' | 'country' | 'way'>;

/** Less is a slip road or a drawing error, not a toll road driven. */
const SHORTEST_CHARGED_KM = 1;

function countryOfSection(sectionId: TollSectionId): Country {
  return countrySchema.parse(sectionId.slice(0, 2).toUpperCase());
}

export function sectionToll(
  { sectionId, share, direction }: Omit<TollUse, 'atKm' | 'atMin'>,
  payer: Payer,
): Toll {
  const lists = payer.tariff.sectionTolls.filter(
    list =>
      list.amounts[sectionId] && (list.direction ?? direction) === direction,
  );
  const list = listInForce(lists, payer);
  const fullAmount = list?.amounts[sectionId] ?? null;
  return {
    ...(list && fullAmount
      ? charge(fullAmount * share, list, payer)
      : UNPRICED),
    arithmetic: {
      type: 'section',
      name: payer.tariff.sectionNames[sectionId] ?? sectionId,
      share,
      fullAmount,
      vatPercent: list?.vatPercent ?? 0,
    },
  };
}

function distanceTolls({ stretches }: Drive, payer: Payer): Toll[] {
  const rate = listInForce(payer.tariff.kmTolls, payer);
  const km =
    rate && kmByCountry(stretches, rate.chargedOn).get(payer.tariff.country);
  if (!rate || !km || km < SHORTEST_CHARGED_KM) {
    return [];
  }
  const { amount, vatPercent } = rate;
  return [
    {
      ...(amount ? charge(amount * km, rate, payer) : UNPRICED),
      arithmetic: { type: 'distance', km, amountPerKm: amount, vatPercent },
    },
  ];
}

export function tollLines(
  drive: Drive,
  vehicleClass: VehicleClass,
  tariffs: Tariffs,
): CostLine[] {
  const sections = group(drive.tolls, use => countryOfSection(use.sectionId));

  function tollsIn(country: Country): Toll[] {
    const tariff = tariffs[country];
    if (!tariff) {
      return [{ ...UNPRICED, arithmetic: { type: 'noTariffs' } }];
    }
    const stay = drive.stays.find(candidate => candidate.country === country);
    const day = dayIn(country, stay?.from ?? drive.departureAt);
    const payer = { tariff, vehicleClass, day };
    return (sections.get(country) ?? [])
      .map(use => sectionToll(use, payer))
      .concat(distanceTolls(drive, payer));
  }

  // A border bridge or tunnel can be listed by a country that is barely entered.
  const countries = new Set([
    ...countriesOf(drive.stretches),
    ...sections.keys(),
  ]);
  return [...countries].flatMap(country =>
    tollsIn(country).map(toll => ({
      ...toll,
      kind: 'toll',
      country,
      way: drive.way,
    })),
  );
}
