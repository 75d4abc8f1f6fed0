import { geoMercator, type GeoProjection } from 'd3-geo';
import { lngLat } from '@kervan/domain/geo';
import { space } from '../../../src/shared/constants/theme';
import type { RouteMapProps } from '../../../src/shared/types/map';
import { boundsOf, FOLLOWING_ZOOM } from '../../../src/shared/utils/mapView';

export interface Size {
  width: number;
  height: number;
}

const TILE_SIZE = 256;

/** The view that a phone's camera would take. */
export function projectionFor(
  props: RouteMapProps,
  { width, height }: Size,
): GeoProjection {
  const { padding, driver, camera = 'route', zoom = FOLLOWING_ZOOM } = props;
  const top = padding.top + space.lg;
  const bottom = Math.max(top + 1, height - padding.bottom - space.lg);
  const projection = geoMercator().clipExtent([
    [-space.sm, -space.sm],
    [width + space.sm, height + space.sm],
  ]);

  if (driver && camera !== 'route') {
    return projection
      .center(lngLat(driver))
      .scale((TILE_SIZE * 2 ** zoom) / (2 * Math.PI))
      .angle(driver.heading)
      .translate([width / 2, (top + bottom) / 2]);
  }
  const { south, west, north, east } = boundsOf(props);
  return projection.fitExtent(
    [
      [space.xl, top],
      [width - space.xl, bottom],
    ],
    {
      type: 'MultiPoint',
      coordinates: [
        [west, south],
        [east, north],
      ],
    },
  );
}
