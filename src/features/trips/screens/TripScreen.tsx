import { useNavigation } from '@react-navigation/native';
import { sort } from 'd3-array';
import { nanoid } from 'nanoid/non-secure';
import { Button } from '../../../shared/components/Button';
import { RowsCard } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { FeedStatus } from '../../../shared/components/FeedStatus';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { useWords } from '../../../shared/hooks/useWords';
import { usePlanDrafts } from '../../../store/planDrafts';
import { useDriverId } from '../../../store/session';
import { useSignInFirst } from '../../account/hooks/useSignInFirst';
import { PlanCard } from '../components/PlanCard';
import { usePlans } from '../hooks/usePlans';

export function TripScreen() {
  const { t } = useWords();
  const navigation = useNavigation();
  const signInFirst = useSignInFirst();
  const guest = useDriverId() === null;
  const { plans, feed, known, mayAdd } = usePlans();
  const drafts = usePlanDrafts();
  const neverSaved = Object.entries(drafts).filter(
    ([planId]) => !plans.some(({ id }) => id === planId),
  );
  const open = (planId: string) => navigation.navigate('Plan', { planId });
  const startPlan = () =>
    mayAdd ? open(nanoid()) : navigation.navigate('Paywall');

  return (
    <Screen
      kind="tab"
      title={t('trips.title')}
      footer={
        <Button
          icon="plus"
          label={t('trips.newPlan')}
          onPress={() => signInFirst(startPlan)}
        />
      }
    >
      {!guest && <FeedStatus feed={feed} />}
      {neverSaved.map(([id, draft]) => (
        <PlanCard key={id} plan={draft} onPress={() => open(id)} />
      ))}
      {sort(plans, ({ value }) => -value.updatedAt).map(saved => (
        <PlanCard
          key={saved.id}
          plan={drafts[saved.id] ?? saved.value}
          saved={saved}
          onPress={() => open(saved.id)}
        />
      ))}
      {known && plans.length + neverSaved.length === 0 && (
        <EmptyState
          icon="map-marker-path"
          title={t('trips.empty.title')}
          text={guest ? t('trips.empty.guest') : t('trips.empty.driver')}
        />
      )}
      <RowsCard>
        <ListRow
          icon="calculator-variant-outline"
          title={t('costs.title')}
          detail={t('trips.costsDetail')}
          onPress={() => navigation.navigate('Costs')}
        />
      </RowsCard>
    </Screen>
  );
}
