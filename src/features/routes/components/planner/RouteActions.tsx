import { useNavigation } from '@react-navigation/native';
import { nanoid } from 'nanoid/non-secure';
import { useState } from 'react';
import type { RouteRequest } from '@kervan/domain/routes/requests';
import type { Route } from '@kervan/domain/routes/route';
import { MAX_ROUTE_NAME_LENGTH } from '@kervan/domain/routes/savedRoute';
import { Button } from '../../../../shared/components/Button';
import { Row } from '../../../../shared/components/Layout';
import { useWords } from '../../../../shared/hooks/useWords';
import { usePlanner } from '../../../../store/planner';
import { showToast } from '../../../../store/toast';
import { useSignInFirst } from '../../../account/hooks/useSignInFirst';
import { savedRoutes } from '../../api/savedRoutes';
import { useFullRoute } from '../../hooks/useFullRoute';
import { tripName } from '../../utils/adviceWords';
import { RoutingNotice } from '../RoutingNotice';
import { NameDialog } from '../saved/NameDialog';

function SaveDialog({ route, onDismiss }: { route: Route; onDismiss(): void }) {
  const { t } = useWords();
  // Made once, so that a second tap on Save cannot make a second route.
  const [id] = useState(nanoid);
  const ownGateId = usePlanner(({ gateIds }) =>
    gateIds.find(own => route.gates.some(({ gateId }) => gateId === own)),
  );

  async function save(name: string) {
    await savedRoutes.save(id, {
      name,
      gateId: ownGateId ?? null,
      route,
      createdAt: Date.now(),
    });
    showToast(t('routes.saved.done'));
  }

  return (
    <NameDialog
      title={t('routes.saved.save')}
      name={tripName(route).slice(0, MAX_ROUTE_NAME_LENGTH)}
      onSave={save}
      onDismiss={onDismiss}
    />
  );
}

/** Both need the route in full. It is fetched first, so that saving never waits on the server. */
export function RouteActions({ request }: { request: RouteRequest }) {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const { mutate, reset, data: route, error, isPending } = useFullRoute();
  const [purpose, setPurpose] = useState<'save' | 'start'>('start');

  function save() {
    setPurpose('save');
    mutate(request);
  }

  function start() {
    setPurpose('start');
    mutate(request, {
      onSuccess: full => navigation.navigate('Navigation', { route: full }),
    });
  }

  return (
    <>
      <RoutingNotice error={error} />
      <Row>
        <Button
          kind="secondary"
          fill
          icon="bookmark-plus-outline"
          label={t('routes.saved.save')}
          busy={isPending && purpose === 'save'}
          onPress={() => signInFirst(save)}
        />
        <Button
          fill
          icon="navigation"
          label={t('routes.start')}
          busy={isPending && purpose === 'start'}
          onPress={start}
        />
      </Row>
      {route && purpose === 'save' && (
        <SaveDialog route={route} onDismiss={reset} />
      )}
    </>
  );
}
