import { bundledGate } from '../../backend/gates/catalogue';
import { obstacleAt, type Traveller } from './access';

const family: Traveller = { vehicleClass: 'car', passportsQualify: true };
const tuesdayNoon = Date.parse('2027-07-13T12:00+02:00');

test('a gate reached after its hours is closed until the next morning', () => {
  const halfPastSixInLondon = Date.parse('2027-07-13T18:30+01:00');

  expect(obstacleAt(bundledGate('djala'), family, halfPastSixInLondon)).toEqual(
    {
      kind: 'closed',
      opensAt: Date.parse('2027-07-14T07:00+02:00'),
    },
  );
});

test('longer weekend hours count on a Friday', () => {
  const fridayEvening = Date.parse('2027-07-16T21:00+02:00');

  expect(
    obstacleAt(bundledGate('backi-vinogradi'), family, fridayEvening),
  ).toBeNull();
});

test('a gate that an operator closed has no opening time', () => {
  const closed = { ...bundledGate('kapikule'), active: false };

  expect(obstacleAt(closed, family, tuesdayNoon)).toEqual({
    kind: 'closed',
    opensAt: null,
  });
});

test('a camper may use a gate for cars', () => {
  const camper: Traveller = { ...family, vehicleClass: 'camper' };

  expect(obstacleAt(bundledGate('horgos-2'), camper, tuesdayNoon)).toBeNull();
});

test('a truck may not use a gate for cars', () => {
  const truck: Traveller = { ...family, vehicleClass: 'truck' };

  expect(obstacleAt(bundledGate('horgos-2'), truck, tuesdayNoon)).toEqual({
    kind: 'vehicle',
  });
});

test('a gate limited by passport needs everyone aboard to qualify', () => {
  const mixedPassports = { ...family, passportsQualify: false };

  expect(obstacleAt(bundledGate('djala'), mixedPassports, tuesdayNoon)).toEqual(
    { kind: 'passport' },
  );
});
