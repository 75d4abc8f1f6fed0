// A series is one queue: a gate, a direction and a lane.
import { z } from 'zod';
import { directionSchema, gateIdSchema } from '../gates/gate';
import { laneSchema } from '../vehicle';

export const seriesSchema = z.object({
  gateId: gateIdSchema,
  direction: directionSchema,
  lane: laneSchema,
});
export type Series = z.infer<typeof seriesSchema>;

/** One of the queues at a gate that is already known. */
export type Queue = Pick<Series, 'direction' | 'lane'>;

/** Such as "kapikule_toTR_car". */
export function seriesKey({ gateId, direction, lane }: Series): string {
  return `${gateId}_${direction}_${lane}`;
}

/** Only the series of a report, an observation or a timed crossing. */
export function seriesOf({ gateId, direction, lane }: Series): Series {
  return { gateId, direction, lane };
}

export function everySeriesAt(gateId: string): Series[] {
  return directionSchema.options.flatMap(direction =>
    laneSchema.options.map(lane => ({ gateId, direction, lane })),
  );
}
