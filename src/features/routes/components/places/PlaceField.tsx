import { useState } from 'react';
import type { Place } from '@kervan/domain/geo';
import type { FoundPlace } from '@kervan/domain/routes/requests';
import {
  FieldButton,
  FieldError,
} from '../../../../shared/components/FieldButton';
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
  return (
    <>
      <FieldButton
        label={label}
        value={value?.label ?? t('routes.search.choose')}
        empty={!value}
        icon={icon}
        onPress={() => setSearching(true)}
      />
      {error ? <FieldError text={error} /> : null}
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
