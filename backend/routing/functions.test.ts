import axios from 'axios';
import { functionUrl, type Call } from '@kervan/domain/call';
import {
  listDetoursCall,
  planJourneyCall,
  planRouteCall,
  searchPlacesCall,
} from '@kervan/domain/routes/calls';
import { functionsUrlOf, testStack } from '../../dev/stack/stacks';
import { tripRequest } from '../../dev/testing/roads';

async function askAsGuest<Request, Reply>(
  call: Call<Request, Reply>,
  data: Request,
) {
  const response = await axios.post(
    functionUrl(functionsUrlOf(testStack), call.name),
    { data },
  );
  return call.reply.parse(response.data.result);
}

test('a guest searches for a place', async () => {
  const [first] = await askAsGuest(searchPlacesCall, { query: 'sofya' });

  expect(first).toMatchObject({ label: 'Sofia', country: 'BG' });
});

test('a guest plans a journey over all five Turkish gates', async () => {
  const reply = await askAsGuest(
    planJourneyCall,
    await tripRequest('Sofia', 'İstanbul'),
  );

  expect(reply.ok && reply.journey.options).toHaveLength(5);
});

test('a guest gets the route through a chosen gate', async () => {
  const request = await tripRequest('Sofia', 'İstanbul', {
    gateIds: ['derekoy'],
  });

  expect(await askAsGuest(planRouteCall, request)).toMatchObject({
    route: { gates: [{ gateId: 'derekoy' }] },
  });
});

test("a guest lists the gates' detours", async () => {
  expect(await askAsGuest(listDetoursCall, null)).toContainEqual(
    expect.objectContaining({ gateId: 'kelebija', mainGateId: 'horgos' }),
  );
});
