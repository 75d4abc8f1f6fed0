import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagerProps } from '../../src/shared/types/services';

/** Keeps every page mounted, as the phone's pager does, but cannot be swiped. */
export function PagerStandIn({ page, children }: PagerProps) {
  return Children.map(children, (child, index) => (
    <View style={index === page ? styles.shown : styles.hidden}>{child}</View>
  ));
}

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: 'none' },
});
