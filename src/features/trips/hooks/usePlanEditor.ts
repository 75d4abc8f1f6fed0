import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import {
  newDraft,
  type CompleteDraft,
  type Draft,
} from '@kervan/domain/trips/draft';
import type { SavedPlan } from '@kervan/domain/trips/savedPlan';
import { dropDraft, keepDraft, usePlanDrafts } from '../../../store/planDrafts';
import { useSettings } from '../../../store/settings';
import { savedPlans } from '../api/plans';
import { usePlans } from './usePlans';

/** One plan, saved or new. Each edit goes to a draft on the phone until it is saved. */
export function usePlanEditor(planId: string) {
  const { plans, mayAdd } = usePlans();
  const document = plans.find(({ id }) => id === planId);
  const saved = document?.value ?? null;
  const edited = usePlanDrafts(drafts => drafts[planId]);
  const [blank] = useState(() =>
    newDraft(useSettings.getState().vehicle, Date.now()),
  );
  const draft: Draft = edited ?? saved ?? blank;
  const edit = (changed: Draft) => keepDraft(planId, changed);

  const save = useMutation({
    async mutationFn(plan: SavedPlan) {
      await savedPlans.save(planId, plan);
      // The draft goes last, and only if nothing was typed in the meantime.
      if (usePlanDrafts.getState()[planId] === edited) {
        dropDraft(planId);
      }
    },
  });

  const remove = useMutation({
    async mutationFn() {
      if (saved) {
        await savedPlans.remove(planId);
      }
      dropDraft(planId);
    },
  });

  /** Ticking off a purchase should not need a Save as well. */
  function tick(ticked: CompleteDraft): void {
    if (saved && !edited) {
      save.mutate({ ...saved, ...ticked });
    } else {
      edit(ticked);
    }
  }

  return {
    draft,
    saved,
    change: document?.change ?? null,
    edited: edited !== undefined,
    maySave: saved !== null || mayAdd,
    edit,
    tick,
    undo: () => dropDraft(planId),
    save,
    remove,
  };
}
export type PlanEditor = ReturnType<typeof usePlanEditor>;
