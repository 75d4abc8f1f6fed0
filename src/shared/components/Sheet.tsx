import type { PropsWithChildren, ReactNode, RefObject } from 'react';
import { StyleSheet } from 'react-native';
import ActionSheet, {
  ScrollView,
  type ActionSheetRef,
} from 'react-native-actions-sheet';
import { corner, space, useAppTheme } from '../constants/theme';
import { useWords } from '../hooks/useWords';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  ref: RefObject<ActionSheetRef | null>;
  title: string;
  /** Stays within reach of the thumb while the rest scrolls. */
  footer: ReactNode;
}

export function Sheet({
  ref,
  title,
  footer,
  children,
}: PropsWithChildren<Props>) {
  const { t } = useWords();
  const { colors } = useAppTheme();
  return (
    <ActionSheet
      ref={ref}
      defaultOverlayOpacity={0.6}
      containerStyle={{ ...styles.sheet, backgroundColor: colors.background }}
    >
      <Row style={styles.header}>
        <Text variant="titleLarge" role="heading" fill>
          {title}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          onPress={() => ref.current?.hide()}
        />
      </Row>
      <ScrollView
        contentContainerStyle={styles.content}
        keyboardShouldPersistTaps="handled"
      >
        {children}
      </ScrollView>
      <Column style={styles.footer}>{footer}</Column>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  sheet: {
    borderTopLeftRadius: corner.xl,
    borderTopRightRadius: corner.xl,
    maxWidth: 520,
  },
  header: {
    paddingStart: space.md,
    paddingEnd: space.xs,
    paddingTop: space.xs,
  },
  content: { paddingHorizontal: space.md, gap: space.sm },
  footer: { paddingHorizontal: space.md, paddingVertical: space.sm + space.xs },
});
