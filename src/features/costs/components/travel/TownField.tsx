import type { Way } from '@kervan/domain/costs/trip';
import { startingFrom, type Draft } from '@kervan/domain/trips/draft';
import { useWords } from '../../../../shared/hooks/useWords';
import { PlaceField } from '../../../routes/components/places/PlaceField';

const ENDS = {
  out: { town: 'origin', label: 'routes.from', icon: 'home-outline' },
  back: { town: 'destination', label: 'routes.to', icon: 'flag-checkered' },
} as const;

interface Props {
  draft: Draft;
  way: Way;
  onChange(draft: Draft): void;
}

/** The town where one way begins. */
export function TownField({ draft, way, onChange }: Props) {
  const { t } = useWords();
  const { town, label, icon } = ENDS[way];
  return (
    <PlaceField
      icon={icon}
      label={t(label)}
      value={draft[town]}
      myLocation={false}
      onChange={(_place, found) =>
        found && onChange(startingFrom(draft, way, found))
      }
    />
  );
}
