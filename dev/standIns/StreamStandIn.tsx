import { StyleSheet } from 'react-native';
import { Icon } from '../../src/shared/components/Icon';
import { Column } from '../../src/shared/components/Layout';
import { Text } from '../../src/shared/components/Text';
import type { CameraStreamProps } from '../../src/shared/types/services';

/** Names the stream that a phone's web view would play. */
export function StreamStandIn({ url }: CameraStreamProps) {
  return (
    <Column fill style={styles.player}>
      <Icon name="video" size={48} tone="accent" />
      <Text variant="bodySmall" centred>
        Playing {url}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  player: { alignItems: 'center', justifyContent: 'center' },
});
