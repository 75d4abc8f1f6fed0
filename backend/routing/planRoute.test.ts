import { pairs } from 'd3-array';
import { kmBetween } from '@kervan/domain/geo';
import { decodeLine } from '@kervan/domain/routes/line';
import { outlineOf } from '@kervan/domain/routes/outline';
import {
  journeyBetween,
  placeCalled,
  routeBetween,
  routing,
  tripRequest,
} from '../../dev/testing/roads';
import { bundledGate } from '../gates/catalogue';

test('a route has the figures of the option that it details', async () => {
  const journey = await journeyBetween('Köln', 'Kayseri');
  const { distanceKm, durationMin, stretches, tolls } = outlineOf(
    journey,
    journey.options[0],
  );

  expect(await routeBetween('Köln', 'Kayseri')).toMatchObject({
    distanceKm,
    durationMin,
    stretches,
    tolls,
  });
});

test('a gate points at its own place on the line, in outline and in full', async () => {
  const journey = await journeyBetween('Wien', 'İstanbul');

  for (const route of [
    outlineOf(journey, journey.options[0]),
    await routeBetween('Wien', 'İstanbul'),
  ]) {
    const line = decodeLine(route.polyline);
    const gaps = route.gates.map(({ gateId, pointIndex }) =>
      kmBetween(line[pointIndex], bundledGate(gateId)),
    );
    expect(gaps).toEqual([0, 0, 0]);
  }
});

test('the default network gives no left, right or posted limit', async () => {
  const { steps, speedLimits } = await routeBetween('Köln', 'Kayseri');

  expect(new Set(steps.map(({ kind }) => kind))).toEqual(
    new Set(['depart', 'follow', 'border', 'arrive']),
  );
  expect(steps.filter(({ modifier }) => modifier)).toEqual([]);
  expect(speedLimits).toEqual([]);
});

test('a step names the road, the next town and the next border', async () => {
  const { steps } = await routeBetween('Wien', 'İstanbul', {
    stops: [await placeCalled('Niš')],
  });

  expect(steps.find(({ kind }) => kind === 'stop')).toMatchObject({
    road: 'A4',
    towards: 'Pirot',
    border: { into: 'BG', gateId: 'gradina' },
  });
});

test('steps run forwards to the end of the line', async () => {
  const { steps, polyline } = await routeBetween('Kayseri', 'Köln');

  const backwards = pairs(steps).filter(
    ([a, b]) => b.atKm <= a.atKm || b.pointIndex <= a.pointIndex,
  );
  expect(backwards).toEqual([]);
  expect(steps.at(-1)!.pointIndex).toBe(decodeLine(polyline).length - 1);
});

test('gates that leave out a border are refused', async () => {
  const request = await tripRequest('Wien', 'İstanbul', {
    gateIds: ['horgos', 'kapikule'],
  });

  expect(await routing.planRoute(request)).toMatchObject({
    reason: 'gateNotOnTheWay',
  });
});
