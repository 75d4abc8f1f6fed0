import { z } from 'zod';
import { queueTimerSchema, type QueueTimer } from '@kervan/domain/queue/timer';
import { createPhoneStore } from './phoneStore';

const stateSchema = z.object({
  timer: queueTimerSchema.nullable(),
  /** Whether a finished timer's result is in the outbox yet. */
  posted: z.boolean(),
});

export const useQueueTimer = createPhoneStore('queueTimer', stateSchema, {
  timer: null,
  posted: false,
});

export function setQueueTimer(timer: QueueTimer | null): void {
  useQueueTimer.setState({ timer, posted: false });
}
