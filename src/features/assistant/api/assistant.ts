import type { Trip } from '@kervan/domain/assistant/answer';
import {
  askAssistantCall,
  assistantQuotaCall,
  type AssistantRequest,
} from '@kervan/domain/assistant/calls';
import type { Point } from '@kervan/domain/geo';
import type { Backend } from '../../../shared/services/backend';
import { callFunction } from '../../../shared/services/callFunction';

/** What the server gets only if it says that the question needs it. */
interface Withheld {
  route: Trip | null;
  locate(): Promise<Point>;
}

export async function askAssistant(
  backend: Backend,
  question: Omit<AssistantRequest, 'hasRoute' | 'route' | 'position'>,
  { route, locate }: Withheld,
) {
  const send = (shared: Partial<AssistantRequest>) =>
    callFunction(backend, askAssistantCall, {
      ...question,
      hasRoute: route !== null,
      route: null,
      position: null,
      ...shared,
    });
  async function sendWithPosition() {
    const { lat, lng } = await locate();
    return send({ position: { lat, lng } });
  }

  const first = await send({});
  if ('answer' in first) {
    return first;
  }
  const second = await (first.needs === 'route'
    ? send({ route })
    : sendWithPosition());
  if ('needs' in second) {
    throw new Error(`The assistant still needs the ${second.needs}.`);
  }
  return second;
}

export function fetchQuota(backend: Backend, installId: string | null) {
  return callFunction(backend, assistantQuotaCall, { installId });
}
