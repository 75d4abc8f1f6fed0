import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../constants/theme';
import { useWords } from '../hooks/useWords';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** A page has a back arrow, a modal has a cross, and a tab has the app's own buttons. */
  kind?: 'page' | 'modal' | 'tab';
  actions?: ReactNode;
}

export function Header({
  title,
  subtitle,
  kind = 'page',
  actions,
}: HeaderProps) {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Row gap="none" style={styles.header}>
      {kind === 'page' && (
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={navigation.goBack}
        />
      )}
      {kind === 'modal' && (
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={navigation.goBack}
        />
      )}
      <Column
        gap="none"
        fill
        style={kind === 'tab' ? styles.tabTitle : styles.title}
      >
        <Text
          variant={kind === 'tab' ? 'headlineMedium' : 'titleLarge'}
          role="heading"
          maxFontSizeMultiplier={1.3}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="bodySmall" tone="neutral" maxFontSizeMultiplier={1.3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions}
      {kind === 'tab' && (
        <IconButton
          icon="chat-question-outline"
          label={t('assistant.title')}
          onPress={() => navigation.navigate('Assistant')}
        />
      )}
      {kind === 'tab' && (
        <IconButton
          icon="account-circle-outline"
          label={t('account.profile')}
          onPress={() => navigation.navigate('Profile')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 56, padding: space.xs },
  title: { paddingHorizontal: space.xs },
  tabTitle: { paddingStart: space.md - space.xs },
});
