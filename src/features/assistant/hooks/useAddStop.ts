import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { Place } from '@kervan/domain/geo';
import { MAX_STOPS } from '@kervan/domain/routes/requests';
import { isSamePlace, withStop } from '@kervan/domain/routes/stops';
import { useWords } from '../../../shared/hooks/useWords';
import { useServices } from '../../../shared/services/ServicesContext';
import {
  activeDrive,
  replaceRoute,
  useDrive,
  type Drive,
} from '../../../store/drive';
import {
  addPlannerStop,
  changePlanner,
  usePlanner,
} from '../../../store/planner';
import { showToast } from '../../../store/toast';
import { requestFromHere } from '../../navigation/utils/requestFromHere';
import { fetchRoute } from '../../routes/api/routing';

/** Puts a place on the drive under way, or else on the planner's route, or starts one. */
export function useAddStop(place: Place) {
  const { t } = useWords();
  const { backend } = useServices();
  const navigation = useNavigation();
  const planned = usePlanner();
  const driven = useDrive(() => activeDrive()?.course.route);
  const { origin, stops, destination } = driven ?? planned;

  const rerouting = useMutation({
    mutationFn: async (drive: Drive) => {
      const rest = requestFromHere(t, drive);
      const route = await fetchRoute(backend, {
        ...rest,
        stops: withStop(rest, place),
      });
      replaceRoute(drive.session.routeId, route);
    },
  });

  function showRoute() {
    if (driven) {
      navigation.navigate('Navigation', undefined, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
    }
  }

  function addToPlanner() {
    if (!destination) {
      changePlanner({ destination: place });
    } else if (addPlannerStop(place) === 'tooMany') {
      showToast(t('routes.stopRefused.tooMany', { most: MAX_STOPS }));
    }
    // A route that has only just begun is finished in the planner.
    if (!origin || !destination) {
      showRoute();
    }
  }

  function add() {
    const drive = activeDrive();
    return drive ? rerouting.mutate(drive) : addToPlanner();
  }

  return {
    isOnRoute: [origin, ...stops, destination].some(
      other => other && isSamePlace(other, place),
    ),
    add,
    showRoute,
    adding: rerouting.isPending,
    error: rerouting.error,
  };
}
