import { useWords } from '../hooks/useWords';
import { Text } from './Text';

export function Disclaimer() {
  const { t } = useWords();
  return (
    <Text variant="bodySmall" tone="neutral" centred>
      {t('common.disclaimer')}
    </Text>
  );
}
