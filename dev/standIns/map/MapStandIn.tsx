import { geoPath, type GeoProjection } from 'd3-geo';
import { useState, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { lngLat, type Point } from '@kervan/domain/geo';
import {
  anchorOf,
  CENTRE,
  DriverPin,
  MapPin,
} from '../../../src/shared/components/MapPin';
import { useAppTheme } from '../../../src/shared/constants/theme';
import type { RouteMapProps } from '../../../src/shared/types/map';
import { widthOf } from '../../../src/shared/utils/mapView';
import { countries } from './countries';
import { projectionFor, type Size } from './projection';

interface PlacedProps {
  at: Point;
  projection: GeoProjection;
  size: Size;
  anchor?: typeof CENTRE;
  turn?: number;
}

function Placed({
  at,
  projection,
  size,
  anchor = CENTRE,
  turn = 0,
  children,
}: PropsWithChildren<PlacedProps>) {
  const [left, top] = projection(lngLat(at)) ?? [-1, -1];
  const inView =
    left >= 0 && left <= size.width && top >= 0 && top <= size.height;
  return inView ? (
    <View
      style={[
        styles.placed,
        {
          left,
          top,
          transform: [
            { translateX: `${-100 * anchor.x}%` },
            { translateY: `${-100 * anchor.y}%` },
            { rotate: `${turn}deg` },
          ],
        },
      ]}
    >
      {children}
    </View>
  ) : null;
}

function Drawing({ size, ...props }: RouteMapProps & { size: Size }) {
  const { map, tones } = useAppTheme();
  const { segments, markers, driver } = props;
  const projection = projectionFor(props, size);
  const path = geoPath(projection).digits(1);
  return (
    <>
      <Svg width={size.width} height={size.height}>
        <Path
          d={path({ type: 'FeatureCollection', features: countries }) ?? ''}
          fill={map.land}
          stroke={map.road}
          strokeLinejoin="round"
        />
        {segments.map((segment, index) => (
          <Path
            key={index}
            d={
              path({
                type: 'LineString',
                coordinates: segment.points.map(lngLat),
              }) ?? ''
            }
            fill="none"
            stroke={tones[segment.tone].ink}
            strokeWidth={widthOf(segment)}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map((marker, index) => (
        <Placed
          key={index}
          at={marker}
          anchor={anchorOf(marker)}
          projection={projection}
          size={size}
        >
          <MapPin marker={marker} />
        </Placed>
      ))}
      {driver && (
        <Placed
          at={driver}
          projection={projection}
          size={size}
          turn={driver.heading - projection.angle()}
        >
          <DriverPin />
        </Placed>
      )}
    </>
  );
}

/** Draws the route over country outlines, in place of Google's map. It cannot be dragged. */
export function MapStandIn(props: RouteMapProps) {
  const { map } = useAppTheme();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.map,
        { backgroundColor: map.water },
      ]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {size.width > 0 && <Drawing {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  placed: { position: 'absolute' },
});
