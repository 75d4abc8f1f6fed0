import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useAppTheme } from '../constants/theme';
import { useWords } from '../hooks/useWords';

export function Loading() {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      size="large"
      color={colors.primary}
      aria-label={t('common.loading')}
      style={styles.loading}
    />
  );
}

const styles = StyleSheet.create({ loading: { padding: space.xl } });
