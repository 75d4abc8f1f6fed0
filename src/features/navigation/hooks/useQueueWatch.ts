import { useEffect, useRef } from 'react';
import { gateToWatch, withWatch } from '@kervan/domain/navigation/queueWatch';
import type { GateOnRoute } from '@kervan/domain/routes/route';
import { useDrive } from '../../../store/drive';
import { setQueueTimer, useQueueTimer } from '../../../store/queueTimer';
import { useDriverId } from '../../../store/session';
import { useSettings } from '../../../store/settings';
import { useGate } from '../../borders/hooks/useGates';
import { useTraveller } from '../../borders/hooks/useTraveller';

function useCrossingToWatch(): GateOnRoute | null {
  const signedIn = useDriverId() !== null;
  const consented = useSettings(({ timeCrossings }) => timeCrossings);
  return useDrive(({ drive }) =>
    signedIn && consented && drive?.session.state === 'active'
      ? gateToWatch(drive.course.route, drive.session.progress.atKm)
      : null,
  );
}

/**
 * Lets the queue timer start by itself at the next gate. It also runs after the
 * drive, since a timer that proves a false start turns back into a watch.
 */
export function useQueueWatch(): void {
  const crossing = useCrossingToWatch();
  const gate = useGate(crossing?.gateId);
  const { lane } = useTraveller();
  const phase = useQueueTimer(({ timer }) => timer?.phase);
  const posted = useQueueTimer(state => state.posted);
  const watchedGateId = useRef<string>(undefined);

  useEffect(() => {
    const { timer } = useQueueTimer.getState();
    const loading = crossing && !gate;
    const stoppedByDriver = !timer && watchedGateId.current === gate?.id;
    const holdsResult = timer?.phase === 'crossed' && !posted;
    if (loading || stoppedByDriver || holdsResult) {
      return;
    }
    const wanted =
      crossing && gate
        ? { gate, queue: { direction: crossing.direction, lane } }
        : null;
    const next = withWatch(timer, wanted);
    watchedGateId.current = gate?.id;
    if (next !== timer) {
      setQueueTimer(next);
    }
  }, [crossing, gate, lane, phase, posted]);
}
