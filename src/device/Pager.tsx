import { Children, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';
import type { PagerProps } from '../shared/types/services';

export function Pager({ page, onPageChange, children }: PagerProps) {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  useEffect(() => pager.current?.setPage(page), [page]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
      style={styles.pager}
    >
      {Children.map(children, child => (
        <View>{child}</View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
