import {
  useIsMutating,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import type { Trip } from '@kervan/domain/assistant/answer';
import { routeAhead } from '@kervan/domain/assistant/routeAhead';
import { MAX_REQUIRED_GATES } from '@kervan/domain/routes/requests';
import { useLanguage } from '../../../shared/hooks/useLanguage';
import { useWords } from '../../../shared/hooks/useWords';
import { locate } from '../../../shared/services/locate';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { addExchange, installId, useThread } from '../../../store/assistant';
import { activeDrive } from '../../../store/drive';
import { usePlanner } from '../../../store/planner';
import { useSession } from '../../../store/session';
import { useSettings } from '../../../store/settings';
import { askAssistant } from '../api/assistant';
import { spokenAnswer } from '../utils/spokenAnswer';
import { useQuotaQuery } from './useQuota';

const mutationKey = ['askAssistant'];

export interface Asked {
  text: string;
  /** A spoken question gets a spoken answer. */
  spoken?: boolean;
}

function plannedRoute(): Trip | null {
  const { origin, destination, stops, gateIds } = usePlanner.getState();
  return origin && destination && { origin, destination, stops, gateIds };
}

function openRoute(): Trip | null {
  const drive = activeDrive();
  const trip = drive
    ? routeAhead(drive.course.route, drive.session.progress.atKm)
    : plannedRoute();
  return (
    trip && { ...trip, gateIds: trip.gateIds.slice(0, MAX_REQUIRED_GATES) }
  );
}

function inContext(text: string) {
  const { vehicle, direction, passportsQualify } = useSettings.getState();
  const last = useThread.getState().exchanges.at(-1)?.answer;
  return {
    text,
    unfinished: last?.kind === 'askBack' ? last.unfinished : null,
    installId: useSession.getState().driver ? null : installId(),
    vehicle,
    direction,
    passportsQualify,
  };
}

export function useAsk() {
  const { backend, location, voice } = useServices();
  const words = useWords();
  const language = useLanguage();
  const queryClient = useQueryClient();
  const { queryKey } = useQuotaQuery();

  const { mutate, error } = useMutation({
    mutationKey,
    mutationFn: ({ text }: Asked) => {
      useThread.setState({ unanswered: text });
      return askAssistant(backend, inContext(text), {
        route: openRoute(),
        locate: () => locate(location),
      });
    },
    onSuccess: ({ answer, quota }, { text, spoken }) => {
      queryClient.setQueryData(queryKey, quota);
      // The driver may have signed out meanwhile, which empties the thread.
      if (useThread.getState().unanswered === text) {
        const exchange = addExchange(text, answer);
        if (spoken) {
          voice
            .speak(spokenAnswer(exchange, language, words), language)
            .catch(logFailure('Speaking an answer'));
        }
      }
    },
    onError: () => {
      void queryClient.invalidateQueries({ queryKey });
    },
  });
  return { ask: mutate, error, asking: useIsMutating({ mutationKey }) > 0 };
}
