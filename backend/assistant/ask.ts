import { answerSchema, type Answer } from '@kervan/domain/assistant/answer';
import type {
  AssistantReply,
  AssistantRequest,
} from '@kervan/domain/assistant/calls';
import type { Question } from '@kervan/domain/assistant/question';
import { understand } from '@kervan/domain/assistant/understand';
import { vehicleMeant } from '@kervan/domain/assistant/vehicle';
import { answerPrices, answerTripCost } from './costs';
import { askBack, Needs, type Inquiry, type Sources } from './inquiry';
import { assertSomeLeft, countAnswer, readQuota, type Meter } from './quotas';
import { answerRoute, NoRoute } from './routes';
import { answerStops } from './stops';
import { answerWaits } from './waits';
import { answerWeather } from './weather';

async function answerTo(question: Question, inquiry: Inquiry): Promise<Answer> {
  switch (question.topic) {
    case 'help':
      return { kind: 'help' };
    case 'unclear':
      return askBack(question.missing, inquiry);
    case 'waits':
      return answerWaits(question, inquiry);
    case 'route':
      return answerRoute(question, inquiry);
    case 'tripCost':
      return answerTripCost(question, inquiry);
    case 'stops':
      return answerStops(question, inquiry);
    case 'weather':
      return answerWeather(question, inquiry);
    case 'fuelPrices':
    case 'roadCharges':
      return answerPrices(question, inquiry);
  }
}

async function respond(
  sources: Sources,
  request: AssistantRequest,
  now: number,
): Promise<Answer | Needs> {
  const { question, text, vehicle } = await understand(request, sources.places);
  try {
    return await answerTo(question, {
      ...sources,
      ...request,
      text,
      vehicle: vehicleMeant(vehicle, request.vehicle),
      namedFuels: vehicle.fuelTypes,
      now,
    });
  } catch (error) {
    if (error instanceof Needs) {
      return error;
    }
    if (error instanceof NoRoute) {
      return { kind: 'noRoute', failure: error.failure };
    }
    throw error;
  }
}

/** An answer is counted last, so that nothing which fails before it is. Asking back is free. */
export async function ask(
  sources: Sources,
  meter: Meter | null,
  request: AssistantRequest,
  now: number,
): Promise<AssistantReply> {
  const quota = await readQuota(meter);
  assertSomeLeft(quota);
  const response = await respond(sources, request, now);
  if (response instanceof Needs) {
    return { needs: response.what };
  }
  const answer = answerSchema.parse(response);
  return meter && answer.kind !== 'askBack'
    ? { answer, quota: await countAnswer(meter) }
    : { answer, quota };
}
