import { useState, type ComponentProps, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import type { Place } from '@kervan/domain/geo';
import { withGate } from '@kervan/domain/routes/choice';
import { MAX_STOPS, type FoundPlace } from '@kervan/domain/routes/requests';
import { Button } from '../../../../shared/components/Button';
import { RowsCard } from '../../../../shared/components/Card';
import { IconButton } from '../../../../shared/components/IconButton';
import { Column, Row } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { space } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import {
  addPlannerStop,
  changePlanner,
  usePlanner,
} from '../../../../store/planner';
import { showToast } from '../../../../store/toast';
import { VehicleButton } from '../../../borders/components/VehicleButton';
import { useGate, useGates } from '../../../borders/hooks/useGates';
import { PlaceField } from '../places/PlaceField';
import { PlaceSearch } from '../places/PlaceSearch';

function WithButton({
  children,
  ...button
}: PropsWithChildren<ComponentProps<typeof IconButton>>) {
  return (
    <Row gap="none" style={styles.withButton}>
      <Column gap="none" fill>
        {children}
      </Column>
      <IconButton {...button} />
    </Row>
  );
}

function StopField({ stop, index }: { stop: Place; index: number }) {
  const { t } = useWords();
  const stops = usePlanner(form => form.stops);
  const replaceWith = (...places: Place[]) =>
    changePlanner({
      stops: stops.flatMap((other, position) =>
        position === index ? places : other,
      ),
    });
  return (
    <WithButton
      icon="close"
      label={t('routes.remove', { name: stop.label })}
      onPress={replaceWith}
    >
      <PlaceField
        label={t('routes.stop', { number: index + 1 })}
        value={stop}
        onChange={place => replaceWith(place)}
      />
    </WithButton>
  );
}

function RequiredGate({ gateId }: { gateId: string }) {
  const { t } = useWords();
  const gateIds = usePlanner(form => form.gateIds);
  const name = useGate(gateId)?.name ?? gateId;
  return (
    <WithButton
      icon="close"
      label={t('routes.remove', { name })}
      onPress={() =>
        changePlanner({ gateIds: gateIds.filter(id => id !== gateId) })
      }
    >
      <ListRow icon="boom-gate" title={t('routes.via', { name })} />
    </WithButton>
  );
}

function AddButton() {
  const { t } = useWords();
  const [searching, setSearching] = useState(false);
  const gates = useGates().data ?? [];
  const gateIds = usePlanner(form => form.gateIds);

  function add(place: Place, found: FoundPlace | null) {
    setSearching(false);
    if (found?.gateId) {
      changePlanner({ gateIds: withGate(gateIds, found.gateId, gates) });
      return;
    }
    const outcome = addPlannerStop(place);
    if (outcome !== 'added') {
      showToast(t(`routes.stopRefused.${outcome}`, { most: MAX_STOPS }));
    }
  }

  return (
    <>
      <Button
        kind="secondary"
        fill
        icon="plus"
        label={t('routes.add')}
        onPress={() => setSearching(true)}
      />
      {searching && (
        <PlaceSearch
          title={t('routes.add')}
          myLocation={false}
          onPick={add}
          onDismiss={() => setSearching(false)}
        />
      )}
    </>
  );
}

/** `onDone` folds the form away, once there is a route to look at. */
export function TripForm({ onDone }: { onDone?(): void }) {
  const { t } = useWords();
  const { origin, destination, stops, gateIds } = usePlanner();
  const turnRound = () =>
    changePlanner({
      origin: destination,
      destination: origin,
      stops: [...stops].reverse(),
    });
  return (
    <RowsCard>
      <WithButton
        icon="swap-vertical"
        label={t('routes.swap')}
        onPress={turnRound}
      >
        <PlaceField
          icon="circle-outline"
          label={t('routes.from')}
          value={origin}
          onChange={place => changePlanner({ origin: place })}
        />
      </WithButton>
      {stops.map((stop, index) => (
        <StopField key={index} stop={stop} index={index} />
      ))}
      <PlaceField
        icon="flag-checkered"
        label={t('routes.to')}
        value={destination}
        onChange={place => changePlanner({ destination: place })}
      />
      {gateIds.map(gateId => (
        <RequiredGate key={gateId} gateId={gateId} />
      ))}
      <Row wrap style={styles.buttons}>
        <AddButton />
        <VehicleButton />
        {onDone && <Button fill label={t('routes.done')} onPress={onDone} />}
      </Row>
    </RowsCard>
  );
}

const styles = StyleSheet.create({
  withButton: { paddingEnd: space.xs },
  buttons: { padding: space.sm },
});
