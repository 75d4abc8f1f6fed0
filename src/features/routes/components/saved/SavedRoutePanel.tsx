import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import type { SavedRoute } from '@kervan/domain/routes/savedRoute';
import { visitsOn } from '@kervan/domain/routes/scoring';
import { Button } from '../../../../shared/components/Button';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { useOnline } from '../../../../shared/hooks/useOnline';
import { useWords } from '../../../../shared/hooks/useWords';
import { usePlannerRoads } from '../../../../store/planner';
import type { GateConditions } from '../../hooks/useGateConditions';
import { GateWaits } from '../advice/GateWaits';
import { RouteTotals } from '../advice/RouteTotals';
import { RouteDetails } from '../details/RouteDetails';

interface Props {
  saved: SavedRoute;
  conditions: GateConditions | null;
}

/** A route exactly as it was saved, with today's waits. */
export function SavedRoutePanel({ saved: { name, route }, conditions }: Props) {
  const visits = useMemo(
    () =>
      conditions
        ? visitsOn(route, {
            ...conditions,
            departAt: conditions.now,
            leavingNow: true,
          })
        : [],
    [route, conditions],
  );
  return (
    <>
      <Column>
        <Text variant="headlineSmall" role="heading">
          {name}
        </Text>
        <RouteTotals route={route} visits={visits} />
      </Column>
      {conditions && (
        <>
          <GateWaits visits={visits} conditions={conditions} />
          <RouteDetails route={route} visits={visits} now={conditions.now} />
        </>
      )}
    </>
  );
}

export function SavedRouteActions({ route }: Pick<SavedRoute, 'route'>) {
  const { t } = useWords();
  const navigation = useNavigation();
  const online = useOnline();
  return (
    <Row>
      {online && route.gates.length > 0 && (
        <Button
          kind="secondary"
          fill
          icon="boom-gate"
          label={t('routes.saved.compare')}
          onPress={() => usePlannerRoads.setState({ saved: null })}
        />
      )}
      <Button
        fill
        icon="navigation"
        label={t('routes.start')}
        onPress={() => navigation.navigate('Navigation', { route })}
      />
    </Row>
  );
}
