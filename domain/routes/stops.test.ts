import { haveSamePlaces, withStop } from './stops';

const [wien, beograd, sofia, istanbul] = [
  { label: 'Wien', lat: 48.21, lng: 16.37 },
  { label: 'Beograd', lat: 44.8, lng: 20.47 },
  { label: 'Sofia', lat: 42.7, lng: 23.32 },
  { label: 'İstanbul', lat: 41.01, lng: 28.95 },
];
const trip = { origin: wien, destination: istanbul, stops: [sofia] };

test.each([
  [beograd, sofia],
  [sofia, beograd],
])('a new stop falls into driving order', (first, second) => {
  expect(withStop({ ...trip, stops: [first] }, second)).toEqual([
    beograd,
    sofia,
  ]);
});

test('a trip is the same under other names', () => {
  expect(
    haveSamePlaces(trip, { ...trip, origin: { ...wien, label: 'Viyana' } }),
  ).toBe(true);
});

test.each([
  ['without its stop', { ...trip, stops: [] }],
  ['in reverse', { ...trip, origin: istanbul, destination: wien }],
])('a trip is another one %s', (_how, other) => {
  expect(haveSamePlaces(trip, other)).toBe(false);
});
