import type { Way } from '@kervan/domain/costs/trip';
import type { DateProblem } from '@kervan/domain/trips/checks';
import { clockOf, usualReturnAt, type Draft } from '@kervan/domain/trips/draft';
import { newWay } from '@kervan/domain/trips/plan';
import { DateTimeField } from '../../../../shared/components/DateTimeField';
import { IconButton } from '../../../../shared/components/IconButton';
import { useWords } from '../../../../shared/hooks/useWords';

const ICONS = {
  out: 'calendar-arrow-right',
  back: 'calendar-arrow-left',
} as const;

interface Props {
  draft: Draft;
  way: Way;
  problem: DateProblem | null;
  onChange(draft: Draft): void;
}

/** The day and time at which one way begins. */
export function DepartureField({ draft, way, problem, onChange }: Props) {
  const { t } = useWords();
  const wayPlan = draft[way] ?? newWay(usualReturnAt(draft));
  return (
    <DateTimeField
      label={t(`trips.leave.${way}`)}
      icon={ICONS[way]}
      at={wayPlan.departureAt}
      country={clockOf(draft, way)}
      earliest={way === 'out' ? Date.now() : draft.out.departureAt}
      onChange={departureAt =>
        onChange({ ...draft, [way]: { ...wayPlan, departureAt } })
      }
      invitation={draft[way] ? undefined : t('trips.addReturn')}
      error={problem ? t(`trips.problem.${problem}`) : undefined}
      action={
        way === 'back' &&
        draft.back && (
          <IconButton
            icon="close-circle-outline"
            label={t('trips.removeReturn')}
            onPress={() => onChange({ ...draft, back: null })}
          />
        )
      }
    />
  );
}
