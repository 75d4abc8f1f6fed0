import { useState } from 'react';
import type { Place } from '@kervan/domain/geo';
import { MAX_STOPS } from '@kervan/domain/routes/requests';
import { FieldError } from '../../../../shared/components/FieldButton';
import { ListRow } from '../../../../shared/components/ListRow';
import { useWords } from '../../../../shared/hooks/useWords';
import { PlaceSearch } from '../../../routes/components/places/PlaceSearch';

interface Props {
  hasRoom: boolean;
  onAdd(place: Place): void;
}

export function AddStop({ hasRoom, onAdd }: Props) {
  const { t } = useWords();
  const [state, setState] = useState<'idle' | 'searching' | 'refused'>('idle');
  const title = t('trips.stop.add');
  return (
    <>
      <ListRow
        icon="plus"
        tone="accent"
        title={title}
        end={false}
        onPress={() => setState(hasRoom ? 'searching' : 'refused')}
      />
      {state === 'refused' && !hasRoom && (
        <FieldError
          text={t('trips.problem.tooManyStops', { most: MAX_STOPS })}
        />
      )}
      {state === 'searching' && (
        <PlaceSearch
          title={title}
          myLocation={false}
          onDismiss={() => setState('idle')}
          onPick={place => {
            setState('idle');
            onAdd(place);
          }}
        />
      )}
    </>
  );
}
