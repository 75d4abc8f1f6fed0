import type { MapStyleElement } from 'react-native-maps';
import type { AppTheme } from '../shared/constants/theme';

function paint(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

function hide(featureType: string): MapStyleElement {
  return { featureType, stylers: [{ visibility: 'off' }] };
}

/** Google's map in the theme's colours, quiet enough for the line to stand out. */
export function mapStyle({ colors, map }: AppTheme): MapStyleElement[] {
  return [
    paint('all', 'geometry', map.land),
    paint('all', 'labels.text.fill', colors.onSurfaceVariant),
    paint('all', 'labels.text.stroke', map.land),
    paint('administrative.country', 'geometry.stroke', colors.outline),
    paint('road', 'geometry', map.road),
    paint('water', 'geometry', map.water),
    hide('poi'),
    hide('transit'),
  ];
}
