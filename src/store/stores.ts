import { useQuestionDraft, useThread } from './assistant';
import { useDrafts } from './drafts';
import { driveStore } from './drive';
import { loadOutbox } from './outbox';
import { loadOwnChanges } from './ownChanges';
import { usePlanDrafts } from './planDrafts';
import { usePlanner, usePlannerRoads } from './planner';
import { useQueueTimer } from './queueTimer';
import { useQuote } from './quote';
import { useSession } from './session';
import { useSettings } from './settings';

const phoneStores = [
  useSession,
  useSettings,
  useThread,
  useQuestionDraft,
  useQueueTimer,
  driveStore,
  usePlanner,
  usePlannerRoads,
  useQuote,
  useDrafts,
  usePlanDrafts,
];

export async function loadStores(): Promise<void> {
  await Promise.all([
    loadOutbox(),
    loadOwnChanges(),
    ...phoneStores.map(store => store.load()),
  ]);
}

/** Leaves nothing of a driver behind but the language that the app is speaking. */
export function resetStores(): void {
  const { language } = useSettings.getState();
  phoneStores.forEach(store => store.reset());
  useSettings.setState({ language });
}
