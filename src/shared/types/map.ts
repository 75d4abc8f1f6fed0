import type { Place, Point } from '@kervan/domain/geo';
import type { Tone } from '../constants/theme';

/** Later segments are drawn over earlier ones. A neutral one is a way not taken, and is thinner. */
export interface MapSegment {
  points: Point[];
  tone: Tone;
}

export interface MapMarker extends Place {
  kind: 'origin' | 'stop' | 'gate' | 'destination';
  tone: Tone;
  /** Written on the pin, such as a gate's wait. The label shows on a tap. */
  caption: string | null;
}

export interface MapDriver extends Point {
  /** Degrees clockwise from north. */
  heading: number;
}

/** The map fills its parent. */
export interface RouteMapProps {
  segments: MapSegment[];
  markers: MapMarker[];
  /** The heights that floating panels cover. */
  padding: { top: number; bottom: number };
  driver?: MapDriver | null;
  /**
   * `route` fits the line whenever it changes, and is the default. `driver`
   * follows the driver, heading up. `free` leaves the map where it is.
   */
  camera?: 'route' | 'driver' | 'free';
  /** Google's zoom level while following the driver. */
  zoom?: number;
  /** The driver has dragged the map. */
  onPan?(): void;
}
