import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Gate } from '@kervan/domain/gates/gate';
import type { Fix } from '@kervan/domain/geo';
import { advanceTimer } from '@kervan/domain/queue/advanceTimer';
import { minutesTaken } from '@kervan/domain/queue/crossing';
import { startTimer } from '@kervan/domain/queue/timer';
import type { Queue } from '@kervan/domain/waits/series';
import { useAlert } from '../../../shared/hooks/useAlert';
import { useOnline } from '../../../shared/hooks/useOnline';
import { post, useOwnOutbox } from '../../../shared/hooks/useOutbox';
import { useWords } from '../../../shared/hooks/useWords';
import { locate } from '../../../shared/services/locate';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { setQueueTimer, useQueueTimer } from '../../../store/queueTimer';
import { useGate } from './useGates';

/** Gives the reason why the timer cannot start here, or null once it runs. */
export function useStartTimer(gate: Gate, queue: Queue) {
  const { location } = useServices();
  return useMutation({
    mutationFn: async () => {
      const timer = startTimer(gate, queue, await locate(location));
      if (timer.phase === 'abandoned') {
        return timer.reason;
      }
      setQueueTimer(timer);
      return null;
    },
  });
}

function advance(fix: Fix, gate: Gate): void {
  const { timer } = useQueueTimer.getState();
  const next =
    timer?.series.gateId === gate.id ? advanceTimer(timer, fix, gate) : timer;
  if (next !== timer) {
    setQueueTimer(next);
  }
}

/** Feeds the queue timer with fixes, also after a restart, and posts its result. */
export function useQueueTiming(): void {
  const { t, format } = useWords();
  const { location } = useServices();
  const alert = useAlert('crossingTimed');
  const phase = useQueueTimer(({ timer }) => timer?.phase);
  const gate = useGate(useQueueTimer(({ timer }) => timer?.series.gateId));
  const unposted = useQueueTimer(({ timer, posted }) =>
    timer?.phase === 'crossed' && !posted ? timer.crossing : null,
  );
  const online = useOnline();
  const pending = useOwnOutbox().some(
    ({ kind, delivery }) => kind === 'crossing' && delivery.state === 'pending',
  );
  // With the screen off, the app is suspended once the fixes stop. Its result should be out by then.
  const sending =
    phase === 'crossed' && online && (unposted !== null || pending);
  const awake = phase === 'queueing' || sending;
  // Only navigation watches for a queue, and it keeps the app running itself.
  const running = awake || phase === 'watching';

  useEffect(
    () =>
      gate && running ? location.watch(fix => advance(fix, gate)) : undefined,
    [gate, running, location],
  );

  useEffect(() => {
    if (!gate || !awake) {
      return undefined;
    }
    return location.keepRunning({
      title: t('borders.queue.at', { gate: gate.name }),
      body: t('borders.queue.stopsItself'),
    });
  }, [gate, awake, location, t]);

  useEffect(() => {
    if (gate && unposted) {
      post('crossing', unposted).catch(logFailure('Posting a timed crossing'));
      useQueueTimer.setState({ posted: true });
      alert({
        title: t('borders.queue.crossed', {
          gate: gate.name,
          duration: format.duration(minutesTaken(unposted)),
        }),
        body: t('borders.queue.thanks'),
      });
    }
  }, [gate, unposted, alert, t, format]);
}
