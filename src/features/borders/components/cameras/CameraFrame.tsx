import type { PropsWithChildren } from 'react';
import { Image, StyleSheet, View, type ImageProps } from 'react-native';
import { corner, useAppTheme } from '../../../../shared/constants/theme';

export function CameraFrame({ children }: PropsWithChildren) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      {children}
    </View>
  );
}

/** A still keeps its address, so only a new `version` makes the phone fetch it again. */
export function Still({
  url,
  version,
  ...image
}: ImageProps & { url: string; version: number | null }) {
  const uri = `${url}${url.includes('?') ? '&' : '?'}v=${version}`;
  return <Image source={{ uri }} style={StyleSheet.absoluteFill} {...image} />;
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 9,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.md,
    overflow: 'hidden',
  },
});
