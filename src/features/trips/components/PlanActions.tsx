import { useNavigation } from '@react-navigation/native';
import { Share } from 'react-native';
import type { Way } from '@kervan/domain/costs/trip';
import type { Draft } from '@kervan/domain/trips/draft';
import type { Itinerary } from '@kervan/domain/trips/itinerary';
import { IconButton } from '../../../shared/components/IconButton';
import { useWords } from '../../../shared/hooks/useWords';
import { logFailure } from '../../../shared/utils/log';
import { openInPlanner } from '../../../store/planner';
import type { WorkedOut } from '../../costs/hooks/useWorkedOut';
import { planText } from '../utils/planText';

interface Props {
  draft: Draft;
  way: Way;
  workedOut: WorkedOut;
}

/** The header's buttons: the map, and sharing. */
export function PlanActions({
  draft,
  way,
  workedOut: { itineraries, cost },
}: Props) {
  const words = useWords();
  const navigation = useNavigation();
  const itinerary = itineraries?.[way];
  if (!itineraries || !itinerary || !cost) {
    return null;
  }

  function showOnMap({ course: { journey }, route }: Itinerary) {
    openInPlanner({
      ...journey,
      journey,
      gateIds: route.visits.map(({ gate }) => gate.id),
    });
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  const share = () =>
    Share.share({ message: planText(draft, itineraries, cost, words) }).catch(
      logFailure('Sharing a plan'),
    );

  return (
    <>
      <IconButton
        icon="map-outline"
        label={words.t('trips.showOnMap')}
        onPress={() => showOnMap(itinerary)}
      />
      <IconButton
        icon="share-variant-outline"
        label={words.t('trips.share')}
        onPress={share}
      />
    </>
  );
}
