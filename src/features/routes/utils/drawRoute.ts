// A route as the map draws it. The queues at the gates are the only traffic that
// Kervan knows, so only a live wait colours the line.
import type { Gate } from '@kervan/domain/gates/gate';
import type { Place } from '@kervan/domain/geo';
import { decodeLine, endOfLine } from '@kervan/domain/routes/line';
import type { RouteOutline } from '@kervan/domain/routes/route';
import { placeOf } from '@kervan/domain/routes/stops';
import type { Format } from '../../../shared/utils/format';
import type { MapMarker, RouteMapProps } from '../../../shared/types/map';
import { toneOfWait } from '../../borders/utils/waitWords';
import type { GateConditions } from '../hooks/useGateConditions';

/** Enough of the line to be seen beside the gate's pin when the whole route is in view. */
const APPROACH_SHARE = 0.12;

export type RouteDrawing = Pick<RouteMapProps, 'segments' | 'markers'>;

interface Queue {
  gate: Gate;
  pointIndex: number;
  liveMinutes: number | null;
}

function queuesOn(
  route: RouteOutline,
  { gates, waitAt, now }: GateConditions,
): Queue[] {
  return route.gates.flatMap(({ gateId, direction, pointIndex }) => {
    const gate = gates.find(({ id }) => id === gateId);
    if (!gate) {
      return [];
    }
    const { kind, minutes } = waitAt(gate, direction, now);
    return { gate, pointIndex, liveMinutes: kind === 'live' ? minutes : null };
  });
}

export function placeMarker(kind: MapMarker['kind'], place: Place): MapMarker {
  return { ...placeOf(place), kind, tone: 'accent', caption: null };
}

function gateMarker({ gate, liveMinutes }: Queue, format: Format): MapMarker {
  const marker = placeMarker('gate', { ...gate, label: gate.name });
  return liveMinutes === null
    ? { ...marker, tone: 'neutral' }
    : {
        ...marker,
        tone: toneOfWait(liveMinutes),
        caption: format.duration(liveMinutes),
      };
}

/** The whole line comes first, and then the last `approachKm` before each gate in its queue's colour. */
export function drawRoute(
  route: RouteOutline,
  conditions: GateConditions | null,
  format: Format,
  approachKm = route.distanceKm * APPROACH_SHARE,
): RouteDrawing {
  const line = decodeLine(route.polyline);
  const queues = conditions ? queuesOn(route, conditions) : [];
  const approaches = queues.flatMap(({ pointIndex, liveMinutes }) =>
    liveMinutes === null
      ? []
      : {
          points: endOfLine(line.slice(0, pointIndex + 1), approachKm),
          tone: toneOfWait(liveMinutes),
        },
  );
  return {
    segments: [{ points: line, tone: 'accent' }, ...approaches],
    markers: [
      placeMarker('origin', route.origin),
      ...route.stops.map(stop => placeMarker('stop', stop)),
      placeMarker('destination', route.destination),
      ...queues.map(queue => gateMarker(queue, format)),
    ],
  };
}
