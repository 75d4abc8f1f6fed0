// The assistant's thread, which never leaves the phone.
import { nanoid } from 'nanoid/non-secure';
import { z } from 'zod';
import { answerSchema, type Answer } from '@kervan/domain/assistant/answer';
import { createPhoneStore } from './phoneStore';

const MOST_KEPT = 20;

const exchangeSchema = z.object({
  id: z.string(),
  question: z.string(),
  answer: answerSchema,
  answeredAt: z.number(),
});
export type Exchange = z.infer<typeof exchangeSchema>;

export const useThread = createPhoneStore(
  'assistantThread',
  z.object({
    /** The oldest first. */
    exchanges: z.array(exchangeSchema),
    /** A question that is on its way, or that failed. */
    unanswered: z.string().nullable(),
    installId: z.string().nullable(),
  }),
  { exchanges: [], unanswered: null, installId: null },
);

/** Apart from the thread, which is too large to save at every letter. */
export const useQuestionDraft = createPhoneStore(
  'questionDraft',
  z.object({ text: z.string() }),
  { text: '' },
);

export function addExchange(question: string, answer: Answer): Exchange {
  const exchange = { id: nanoid(), question, answer, answeredAt: Date.now() };
  useThread.setState(({ exchanges }) => ({
    exchanges: [...exchanges, exchange].slice(-MOST_KEPT),
    unanswered: null,
  }));
  return exchange;
}

export function clearThread(): void {
  useThread.setState({ exchanges: [], unanswered: null });
}

/** What a guest's questions are counted under. It is made on first use. */
export function installId(): string {
  const known = useThread.getState().installId;
  const id = known ?? nanoid();
  if (known === null) {
    useThread.setState({ installId: id });
  }
  return id;
}
