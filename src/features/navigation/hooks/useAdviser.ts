import { adviseGates, type Advice } from '@kervan/domain/routes/advice';
import type { RouteRequest } from '@kervan/domain/routes/requests';
import { laneOf } from '@kervan/domain/vehicle';
import { waitAtFrom } from '@kervan/domain/waits/waitAt';
import { useServices } from '../../../shared/services/ServicesContext';
import { useGates } from '../../borders/hooks/useGates';
import { useTraveller } from '../../borders/hooks/useTraveller';
import { useWaits } from '../../borders/hooks/useWaits';
import { fetchJourney } from '../../routes/api/routing';

/** Gate advice on demand. It reads the clock itself, since `useNow` stands still with the screen off. */
export function useAdviser() {
  const { backend } = useServices();
  const { data: gates = [] } = useGates();
  const { feed, estimates, patterns } = useWaits();
  const { passportsQualify } = useTraveller();

  /** Weighs every way between the request's places, whatever gates it names. */
  async function advise(request: RouteRequest): Promise<Advice> {
    const journey = await fetchJourney(backend, { ...request, gateIds: [] });
    const { vehicleClass } = request;
    const lane = laneOf(vehicleClass);
    const now = Date.now();
    return adviseGates({
      journey,
      gates,
      traveller: { vehicleClass, passportsQualify },
      departAt: now,
      leavingNow: true,
      waitAt: waitAtFrom({ estimates, patterns, lane, now }),
    });
  }

  const loaded = gates.length > 0 && feed.data !== undefined;
  return { advise, upToDate: loaded && !feed.connecting && !feed.offline };
}
