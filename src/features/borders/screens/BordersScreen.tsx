import { useState } from 'react';
import { FlatList } from 'react-native';
import { listBorders } from '@kervan/domain/gates/borders';
import { Button } from '../../../shared/components/Button';
import { Disclaimer } from '../../../shared/components/Disclaimer';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { Column, Row } from '../../../shared/components/Layout';
import { Screen, screenContent } from '../../../shared/components/Screen';
import { useLocate } from '../../../shared/hooks/useLocate';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useSettings } from '../../../store/settings';
import { DirectionChoice } from '../components/DirectionChoice';
import { BorderSection } from '../components/list/BorderSection';
import { VehicleButton } from '../components/VehicleButton';
import { useGates } from '../hooks/useGates';
import { useTraveller } from '../hooks/useTraveller';
import { useWaits } from '../hooks/useWaits';

export function BordersScreen() {
  const { t } = useWords();
  const now = useNow();
  const gates = useGates();
  const waits = useWaits().feed;
  const nearMe = useLocate();
  const { lane } = useTraveller();
  const favourites = useSettings(({ favouriteGates }) => favouriteGates);
  const [pulled, setPulled] = useState(false);

  // Gates without their waits would all claim to have no data.
  const ready = gates.data && waits.data;
  const borders = listBorders(ready ? (gates.data ?? []) : [], {
    lane,
    favourites,
    position: nearMe.data ?? null,
  });

  function refresh() {
    setPulled(true);
    gates.refresh();
    waits.refresh();
  }

  return (
    <Screen kind="tab" title={t('borders.title')} scroll={false}>
      <FlatList
        data={borders}
        renderItem={({ item }) => <BorderSection border={item} now={now} />}
        contentContainerStyle={screenContent}
        refreshing={pulled && waits.connecting}
        onRefresh={refresh}
        ListHeaderComponent={
          <Column>
            <DirectionChoice />
            <Row>
              <VehicleButton />
              <Button
                kind={nearMe.data ? 'primary' : 'secondary'}
                fill
                icon={nearMe.data ? 'check' : 'crosshairs-gps'}
                label={
                  nearMe.data ? t('borders.nearestFirst') : t('borders.nearMe')
                }
                busy={nearMe.isPending}
                onPress={nearMe.data ? nearMe.reset : nearMe.mutate}
              />
            </Row>
            <FailureNotice error={nearMe.error} />
            <FeedStatus feed={gates.data ? waits : gates} />
          </Column>
        }
        ListEmptyComponent={
          ready ? (
            <EmptyState
              icon="boom-gate"
              title={t('borders.noGates')}
              text={t('borders.noGatesText')}
            />
          ) : null
        }
        ListFooterComponent={Disclaimer}
      />
    </Screen>
  );
}
