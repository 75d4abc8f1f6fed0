import { Screen } from '../../../shared/components/Screen';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { useWords } from '../../../shared/hooks/useWords';

const TOPICS = [
  'account',
  'public',
  'location',
  'assistant',
  'others',
  'deletion',
] as const;

export function PrivacyScreen() {
  const { t } = useWords();
  return (
    <Screen title={t('account.privacy.title')}>
      {TOPICS.map(topic => (
        <Section key={topic} title={t(`account.privacy.${topic}.title`)}>
          <Text tone="neutral">{t(`account.privacy.${topic}.text`)}</Text>
        </Section>
      ))}
    </Screen>
  );
}
