import { useNavigation } from '@react-navigation/native';
import { QUESTIONS_A_DAY } from '@kervan/domain/assistant/quota';
import { Button } from '../../../shared/components/Button';
import { Text } from '../../../shared/components/Text';
import { useNow } from '../../../shared/hooks/useNow';
import { useWords } from '../../../shared/hooks/useWords';
import { useDriverId } from '../../../store/session';

export function QuotaSpent({ until }: { until: number }) {
  const { t, format } = useWords();
  const navigation = useNavigation();
  const isGuest = useDriverId() === null;
  const now = useNow();
  return (
    <>
      <Text centred aria-live="polite">
        {format.refusal({ reason: 'questionLimit', until }, now)}
      </Text>
      {isGuest ? (
        <Button
          label={t('assistant.quota.signIn', { limit: QUESTIONS_A_DAY.driver })}
          onPress={() => navigation.navigate('SignIn')}
        />
      ) : (
        <Button
          label={t('assistant.quota.goPremium')}
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
    </>
  );
}
