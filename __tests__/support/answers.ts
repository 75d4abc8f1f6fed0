// Asks the assistant with no quota, on a Wednesday in July. Each test has an empty database.
import type { AssistantRequest } from '@kervan/domain/assistant/calls';
import { ask } from '../../backend/assistant/ask';
import type { Sources } from '../../backend/assistant/inquiry';
import { questionOf } from '../../dev/testing/assistant';
import { places, routing, tripRequest } from '../../dev/testing/roads';
import { scratchDb } from '../../dev/testing/server';

export const NOW_ISO = '2027-07-14T12:00:00+02:00';
export const NOW = Date.parse(NOW_ISO);
export const NEAR_PLOVDIV = { lat: 42.2012, lng: 24.7034 };

export let sources: Sources;
beforeEach(() => {
  sources = { db: scratchDb(), places, routing };
});

export async function answerTo(
  text: string,
  changes?: Partial<AssistantRequest>,
) {
  const reply = await ask(sources, null, questionOf(text, changes), NOW);
  return 'answer' in reply ? reply.answer : reply;
}

export async function withRoute(
  from: string,
  to: string,
  gateIds: string[] = [],
) {
  return { hasRoute: true, route: await tripRequest(from, to, { gateIds }) };
}
