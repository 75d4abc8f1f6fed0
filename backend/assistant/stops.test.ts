import { decodeLine } from '@kervan/domain/routes/line';
import type { Amenity } from '@kervan/domain/routes/requests';
import { placeOf } from '@kervan/domain/routes/stops';
import {
  answerTo,
  NEAR_PLOVDIV,
  sources,
  withRoute,
} from '../../__tests__/support/answers';
import { placeCalled, places, routeBetween } from '../../dev/testing/roads';
import { indexByPosition } from '../places/nearby';

function importAmenities(amenities: Amenity[]) {
  const near = indexByPosition(amenities);
  sources.places = {
    ...places,
    amenitiesNear: async (kind, point, km) =>
      near(point, km).filter(one => one.kind === kind),
  };
}

test('without imported roads, the card is a town and says so', async () => {
  expect(await answerTo('fuel stop near Sofia')).toMatchObject({
    stops: [{ is: 'town', place: placeOf(await placeCalled('Sofia')) }],
  });
});

test('imported stations are named, the nearest first', async () => {
  importAmenities([
    { kind: 'fuel', name: null, lat: 42.75, lng: 23.4 },
    { kind: 'fuel', name: 'Test station', lat: 42.7, lng: 23.33 },
    { kind: 'pharmacy', name: 'Test pharmacy', lat: 42.7, lng: 23.32 },
  ]);

  expect(await answerTo('fuel stop near Sofia')).toMatchObject({
    stops: [
      { is: 'named', place: { label: 'Test station' } },
      { is: 'unnamed' },
    ],
  });
});

test('along a route, only a station beside the road is offered', async () => {
  const [roadside] = decodeLine(
    (await routeBetween('Sofia', 'Edirne')).polyline,
  ).filter(({ lng }) => lng > 24.5);
  importAmenities([
    { kind: 'fuel', name: 'Far off', lat: 41.9, lng: 24.7 },
    { kind: 'fuel', name: 'Roadside', ...roadside! },
  ]);

  expect(
    await answerTo('Fuel along the route', await withRoute('Sofia', 'Edirne')),
  ).toMatchObject({
    stops: [{ place: { label: 'Roadside' }, country: 'BG' }],
  });
});

test('the towns along a route leave out its two ends', async () => {
  const answer = JSON.stringify(
    await answerTo('Rest stop between Sofia and Edirne'),
  );

  expect(answer).toMatch('Plovdiv');
  expect(answer).not.toMatch(/Sofia|Edirne/);
});

test('near me, the nearest town of some size comes first', async () => {
  expect(
    await answerTo('Pharmacy near me', { position: NEAR_PLOVDIV }),
  ).toHaveProperty('stops.0.place.label', 'Plovdiv');
});
