import { z } from 'zod';
import { draftSchema, type Draft } from '@kervan/domain/trips/draft';
import { createPhoneStore } from './phoneStore';

/** Unsaved edits, by the id of their plan. */
export const usePlanDrafts = createPhoneStore(
  'planDrafts',
  z.record(z.string(), draftSchema),
  {},
);

export function keepDraft(planId: string, draft: Draft): void {
  usePlanDrafts.setState({ [planId]: draft });
}

export function dropDraft(planId: string): void {
  const others = { ...usePlanDrafts.getState() };
  delete others[planId];
  usePlanDrafts.setState(others, true);
}
