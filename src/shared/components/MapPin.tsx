import { StyleSheet } from 'react-native';
import { corner, space, useAppTheme } from '../constants/theme';
import type { IconName } from '../types/icon';
import type { MapMarker } from '../types/map';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export const CENTRE = { x: 0.5, y: 0.5 };

const ICONS: Record<MapMarker['kind'], IconName> = {
  origin: 'circle-medium',
  stop: 'map-marker',
  gate: 'boom-gate',
  destination: 'flag-checkered',
};

/** The spot of the pin that stands on the marker's point. A caption points at it with a corner, clear of the line. */
export function anchorOf({ caption }: MapMarker): { x: number; y: number } {
  return caption === null ? CENTRE : { x: 0, y: 1 };
}

export function MapPin({ marker }: { marker: MapMarker }) {
  const { colors, tones } = useAppTheme();
  const { kind, tone, caption } = marker;
  return (
    <Row
      style={[
        styles.pin,
        caption !== null && styles.pointed,
        { backgroundColor: colors.surface, borderColor: tones[tone].ink },
      ]}
    >
      {caption === null ? (
        <Icon name={ICONS[kind]} size={14} tone={tone} />
      ) : (
        <Text
          variant="labelMedium"
          tone={tone}
          allowFontScaling={false}
          style={styles.caption}
        >
          {caption}
        </Text>
      )}
    </Row>
  );
}

/** Points up. The map turns it to the driver's heading. */
export function DriverPin() {
  const { colors } = useAppTheme();
  return (
    <Row
      style={[
        styles.pin,
        styles.driver,
        { backgroundColor: colors.surface, borderColor: colors.primary },
      ]}
    >
      <Icon name="navigation" size={26} tone="accent" />
    </Row>
  );
}

const styles = StyleSheet.create({
  pin: { borderRadius: corner.md, borderWidth: 1.5, padding: 2 },
  pointed: { borderBottomLeftRadius: 0 },
  caption: { paddingHorizontal: 2 },
  driver: { borderRadius: corner.xl, padding: space.xs },
});
