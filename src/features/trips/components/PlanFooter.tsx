import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { DateProblem } from '@kervan/domain/trips/checks';
import type { CompleteDraft } from '@kervan/domain/trips/draft';
import { toSavedPlan } from '@kervan/domain/trips/savedPlan';
import { Badge } from '../../../shared/components/Badge';
import { Button } from '../../../shared/components/Button';
import { FailureNotice } from '../../../shared/components/FailureNotice';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { TOUCH_TARGET } from '../../../shared/constants/theme';
import { useWords } from '../../../shared/hooks/useWords';
import { showToast } from '../../../store/toast';
import { CostHeadline } from '../../costs/components/CostHeadline';
import type { PlanEditor } from '../hooks/usePlanEditor';
import type { WorkedOut } from '../../costs/hooks/useWorkedOut';
import { PlanDelivery } from './PlanDelivery';

function SavedBadge({ pending }: { pending: boolean }) {
  const { t } = useWords();
  return pending ? (
    <Badge tone="warn" icon="clock-outline" label={t('common.pending')} />
  ) : (
    <Badge tone="good" icon="check" label={t('trips.saved')} />
  );
}

interface Props {
  plan: CompleteDraft;
  editor: PlanEditor;
  workedOut: WorkedOut;
  problem: DateProblem | null;
}

/** The total, which stays in view, and where saving stands. */
export function PlanFooter({
  plan,
  editor,
  workedOut: { cost, roads },
  problem,
}: Props) {
  const { t } = useWords();
  const navigation = useNavigation();
  const { saved, change, edited, save } = editor;
  const delivery = change?.delivery.state;
  const totalIsNew = saved?.costTotalEur === null && cost !== null;

  function trySaving() {
    if (problem) {
      showToast(t('trips.notSaved', { reason: t(`trips.problem.${problem}`) }));
    } else if (editor.maySave) {
      save.mutate(toSavedPlan(plan, cost, Date.now()));
    } else {
      navigation.navigate('Paywall');
    }
  }

  return (
    <>
      <FailureNotice error={save.error} />
      {change && delivery === 'failed' && <PlanDelivery change={change} />}
      <Row style={styles.row}>
        <Column fill>
          {cost ? (
            <CostHeadline cost={cost} />
          ) : (
            <Text tone="neutral">
              {roads.loading ? t('trips.workingOut') : t('trips.noTotal')}
            </Text>
          )}
        </Column>
        {edited || totalIsNew ? (
          <Button
            icon="check"
            label={t('common.save')}
            busy={save.isPending}
            onPress={trySaving}
          />
        ) : (
          delivery !== 'failed' && (
            <SavedBadge pending={delivery === 'pending'} />
          )
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET } });
