import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Place } from '@kervan/domain/geo';
import type { FoundPlace } from '@kervan/domain/routes/requests';
import { Icon } from '../../../../shared/components/Icon';
import { Column, Row } from '../../../../shared/components/Layout';
import { Text } from '../../../../shared/components/Text';
import { space, TOUCH_TARGET } from '../../../../shared/constants/theme';
import { useWords } from '../../../../shared/hooks/useWords';
import type { IconName } from '../../../../shared/types/icon';
import { PlaceSearch } from './PlaceSearch';

interface Props {
  label: string;
  value: Place | null;
  /** `found` is null for the driver's own location. */
  onChange(place: Place, found: FoundPlace | null): void;
  myLocation?: boolean;
  icon?: IconName;
  error?: string;
}

/** A row for a `RowsCard` that shows a place, and opens the search on a tap. */
export function PlaceField({
  label,
  value,
  onChange,
  myLocation,
  icon = 'map-marker-outline',
  error,
}: Props) {
  const { t } = useWords();
  const [searching, setSearching] = useState(false);
  const shown = value?.label ?? t('routes.search.choose');
  return (
    <>
      <TouchableRipple
        role="button"
        aria-label={`${label}: ${shown}`}
        onPress={() => setSearching(true)}
      >
        <Row gap="md" style={styles.field}>
          <Icon name={icon} size={22} />
          <Column gap="none" fill>
            <Text variant="bodySmall" tone="neutral">
              {label}
            </Text>
            <Text variant="titleMedium" tone={value ? undefined : 'accent'}>
              {shown}
            </Text>
          </Column>
        </Row>
      </TouchableRipple>
      {error ? (
        <Text
          variant="bodySmall"
          tone="bad"
          aria-live="polite"
          style={styles.error}
        >
          {error}
        </Text>
      ) : null}
      {searching && (
        <PlaceSearch
          title={label}
          myLocation={myLocation}
          onDismiss={() => setSearching(false)}
          onPick={(place, found) => {
            setSearching(false);
            onChange(place, found);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: TOUCH_TARGET + space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  error: { paddingHorizontal: space.md, paddingBottom: space.sm },
});
