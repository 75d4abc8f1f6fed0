// Trips with round figures, whose amounts on the screen are easy to check.
import { screen } from '@testing-library/react-native';
import { useState } from 'react';
import type { OwnPrices } from '@kervan/domain/costs/budget';
import type { Tariffs } from '@kervan/domain/costs/tariff';
import type { Drive } from '@kervan/domain/costs/trip';
import { DEFAULT_VEHICLE } from '@kervan/domain/vehicle';
import { bundledTariffs } from '../../backend/costs/catalogue';
import { across, costOf, stretch, toll } from '../../dev/testing/costs';
import { VehicleEditor } from '../../src/features/account/components/VehicleEditor';
import { CostHeadline } from '../../src/features/costs/components/CostHeadline';
import { CostsByCountry } from '../../src/features/costs/components/CostsByCountry';
import { CostSummary } from '../../src/features/costs/components/CostSummary';
import { FuelPriceField } from '../../src/features/costs/components/FuelPriceField';
import { showPart } from '../support/part';
import { fill, tap } from '../support/phone';

const THROUGH_GERMANY = [{ stretches: [stretch('DE', 1000)] }];
const THROUGH_AUSTRIA = [
  across('AT', '2027-07-17T08:00Z', '2027-07-17T12:00Z'),
];

function Priced({
  drives,
  tariffs,
}: {
  drives: Partial<Drive>[];
  tariffs?: Tariffs;
}) {
  const [vehicle, setVehicle] = useState({
    ...DEFAULT_VEHICLE,
    consumption: 8,
  });
  const [fuelEur, setFuelEur] = useState<number | null>(null);
  const [fuelEurIn, setFuelEurIn] = useState<OwnPrices>({});
  const cost = costOf(drives, {
    vehicle,
    tariffs,
    budget: { fuelEur, fuelEurIn },
  });
  return (
    <>
      <VehicleEditor vehicle={vehicle} onChange={setVehicle} />
      <FuelPriceField
        fuelType={vehicle.fuelType}
        value={fuelEur}
        onChange={setFuelEur}
      />
      <CostHeadline cost={cost} />
      <CostSummary cost={cost} people={1} />
      <CostsByCountry
        startsOpen
        cost={cost}
        ownPrices={fuelEurIn}
        onOwnPrices={setFuelEurIn}
      />
    </>
  );
}

test('a consumption and a price typed with commas give the line and its arithmetic', async () => {
  showPart(<Priced drives={THROUGH_GERMANY} />);

  await fill(/Consumption/, '6,5');
  await fill(/Your price for all countries/, '1,80');
  await tap('Germany, €117.00');
  await tap('Diesel, €117.00');

  expect(screen.getByText('1,000 km × 6.5 l/100 km = 65 l')).toBeOnTheScreen();
  expect(screen.getByText('65 l × €1.80 = €117.00')).toBeOnTheScreen();
  expect(screen.getByText('about €115')).toBeOnTheScreen();
});

test('an absurd fuel price gets a message, and the listed price applies', async () => {
  showPart(<Priced drives={THROUGH_GERMANY} />);
  const listed: string = screen.getByText(/^about €/).props.children;

  await fill(/Your price for all countries/, '1');
  await fill(/Your price for all countries/, '180');

  expect(screen.getByText(/above zero and up to €10/)).toBeOnTheScreen();
  expect(screen.getByText(listed)).toBeOnTheScreen();
});

describe('LPG through Austria, which lists no price for it', () => {
  beforeEach(async () => {
    showPart(<Priced drives={THROUGH_AUSTRIA} />);
    await tap('LPG');
    await tap('Austria, at least €9.60');
    await tap('LPG, Price missing');
  });

  test('makes the total "at least", is named, and is never €0', () => {
    expect(screen.getByText('at least €9')).toBeOnTheScreen();
    expect(screen.getByText('No price for: LPG (Austria)')).toBeOnTheScreen();
    expect(screen.queryByText(/€0/)).toBeNull();
  });

  test("is completed by the driver's own price", async () => {
    await fill(/Your price in Austria/, '1.25');

    expect(
      screen.getByRole('button', { name: 'Austria, €39.60' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('about €40')).toBeOnTheScreen();
  });
});

test('a toll in dinars is added to a vignette in euros, and shows its local price', async () => {
  const serbia = bundledTariffs.RS!;
  const RS = {
    ...serbia,
    rate: { ...serbia.rate!, perEur: 117 },
    sectionTolls: serbia.sectionTolls.map(list => ({
      ...list,
      amounts: { 'rs-belgrade-nis': 1170 },
    })),
  };
  const drives = [
    {
      ...across('AT', '2026-07-18T08:00Z', '2026-07-20T12:00Z'),
      stretches: [],
      tolls: [toll('rs-belgrade-nis')],
    },
  ];
  showPart(<Priced drives={drives} tariffs={{ ...bundledTariffs, RS }} />);

  await tap('Serbia, €10.00');
  await tap(/Niš, €10.00/);

  expect(screen.getByText('€22.80')).toBeOnTheScreen();
  expect(
    screen.getByText('In local money: RSD 1,170 (€1 = RSD 117)'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Vignettes €13, Tolls €10')).toBeOnTheScreen();
});

test('a price of an earlier year says so, and opens to its source and what it assumes', async () => {
  showPart(<Priced drives={THROUGH_AUSTRIA} />);

  await tap('Camper');
  await tap(/^Austria/);
  await tap('1-day vignette, €9.60, 2026 price');

  expect(
    screen.getByText(
      /Source: ASFINAG.*21 Oct 2026.*Assumed: a permitted weight of up to 3.5 t/,
    ),
  ).toBeOnTheScreen();
});
