import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { IconButton } from '../../../shared/components/IconButton';
import { Column } from '../../../shared/components/Layout';
import { Loading } from '../../../shared/components/Loading';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { corner, space, useAppTheme } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { usePlanner } from '../../../store/planner';
import { useTraveller } from '../../borders/hooks/useTraveller';
import { Unroutable } from '../api/routing';
import { AdvicePanel } from '../components/advice/AdvicePanel';
import { PlannerMap } from '../components/planner/PlannerMap';
import { RouteActions } from '../components/planner/RouteActions';
import { TripPanel } from '../components/planner/TripPanel';
import { RoutingNotice } from '../components/RoutingNotice';
import {
  SavedRouteActions,
  SavedRoutePanel,
} from '../components/saved/SavedRoutePanel';
import { usePlannedRoute, type PlannedRoute } from '../hooks/usePlannedRoute';

function Invitation() {
  const { t } = useWords();
  return (
    <Column gap="xs">
      <Text variant="headlineSmall" role="heading">
        {t('routes.invitation')}
      </Text>
      <Text tone="neutral">{t('routes.invitationText')}</Text>
    </Column>
  );
}

function Outcome({ planned }: { planned: PlannedRoute }) {
  const {
    saved,
    journey,
    choice,
    outline,
    conditions,
    feed,
    loading,
    error,
    retry,
  } = planned;
  if (loading) {
    return <Loading />;
  }
  if (error) {
    return <RoutingNotice error={error} onRetry={retry} />;
  }
  if (!saved && !journey) {
    return <Invitation />;
  }
  return (
    <>
      <FeedStatus feed={feed} />
      {saved && <SavedRoutePanel saved={saved} conditions={conditions} />}
      {journey && choice && conditions && (
        <AdvicePanel
          journey={journey}
          choice={choice}
          outline={outline}
          conditions={conditions}
        />
      )}
    </>
  );
}

/** A trip opened from another screen starts at the map, however far the last one was scrolled. */
function useTopForEachTrip() {
  const scroller = useRef<ScrollView>(null);
  const { origin, destination } = usePlanner();
  useEffect(() => {
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [origin, destination]);
  return scroller;
}

export function PlannerScreen() {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  const scroller = useTopForEachTrip();
  const planned = usePlannedRoute();
  const { vehicleClass } = useTraveller();
  const [wantsLargeMap, setWantsLargeMap] = useState(false);
  const { saved, outline, request, error } = planned;
  const enlarged = wantsLargeMap && outline !== null;

  return (
    <Screen
      kind="tab"
      title={t('routes.title')}
      scroll={false}
      actions={
        <IconButton
          icon="bookmark-multiple-outline"
          label={t('routes.saved.title')}
          onPress={() => navigation.navigate('SavedRoutes')}
        />
      }
      footer={
        saved ? (
          <SavedRouteActions route={saved.route} />
        ) : (
          request && <RouteActions request={request} />
        )
      }
    >
      <ScrollView ref={scroller} contentContainerStyle={styles.content}>
        <PlannerMap
          planned={planned}
          enlarged={enlarged}
          onEnlarge={setWantsLargeMap}
        >
          <TripPanel
            vehicleClass={outline?.vehicleClass ?? vehicleClass}
            unroutable={error instanceof Unroutable}
          />
        </PlannerMap>
        {!enlarged && (
          <Column
            gap="md"
            style={[styles.panel, { backgroundColor: colors.background }]}
          >
            <Outcome planned={planned} />
          </Column>
        )}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  panel: {
    padding: space.md,
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
  },
});
