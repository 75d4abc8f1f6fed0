import { remainderOf, type Remainder } from '@kervan/domain/navigation/ahead';
import { laneOf } from '@kervan/domain/vehicle';
import { waitAtFrom } from '@kervan/domain/waits/waitAt';
import type { Drive } from '../../../store/drive';
import { useQueueTimer } from '../../../store/queueTimer';
import { useGates } from '../../borders/hooks/useGates';
import { useWaits } from '../../borders/hooks/useWaits';

export function useRemainder(
  { course, session }: Drive,
  now: number,
): Remainder {
  const { data: gates = [] } = useGates();
  const { estimates, patterns } = useWaits();
  const queueing = useQueueTimer(({ timer }) =>
    timer?.phase === 'queueing' ? timer : null,
  );
  const lane = laneOf(course.route.vehicleClass);
  const waitAt = waitAtFrom({ estimates, patterns, lane, now });
  return remainderOf(course, session.progress.atKm, {
    gates,
    waitAt,
    now,
    queueing,
  });
}
