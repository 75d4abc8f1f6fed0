import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  Marker,
  Polyline,
  PROVIDER_GOOGLE,
  type LatLng,
} from 'react-native-maps';
import type { Point } from '@kervan/domain/geo';
import { SECOND } from '@kervan/domain/time/units';
import {
  anchorOf,
  CENTRE,
  DriverPin,
  MapPin,
} from '../shared/components/MapPin';
import { space, useAppTheme } from '../shared/constants/theme';
import type { MapMarker, MapSegment, RouteMapProps } from '../shared/types/map';
import { boundsOf, FOLLOWING_ZOOM, widthOf } from '../shared/utils/mapView';
import { mapStyle } from './mapStyle';

const MARGIN = {
  top: space.lg,
  right: space.xl,
  bottom: space.lg,
  left: space.xl,
};

function latLng({ lat, lng }: Point): LatLng {
  return { latitude: lat, longitude: lng };
}

const Line = memo(
  ({ segment, layer }: { segment: MapSegment; layer: number }) => (
    <Polyline
      coordinates={segment.points.map(latLng)}
      strokeColor={useAppTheme().tones[segment.tone].ink}
      strokeWidth={widthOf(segment)}
      zIndex={layer}
    />
  ),
);

/** Google redraws a marker's view without end while it is tracked, which drains the battery. */
function useTrackedAtFirst(): boolean {
  const [tracked, setTracked] = useState(true);
  useEffect(() => {
    const drawn = setTimeout(() => setTracked(false), SECOND);
    return () => clearTimeout(drawn);
  }, []);
  return tracked;
}

function Pin({ marker }: { marker: MapMarker }) {
  return (
    <Marker
      coordinate={latLng(marker)}
      title={marker.label}
      anchor={anchorOf(marker)}
      tracksViewChanges={useTrackedAtFirst()}
    >
      <MapPin marker={marker} />
    </Marker>
  );
}

function Driver({ position, heading }: { position: Point; heading: number }) {
  return (
    <Marker
      coordinate={latLng(position)}
      rotation={heading}
      flat
      anchor={CENTRE}
      zIndex={1}
      tracksViewChanges={useTrackedAtFirst()}
    >
      <DriverPin />
    </Marker>
  );
}

/** `height` is the room between the panels, and 0 until the map can be moved. */
function useCamera(
  {
    segments,
    markers,
    driver,
    camera = 'route',
    zoom = FOLLOWING_ZOOM,
  }: RouteMapProps,
  height: number,
) {
  const map = useRef<MapView>(null);
  const { south, west, north, east } = useMemo(
    () => boundsOf({ segments, markers }),
    [segments, markers],
  );

  useEffect(() => {
    if (camera === 'route' && height > MARGIN.top + MARGIN.bottom) {
      map.current?.fitToCoordinates(
        [latLng({ lat: south, lng: west }), latLng({ lat: north, lng: east })],
        { edgePadding: MARGIN, animated: false },
      );
    }
  }, [camera, height, south, west, north, east]);

  useEffect(() => {
    if (camera === 'driver' && driver && height > 0) {
      map.current?.animateCamera(
        { center: latLng(driver), heading: driver.heading, zoom },
        { duration: SECOND / 2 },
      );
    }
  }, [camera, height, driver, zoom]);

  return map;
}

/** The line and the pins need no tiles: where those fail, they stand on a plain ground. */
export function RouteMap(props: RouteMapProps) {
  const { segments, markers, padding, driver, onPan } = props;
  const theme = useAppTheme();
  const [ready, setReady] = useState(false);
  const [height, setHeight] = useState(0);
  const map = useCamera(
    props,
    ready ? height - padding.top - padding.bottom : 0,
  );
  // A pin is drawn once, so one that looks different must be a new one.
  const keyOf = (marker: MapMarker, index: number) =>
    [index, marker.kind, marker.tone, marker.caption, theme.dark].join();

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={mapStyle(theme)}
      mapPadding={ready ? { ...padding, left: 0, right: 0 } : undefined}
      onMapReady={() => setReady(true)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onPanDrag={onPan}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      pitchEnabled={false}
    >
      {ready &&
        segments.map((segment, index) => (
          <Line key={index} segment={segment} layer={index} />
        ))}
      {ready &&
        markers.map((marker, index) => (
          <Pin key={keyOf(marker, index)} marker={marker} />
        ))}
      {ready && driver && (
        <Driver
          key={String(theme.dark)}
          position={driver}
          heading={driver.heading}
        />
      )}
    </MapView>
  );
}
