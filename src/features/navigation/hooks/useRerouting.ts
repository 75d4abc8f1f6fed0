import { useRef } from 'react';
import type { RouteRequest } from '@kervan/domain/routes/requests';
import type { Route } from '@kervan/domain/routes/route';
import { SECOND } from '@kervan/domain/time/units';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import {
  activeDrive,
  replaceRoute,
  useDrive,
  type Drive,
} from '../../../store/drive';
import { fetchRoute, Unroutable } from '../../routes/api/routing';
import { requestFromHere } from '../utils/requestFromHere';
import { useAdviser } from './useAdviser';

const TRY_EVERY = 20 * SECOND;

function isPastItsGates(error: unknown): boolean {
  return (
    error instanceof Unroutable && error.failure.reason === 'gateNotOnTheWay'
  );
}

/** To be called with each fix. A driver who has left the route gets a new one through the same gates. */
export function useRerouting(): (drive: Drive, at: number) => void {
  const { t } = useWords();
  const { backend } = useServices();
  const { advise } = useAdviser();
  const triedAt = useRef(0);

  async function findRoute(request: RouteRequest): Promise<Route> {
    try {
      return await fetchRoute(backend, request);
    } catch (error) {
      // A driver who has crossed at another gate needs new ones from there on.
      const best = isPastItsGates(error) && (await advise(request)).best;
      if (!best) {
        throw error;
      }
      const gateIds = best.visits.map(({ gate }) => gate.id);
      return fetchRoute(backend, { ...request, gateIds });
    }
  }

  async function reroute(drive: Drive): Promise<void> {
    const route = await findRoute(requestFromHere(t, drive));
    if (activeDrive()?.session.progress.status === 'offRoute') {
      replaceRoute(drive.session.routeId, route);
    }
  }

  return (drive, at) => {
    const off = drive.session.progress.status === 'offRoute';
    if (off && at - triedAt.current >= TRY_EVERY) {
      triedAt.current = at;
      useDrive.setState({ rerouteError: null });
      reroute(drive).catch(rerouteError => useDrive.setState({ rerouteError }));
    }
  };
}
