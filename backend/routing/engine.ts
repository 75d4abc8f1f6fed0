// The only code that speaks to Valhalla.
import { pairs } from 'd3-array';
import { z } from 'zod';
import type { Point } from '@kervan/domain/geo';
import type { Segment } from '@kervan/domain/geometry';
import { decodeLine } from '@kervan/domain/routes/line';
import type { Precision } from '@kervan/domain/routes/route';
import type { Lane } from '@kervan/domain/vehicle';
import defaults from './valhalla.json';

const SHAPE_DECIMALS = 6;
const COSTINGS: Record<Lane, string> = {
  car: 'auto',
  bus: 'bus',
  truck: 'truck',
};
/** Nobody drives much further, or pays a toll, to gain a minute. */
const THRIFTY = { use_distance: 0.2, use_tolls: 0.495 };
const SHAPE_ATTRIBUTES = [
  'shape_attributes.time',
  'shape_attributes.speed_limit',
];

/** Unconnected regions, no road near a point, and no path. */
const noRouteSchema = z.object({ code: z.literal([170, 171, 442]) });

const manoeuvreSchema = z.object({
  maneuver: z.object({
    type: z.string(),
    modifier: z.string().optional(),
    exit: z.int().optional(),
  }),
  mode: z.string(),
  name: z.string(),
  ref: z.string().optional(),
  destinations: z.string().optional(),
  /** The first is where the manoeuvre is made. Classes hold until the next one. */
  intersections: z.array(
    z.object({
      geometry_index: z.int(),
      classes: z.array(z.string()).default([]),
    }),
  ),
});
export type Manoeuvre = z.infer<typeof manoeuvreSchema>;

const legSchema = z.object({
  steps: z.array(manoeuvreSchema).default([]),
  annotation: z.object({
    duration: z.array(z.number()),
    maxspeed: z.array(z.object({ speed: z.number().optional() })),
  }),
});

const replySchema = z.object({
  routes: z.tuple([
    z.object({ geometry: z.string(), legs: z.tuple([legSchema]) }),
  ]),
});

const locatedSchema = z.tuple([
  z.object({ edges: z.array(z.unknown()).nullish() }),
]);

/** The heading picks the carriageway, in degrees from north. */
export type Waypoint = Point & { heading?: number };

/** A polygon's corners as longitude and latitude. */
export type Ring = number[][];

export interface PathQuery {
  from: Waypoint;
  to: Waypoint;
  lane: Lane;
  /** No road that touches one is used. */
  barriers: Ring[];
}

/** One straight piece of a path. */
export interface PathPiece extends Segment {
  minutes: number;
  road: string | null;
  motorway: boolean;
  toll: boolean;
  limitKmh: number | null;
  /** What the driver does at its start. */
  manoeuvre: Manoeuvre | null;
}

export interface Engine {
  hasRoadNear(point: Point): Promise<boolean>;
  /** Null when no road joins the two points. */
  findPath(query: PathQuery): Promise<PathPiece[] | null>;
}

export function engineConfig(tileDir: string, precision: Precision) {
  const { mjolnir, loki } = defaults;
  if (precision === 'street') {
    return { ...defaults, mjolnir: { ...mjolnir, tile_dir: tileDir } };
  }
  // Valhalla skips lesser roads far from either end, and distrusts a road with
  // few junctions behind it. On a sparse network both lose the only right road.
  return {
    ...defaults,
    mjolnir: {
      ...mjolnir,
      tile_dir: tileDir,
      hierarchy: false,
      shortcuts: false,
    },
    loki: {
      ...loki,
      service_defaults: { ...loki.service_defaults, minimum_reachability: 0 },
    },
  };
}

function piecesOf({
  routes: [route],
}: z.infer<typeof replySchema>): PathPiece[] {
  const [{ steps, annotation }] = route.legs;
  const junctions = new Map(
    steps.flatMap(step =>
      step.intersections.map(({ geometry_index, classes }, position) => [
        geometry_index,
        {
          classes,
          road: step.ref || step.name || null,
          manoeuvre: position === 0 ? step : null,
        },
      ]),
    ),
  );
  let passed = junctions.get(0);
  return pairs(decodeLine(route.geometry, SHAPE_DECIMALS)).map(
    ([from, to], index) => {
      passed = junctions.get(index) ?? passed;
      return {
        from,
        to,
        minutes: (annotation.duration[index] ?? 0) / 60,
        road: passed?.road ?? null,
        motorway: passed?.classes.includes('motorway') ?? false,
        toll: passed?.classes.includes('toll') ?? false,
        limitKmh: annotation.maxspeed[index]?.speed ?? null,
        manoeuvre: junctions.get(index)?.manoeuvre ?? null,
      };
    },
  );
}

export async function openEngine(
  tileDir: string,
  precision: Precision,
): Promise<Engine> {
  const { Actor } = await import('@valhallajs/valhallajs');
  const actor = new Actor(engineConfig(tileDir, precision));

  return {
    async hasRoadNear({ lat, lng }) {
      const reply = await actor.locate({
        locations: [{ lat, lon: lng }],
        costing: 'auto',
      });
      const [{ edges }] = locatedSchema.parse(reply);
      return Boolean(edges?.length);
    },

    async findPath({ from, to, lane, barriers }) {
      try {
        const reply = await actor.route({
          locations: [from, to].map(({ lat, lng, heading }) => ({
            lat,
            lon: lng,
            heading,
          })),
          costing: COSTINGS[lane],
          costing_options: { [COSTINGS[lane]]: THRIFTY },
          exclude_polygons: barriers,
          format: 'osrm',
          directions_type: precision === 'street' ? 'maneuvers' : 'none',
          filters: { action: 'include', attributes: SHAPE_ATTRIBUTES },
        });
        return piecesOf(replySchema.parse(reply));
      } catch (error) {
        if (noRouteSchema.safeParse(error).success) {
          return null;
        }
        throw error;
      }
    },
  };
}
