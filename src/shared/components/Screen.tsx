import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';
import { space, useAppTheme } from '../constants/theme';
import { Header, type HeaderProps } from './Header';
import { Column } from './Layout';

interface Props extends HeaderProps {
  /** Pinned to the foot, above the keyboard. */
  footer?: ReactNode;
  /** Runs from edge to edge, above the footer. */
  bar?: ReactNode;
  /** False when the content is a list or a map, which scrolls itself. */
  scroll?: boolean;
}

/** The tab bar already keeps clear of the home bar. */
const TAB_EDGES: Edge[] = ['top', 'left', 'right'];

/** The frame of every screen: header, content and footer, clear of the system's bars. */
export function Screen({
  footer,
  bar,
  scroll = true,
  children,
  ...header
}: PropsWithChildren<Props>) {
  const { colors } = useAppTheme();
  return (
    <SafeAreaView
      edges={header.kind === 'tab' ? TAB_EDGES : undefined}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Header {...header} />
        {scroll ? (
          <ScrollView
            style={styles.fill}
            contentContainerStyle={screenContent}
            keyboardShouldPersistTaps="handled"
          >
            {children}
          </ScrollView>
        ) : (
          <Column gap="none" fill>
            {children}
          </Column>
        )}
        {bar}
        {footer ? (
          <Column
            style={[styles.footer, { borderColor: colors.outlineVariant }]}
          >
            {footer}
          </Column>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { padding: space.md, paddingTop: space.xs, gap: space.md },
  footer: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

/** The margins of a screen's content, for a list that scrolls itself. */
export const screenContent = styles.content;
