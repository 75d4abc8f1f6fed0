import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { corner, space, useAppTheme } from '../constants/theme';
import { useWords } from '../hooks/useWords';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  onDismiss(): void;
  /** The button that goes ahead. Without one, the dialog only closes. */
  action?: ReactNode;
}

/** Open for as long as it is rendered. Its content cannot use navigation hooks. */
export function Dialog({
  title,
  onDismiss,
  action,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <Portal>
      <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
        <View style={styles.room}>
          <Modal
            visible
            onDismiss={onDismiss}
            overlayAccessibilityLabel={t('common.closeDialog')}
            contentContainerStyle={[
              styles.dialog,
              { backgroundColor: colors.surface },
            ]}
          >
            <ScrollView
              contentContainerStyle={styles.content}
              keyboardShouldPersistTaps="handled"
            >
              <Text variant="headlineSmall" role="heading">
                {title}
              </Text>
              {children}
              <Row wrap style={styles.actions}>
                <Button
                  kind="quiet"
                  label={action ? t('common.cancel') : t('common.close')}
                  onPress={onDismiss}
                />
                {action}
              </Row>
            </ScrollView>
          </Modal>
        </View>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1 },
  dialog: { flexShrink: 1, margin: space.md, borderRadius: corner.xl },
  content: { padding: space.lg, gap: space.md },
  actions: { justifyContent: 'flex-end' },
});
