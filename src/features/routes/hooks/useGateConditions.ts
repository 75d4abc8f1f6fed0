import { useMemo } from 'react';
import type { Traveller } from '@kervan/domain/gates/access';
import type { Gate } from '@kervan/domain/gates/gate';
import { MINUTE } from '@kervan/domain/time/units';
import { laneOf, type VehicleClass } from '@kervan/domain/vehicle';
import { waitAtFrom, type WaitAt } from '@kervan/domain/waits/waitAt';
import type { FeedResult } from '../../../shared/hooks/useFeed';
import { useNow } from '../../../shared/hooks/useNow';
import { useSettings } from '../../../store/settings';
import { useGates } from '../../borders/hooks/useGates';
import { useWaits } from '../../borders/hooks/useWaits';

export interface GateConditions {
  gates: Gate[];
  traveller: Traveller;
  waitAt: WaitAt;
  now: number;
}

interface Result {
  /** Null until the gates and their waits are known. It changes with each estimate and each minute. */
  conditions: GateConditions | null;
  /** For `FeedStatus`. */
  feed: FeedResult<unknown>;
}

/** What the gate advice needs besides a journey, for the driver's own vehicle unless one is given. */
export function useGateConditions(forVehicle?: VehicleClass): Result {
  const now = useNow(MINUTE);
  const gatesFeed = useGates();
  const { feed, estimates, patterns } = useWaits();
  const passportsQualify = useSettings(settings => settings.passportsQualify);
  const vehicleClass = useSettings(
    ({ vehicle }) => forVehicle ?? vehicle.vehicleClass,
  );
  const gates = feed.data && gatesFeed.data;

  const conditions = useMemo(() => {
    if (!gates) {
      return null;
    }
    const lane = laneOf(vehicleClass);
    return {
      gates,
      traveller: { vehicleClass, passportsQualify },
      waitAt: waitAtFrom({ estimates, patterns, lane, now }),
      now,
    };
  }, [gates, vehicleClass, passportsQualify, estimates, patterns, now]);

  return { conditions, feed: gatesFeed.data ? feed : gatesFeed };
}
