import { Button } from '../../../shared/components/Button';
import { RowsCard } from '../../../shared/components/Card';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ListRow } from '../../../shared/components/ListRow';
import { Screen } from '../../../shared/components/Screen';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';
import type { ScreenProps } from '../../../shared/types/navigation';
import { useProfile } from '../../account/hooks/useProfile';
import { Offer } from '../components/Offer';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useWords();
  const premium = useProfile().data?.premium;
  return (
    <Screen kind="modal" title={t('premium.title')}>
      {premium ? (
        <EmptyState
          icon="check-decagram"
          title={t('premium.active')}
          text={t('premium.activeText')}
        >
          <Button label={t('premium.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <>
          <Text variant="headlineMedium" maxFontSizeMultiplier={1.2}>
            {t('premium.pitch')}
          </Text>
          <RowsCard>
            <ListRow
              icon="map-marker-path"
              title={t('premium.plans')}
              detail={t('premium.plansFree')}
            />
            <ListRow
              icon="message-question-outline"
              title={t('premium.questions')}
              detail={t('premium.questionsFree')}
            />
          </RowsCard>
          <Offer />
        </>
      )}
    </Screen>
  );
}
