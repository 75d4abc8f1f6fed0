import { StyleSheet } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Draft } from '@kervan/domain/trips/draft';
import type { SavedPlan } from '@kervan/domain/trips/savedPlan';
import { Badge } from '../../../shared/components/Badge';
import { RowsCard } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { Column, Row } from '../../../shared/components/Layout';
import { Text } from '../../../shared/components/Text';
import { space } from '../../../shared/constants/theme';
import type { OwnDocument } from '../../../shared/hooks/useOwnDocuments';
import { useWords } from '../../../shared/hooks/useWords';
import { headlineWords } from '../../costs/utils/totalWords';
import { planDates, planTitle } from '../utils/planWords';
import { PlanDelivery } from './PlanDelivery';

function SavedTotal({ plan }: { plan: SavedPlan }) {
  const words = useWords();
  const { t } = words;
  const { costTotalEur: totalEur, costComplete: complete } = plan;
  if (totalEur === null) {
    return null;
  }
  return (
    <Column gap="none">
      <Text variant="headlineMedium" maxFontSizeMultiplier={1.2}>
        {headlineWords({ totalEur, complete }, words)}
      </Text>
      <Text variant="bodySmall" tone="neutral">
        {plan.back ? t('costs.thereAndBack') : t('costs.oneWay')} ·{' '}
        {t('trips.peopleCount', { count: plan.budget.people })}
      </Text>
    </Column>
  );
}

interface Props {
  plan: Draft;
  /** Undefined for a plan that has never been saved. */
  saved?: OwnDocument<SavedPlan>;
  onPress(): void;
}

export function PlanCard({ plan, saved, onPress }: Props) {
  const words = useWords();
  const change = saved?.change;
  return (
    <RowsCard>
      <TouchableRipple role="button" onPress={() => onPress()}>
        <Row style={styles.padded}>
          <Column fill>
            <Column gap="none">
              <Text variant="titleLarge">{planTitle(plan, words)}</Text>
              <Text tone="neutral">{planDates(plan, words)}</Text>
            </Column>
            {saved && plan === saved.value ? (
              <SavedTotal plan={saved.value} />
            ) : (
              <Row>
                <Badge
                  tone="accent"
                  icon="pencil-outline"
                  label={words.t('trips.unsaved')}
                />
              </Row>
            )}
          </Column>
          <Icon name="chevron-right" />
        </Row>
      </TouchableRipple>
      {change && change.delivery.state !== 'sent' && (
        <Column style={styles.padded}>
          <PlanDelivery change={change} />
        </Column>
      )}
    </RowsCard>
  );
}

const styles = StyleSheet.create({ padded: { padding: space.md } });
