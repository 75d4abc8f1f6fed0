import { useState, type PropsWithChildren } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { Place } from '@kervan/domain/geo';
import {
  MAX_QUERY_LENGTH,
  type FoundPlace,
} from '@kervan/domain/routes/requests';
import { placeOf } from '@kervan/domain/routes/stops';
import { RowsCard } from '../../../../shared/components/Card';
import { CountryOval } from '../../../../shared/components/CountryOval';
import { FailureNotice } from '../../../../shared/components/FailureNotice';
import { IconButton } from '../../../../shared/components/IconButton';
import { Row } from '../../../../shared/components/Layout';
import { ListRow } from '../../../../shared/components/ListRow';
import { Loading } from '../../../../shared/components/Loading';
import { Notice } from '../../../../shared/components/Notice';
import { screenContent } from '../../../../shared/components/Screen';
import { Text } from '../../../../shared/components/Text';
import { TextField } from '../../../../shared/components/TextField';
import { space, useAppTheme } from '../../../../shared/constants/theme';
import { useLocate } from '../../../../shared/hooks/useLocate';
import { useWords } from '../../../../shared/hooks/useWords';
import { usePlaceSearch } from '../../hooks/usePlaceSearch';

interface Picker {
  /** `found` is null for the driver's own location. */
  onPick(place: Place, found: FoundPlace | null): void;
}

function MyLocation({ onPick }: Picker) {
  const { t } = useWords();
  const { mutate, isPending, error } = useLocate();
  const label = t('routes.search.myLocation');
  const pick = () =>
    mutate(undefined, {
      onSuccess: ({ lat, lng }) => onPick({ label, lat, lng }, null),
    });
  return (
    <>
      <RowsCard>
        <ListRow
          icon="crosshairs-gps"
          tone="accent"
          title={label}
          detail={isPending ? t('borders.report.position.locating') : undefined}
          onPress={pick}
        />
      </RowsCard>
      <FailureNotice error={error} onRetry={pick} />
    </>
  );
}

function FoundRow({ place, onPick }: Picker & { place: FoundPlace }) {
  const { t, format } = useWords();
  const region = [place.province, format.country(place.country)]
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow
      icon={place.gateId ? 'boom-gate' : 'map-marker-outline'}
      title={place.label}
      detail={place.gateId ? t('routes.search.gate') : region}
      end={<CountryOval country={place.country} />}
      onPress={() => onPick(placeOf(place), place)}
    />
  );
}

/** Its children show until something is typed. */
function Results({
  typed,
  onPick,
  children,
}: PropsWithChildren<Picker & { typed: string }>) {
  const { t } = useWords();
  const { places, searching, error, retry } = usePlaceSearch(typed);
  if (error) {
    return <FailureNotice error={error} onRetry={retry} />;
  }
  if (places?.length) {
    return (
      <RowsCard>
        {places.map(place => (
          <FoundRow
            key={`${place.label} ${place.lat} ${place.lng}`}
            place={place}
            onPick={onPick}
          />
        ))}
      </RowsCard>
    );
  }
  if (searching) {
    return <Loading />;
  }
  return places ? <Notice text={t('routes.search.nothing')} /> : children;
}

interface Props extends Picker {
  title: string;
  /** Whether the driver's own location is offered. */
  myLocation?: boolean;
  onDismiss(): void;
}

/** Covers the screen for as long as it is rendered. It needs no navigator, so a dialog can open it. */
export function PlaceSearch({
  title,
  myLocation = true,
  onPick,
  onDismiss,
}: Props) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  const [typed, setTyped] = useState('');
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel={t('common.closeDialog')}
        style={styles.edgeToEdge}
        contentContainerStyle={[
          styles.fill,
          { backgroundColor: colors.background },
        ]}
      >
        <SafeAreaView style={styles.fill}>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            <Row gap="xs" style={styles.header}>
              <IconButton
                icon="close"
                label={t('routes.search.close')}
                onPress={onDismiss}
              />
              <Text variant="titleLarge" role="heading" fill>
                {title}
              </Text>
            </Row>
            <ScrollView
              contentContainerStyle={screenContent}
              keyboardShouldPersistTaps="handled"
            >
              <TextField
                label={t('routes.search.field')}
                value={typed}
                onChangeText={setTyped}
                maxLength={MAX_QUERY_LENGTH}
                autoFocus
                autoCorrect={false}
                returnKeyType="search"
              />
              <Results typed={typed} onPick={onPick}>
                {myLocation && <MyLocation onPick={onPick} />}
              </Results>
            </ScrollView>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  edgeToEdge: { marginTop: 0, marginBottom: 0 },
  header: { padding: space.xs },
});
