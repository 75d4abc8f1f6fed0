// Turns a name in a road's chain into a point, or says why it cannot.
import { group } from 'd3-array';
import { countrySchema, type Country } from '@kervan/domain/countries';
import type { Town } from '@kervan/domain/routes/route';
import { bundledGate } from '../../backend/gates/catalogue';
import { searchKey } from '../../backend/places/searchKey';
import type { GazetteerTown } from '../../backend/routing/generated';

export type TownLookup = (written: string, country: Country) => Town;

function sideOfGate(id: string, country: Country): Town {
  const gate = bundledGate(id);
  if (country !== gate.countryA && country !== gate.countryB) {
    throw new Error(`The gate "${id}" has no side in ${country}.`);
  }
  const side = country === gate.countryB ? gate.exits.toTR : gate.exits.fromTR;
  return { ...side, label: gate.name, country };
}

export function townLookup(towns: GazetteerTown[], points: Town[]): TownLookup {
  const byOwnName = group(
    towns,
    ({ country, label }) => `${country} ${searchKey(label)}`,
  );

  function townsCalled(name: string, country: Country): GazetteerTown[] {
    const key = searchKey(name);
    return (
      byOwnName.get(`${country} ${key}`) ??
      towns.filter(
        town => town.country === country && town.aliases.includes(key),
      )
    );
  }

  return function lookUp(written, country) {
    const gateId = /^gate (.+)$/.exec(written)?.[1];
    if (gateId) {
      return sideOfGate(gateId, country);
    }
    const [, name = written, qualifier] = /^(.+) \((.+)\)$/.exec(written) ?? [];
    const abroad = countrySchema.safeParse(qualifier).data;
    if (abroad) {
      return lookUp(name, abroad);
    }
    const point = points.find(
      known => known.label === written && known.country === country,
    );
    if (point) {
      return point;
    }

    // Brackets hold a province, unless they are part of the name: Halle (Saale).
    const inProvince = townsCalled(name, country).filter(
      ({ province }) => province === qualifier,
    );
    const found =
      inProvince.length > 0 ? inProvince : townsCalled(written, country);
    const [town] = found;
    if (!town) {
      throw new Error(`There is no town "${written}" in ${country}.`);
    }
    if (found.length > 1) {
      const namesakes = found.map(
        ({ province, lat, lng }) => `${province} at ${lat} ${lng}`,
      );
      throw new Error(`"${written}" is ambiguous: ${namesakes.join('; ')}.`);
    }
    return town;
  };
}
