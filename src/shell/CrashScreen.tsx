import type { FallbackProps } from 'react-error-boundary';
import { StyleSheet, View } from 'react-native';
import { Button } from '../shared/components/Button';
import { EmptyState } from '../shared/components/EmptyState';
import { useAppTheme } from '../shared/constants/theme';
import { useWords } from '../shared/hooks/useWords';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="car-wrench"
        title={t('common.crashTitle')}
        text={t('common.crashText')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
