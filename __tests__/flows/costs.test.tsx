import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { DAY } from '@kervan/domain/time/units';
import { savePrices } from '../../backend/costs/store';
import {
  fill,
  launch,
  relaunch,
  setReception,
  shiftClock,
  tap,
} from '../support/phone';
import { db } from '../support/project';
import { choosePlace } from '../support/routes';

const headline = async (): Promise<string> =>
  (await screen.findByText(/^about €/)).props.children;

async function openCosts(): Promise<void> {
  await tap('Trip');
  await tap(/Costs/);
}

beforeEach(async () => {
  await launch();
  await openCosts();
});

describe("a guest's total for a route", () => {
  beforeEach(async () => {
    await choosePlace('From', 'München');
    await choosePlace('To', 'Wien');
  });

  test("follows the operator's new fuel price", async () => {
    const before = await headline();
    const date = new Date().toISOString().slice(0, 10);

    await savePrices(db, [
      {
        country: 'AT',
        fuelType: 'diesel',
        price: { eur: 4, date, source: null, basis: 'published' },
      },
    ]);

    await waitFor(async () => expect(await headline()).not.toBe(before));
    await tap(/Where to fill up/);
    expect(
      screen.getByText(
        /^Fill up in Germany: €\d\.\d\d a litre less than in Austria\.$/,
      ),
    ).toBeOnTheScreen();
  });

  test('adds up offline after a restart, with their own price', async () => {
    await fill(/Your price for all countries/, '3,50');
    const before = await headline();

    await setReception('airplane');
    await relaunch();
    await openCosts();

    expect(await headline()).toBe(before);
    expect(screen.getByDisplayValue('3.5')).toBeOnTheScreen();
    expect(screen.getByText(/Offline. Last updated/)).toBeOnTheScreen();
  });

  test('gets a new date when it is opened weeks later', async () => {
    await headline();

    shiftClock(21 * DAY);
    await tap('Back');
    await tap(/Costs/);

    await headline();
    expect(screen.queryByText(/in the past/)).toBeNull();
  });

  test('lists the vignette, with its shop, to tick off', async () => {
    const opened = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
    await tap(/Buy before you go/);

    await tap('Official shop: shop.asfinag.at');
    await tap(/Austria: 1-day vignette/);

    expect(opened).toHaveBeenCalledWith('https://shop.asfinag.at');
    expect(screen.getByText('1 of 1 bought')).toBeOnTheScreen();
  });
});

test('a country opens to its rules, vignettes, tolls and fuel prices', async () => {
  await tap('By country');

  await tap(/^Austria, €/);

  for (const text of [
    /need a digital vignette/,
    '€12.80',
    'A13 Brenner',
    'Price missing',
    /prices are estimates/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a country's unpriced toll roads come after its priced ones", async () => {
  await tap('By country');

  await tap(/^Serbia, €/);

  expect(screen.getAllByText(/Beograd|toll road/).at(-1)).toHaveTextContent(
    'Other toll roads',
  );
});
