import {
  IN_JANUARY,
  journeysFor,
  NIS,
  planLeaving,
} from '../../dev/testing/trips';
import { itinerariesOf } from './itinerary';
import { journeyRequest } from './journeys';
import { changeWay, newStop, type Plan } from './plan';

const plan = planLeaving('2027-07-17T04:00+02:00');

test('another fuel, consumption, date or gate asks the server nothing new', () => {
  const edited: Plan = {
    ...planLeaving('2027-07-20T09:00+02:00', { gateIds: ['kelebija'] }),
    vehicle: { vehicleClass: 'car', fuelType: 'lpg', consumption: 9 },
  };

  expect(journeyRequest(edited, 'out')).toEqual(journeyRequest(plan, 'out'));
});

test('a new stop is not worked out on the old journey', () => {
  const edited = changeWay(plan, 'out', { stops: [newStop(NIS)] });

  expect(itinerariesOf(edited, journeysFor(plan), IN_JANUARY)).toBeNull();
});
