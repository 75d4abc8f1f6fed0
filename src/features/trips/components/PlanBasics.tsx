import { StyleSheet } from 'react-native';
import { MAX_PEOPLE } from '@kervan/domain/costs/budget';
import type { DateProblems } from '@kervan/domain/trips/checks';
import {
  isComplete,
  withVehicle,
  type Draft,
} from '@kervan/domain/trips/draft';
import { Fold } from '../../../shared/components/Fold';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { space } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { TravelFields } from '../../costs/components/travel/TravelFields';
import { VehicleField } from '../../costs/components/travel/VehicleField';
import { planDates } from '../utils/planWords';
import { Stepper } from './Stepper';

interface Props {
  draft: Draft;
  problems: DateProblems;
  startsOpen: boolean;
  onChange(draft: Draft): void;
}

/** All that a plan asks for: from, to, dates, vehicle and travellers. */
export function PlanBasics({ draft, problems, startsOpen, onChange }: Props) {
  const words = useWords();
  const { t } = words;
  const { budget } = draft;
  return (
    <Fold
      rows
      icon="pencil-outline"
      title={t('trips.basics')}
      detail={isComplete(draft) ? planDates(draft, words) : undefined}
      startsOpen={startsOpen}
    >
      <TravelFields draft={draft} problems={problems} onChange={onChange} />
      <VehicleField
        vehicle={draft.vehicle}
        onChange={vehicle => onChange(withVehicle(draft, vehicle))}
      />
      <Row gap="md" style={styles.people}>
        <Icon name="account-multiple-outline" size={22} />
        <Column fill>
          <Stepper
            label={t('trips.people')}
            value={budget.people}
            least={1}
            most={MAX_PEOPLE}
            onChange={people =>
              onChange({ ...draft, budget: { ...budget, people } })
            }
          />
        </Column>
      </Row>
    </Fold>
  );
}

const styles = StyleSheet.create({
  people: { padding: space.xs, paddingStart: space.md },
});
