import type { Gate } from '@kervan/domain/gates/gate';
import { judgeDetour, type DetourVerdict } from '@kervan/domain/routes/detour';
import { useFeed } from '../../../shared/hooks/useFeed';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import { detoursFeed } from '../api/detours';
import { roughDuration, roughMinutes } from '../utils/waitWords';
import { useTraveller } from './useTraveller';
import { useWaits } from './useWaits';

/** Plain values, so that a row is redrawn only when what it says changes. */
export interface DetourWords {
  detour: string | null;
  verdict: DetourVerdict['kind'] | null;
  /** Zero unless the detour pays. */
  savedMin: number;
}

const NO_DETOUR: DetourWords = { detour: null, verdict: null, savedMin: 0 };

/** For each of one border's gates, its extra driving against the main gate and whether that pays now. */
export function useDetours(
  gates: Gate[],
  now: number,
): (gate: Gate) => DetourWords {
  const words = useWords();
  const detours = useFeed(detoursFeed(useServices().backend)).data;
  const traveller = useTraveller();
  const { estimates } = useWaits();

  return gate => {
    const detour = detours?.find(({ gateId }) => gateId === gate.id);
    const mainGate = gates.find(({ id }) => id === detour?.mainGateId);
    if (!detour || !mainGate) {
      return NO_DETOUR;
    }
    const verdict = judgeDetour(detour, { gates, estimates, traveller, now });
    return {
      detour: words.t(
        detour.extraMin < 0 ? 'routes.detour.shorter' : 'routes.detour.longer',
        {
          duration: roughDuration(words, Math.abs(detour.extraMin)),
          gate: mainGate.name,
          from: detour.from,
          to: detour.to,
        },
      ),
      verdict: verdict?.kind ?? null,
      savedMin: verdict?.kind === 'pays' ? roughMinutes(verdict.savedMin) : 0,
    };
  };
}
