import { StyleSheet, View } from 'react-native';
import type { Country } from '@kervan/domain/countries';
import { space, useAppTheme } from '../constants/theme';
import { Text } from './Text';

/** A country's code, drawn like the oval sticker on the back of a car. */
export function CountryOval({ country }: { country: Country }) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={[styles.oval, { borderColor: colors.onSurface }]}>
      <Text variant="labelMedium" maxFontSizeMultiplier={1.3}>
        {country}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  oval: {
    minWidth: 38,
    alignItems: 'center',
    borderWidth: 1.5,
    borderRadius: '50%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
  },
});
