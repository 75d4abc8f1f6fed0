import { bundledGates } from '../../backend/gates/catalogue';
import { listBorders, unfoldedGates } from './borders';

const driver = { lane: 'car' as const, favourites: [], position: null };
const ids = (items: { id: string }[]) => items.map(({ id }) => id);
const hungary = (changes = {}) =>
  listBorders(bundledGates, { ...driver, ...changes }).find(
    ({ id }) => id === 'HU-RS',
  )!;

test("Türkiye's borders come first", () => {
  expect(ids(listBorders(bundledGates, driver)).slice(0, 2)).toEqual([
    'BG-TR',
    'GR-TR',
  ]);
});

test('a favourite gate leads the list', () => {
  const [first] = listBorders(bundledGates, {
    ...driver,
    favourites: ['kelebija'],
  });

  expect(first!.gates[0]!.id).toBe('kelebija');
});

test('with a position, the nearest border comes first', () => {
  const nis = { lat: 43.32, lng: 21.9 };

  expect(listBorders(bundledGates, { ...driver, position: nis })[0]!.id).toBe(
    'RS-BG',
  );
});

test('gates that admit the vehicle come before those that do not', () => {
  expect(ids(hungary({ lane: 'bus' }).gates).slice(0, 3)).toEqual([
    'horgos',
    'kelebija',
    'backi-breg',
  ]);
});

test('a folded border shows its three main gates', () => {
  expect(ids(unfoldedGates(hungary().gates, []))).toEqual([
    'horgos',
    'kelebija',
    'horgos-2',
  ]);
});

test('a lesser gate can be kept in view', () => {
  expect(ids(unfoldedGates(hungary().gates, ['backi-breg']))).toContain(
    'backi-breg',
  );
});
