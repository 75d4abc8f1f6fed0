import { bundledTariffs } from '../../backend/costs/catalogue';
import { routeBetween } from '../../dev/testing/roads';
import { NOW } from '../../dev/waits/observations';
import { DEFAULT_VEHICLE } from '../vehicle';
import { countriesOn } from './tollCountries';

test.each([
  ['vignette', ['AT', 'HU', 'BG']],
  ['tolls', ['RS', 'TR']],
] as const)(
  'a car from Wien to İstanbul needs %s in %j',
  async (charge, expected) => {
    const countries = countriesOn(
      await routeBetween('Wien', 'İstanbul'),
      DEFAULT_VEHICLE,
      bundledTariffs,
      NOW,
    );

    expect(
      countries.filter(one => one[charge]).map(({ country }) => country),
    ).toEqual(expected);
  },
);
