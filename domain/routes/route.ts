// One way from an origin to a destination. The outline is enough to draw it,
// price it and put it on a timeline; the full route adds what navigation needs.
import { z } from 'zod';
import { countrySchema } from '../countries';
import { directionSchema, gateIdSchema } from '../gates/gate';
import { placeSchema } from '../geo';
import { vehicleClassSchema } from '../vehicle';
import { tollSectionIdSchema } from './tollSections';

const amount = z.number().nonnegative();
const pointIndex = z.int().nonnegative();

/** How far along something lies. Minutes are driving only, with no waits. */
export const markSchema = z.object({ atKm: amount, atMin: amount });
export type Mark = z.infer<typeof markSchema>;

export const precisionSchema = z.enum(['approximate', 'street']);
export type Precision = z.infer<typeof precisionSchema>;

/** One unbroken stay in a country. */
export const stretchSchema = z.object({
  country: countrySchema,
  km: amount,
  minutes: amount,
  motorwayKm: amount,
  /** On toll roads that belong to no toll section, as in France and Italy. */
  tolledKm: amount,
});
export type Stretch = z.infer<typeof stretchSchema>;

export const crossingSchema = z.object({
  gateId: gateIdSchema,
  direction: directionSchema,
});
export type Crossing = z.infer<typeof crossingSchema>;

/** Marked where the route enters the section. */
export const tollUseSchema = markSchema.extend({
  sectionId: tollSectionIdSchema,
  /** Always 1 for a plaza, a tunnel or a bridge. */
  share: z.number().positive().max(1),
  /** Inside Türkiye, `toTR` leads away from Europe. */
  direction: directionSchema,
});
export type TollUse = z.infer<typeof tollUseSchema>;

export const townSchema = placeSchema.extend({ country: countrySchema });
export type Town = z.infer<typeof townSchema>;

export const placeOnRouteSchema = townSchema.extend(markSchema.shape);
export type PlaceOnRoute = z.infer<typeof placeOnRouteSchema>;

const gateOnRouteSchema = crossingSchema.extend({
  ...markSchema.shape,
  pointIndex,
});
export type GateOnRoute = z.infer<typeof gateOnRouteSchema>;

/** Every list is in driving order. */
export const routeOutlineSchema = z.object({
  origin: placeSchema,
  destination: placeSchema,
  stops: z.array(placeOnRouteSchema),
  vehicleClass: vehicleClassSchema,
  precision: precisionSchema,
  /** Read it with `decodeLine`. A `pointIndex` counts its points. */
  polyline: z.string(),
  distanceKm: amount,
  durationMin: amount,
  /** The part of the distance that lies between the network and a place off it. */
  estimatedKm: amount,
  stretches: z.array(stretchSchema).min(1),
  gates: z.array(gateOnRouteSchema),
  tolls: z.array(tollUseSchema),
  towns: z.array(placeOnRouteSchema),
});
export type RouteOutline = z.infer<typeof routeOutlineSchema>;

export const modifierSchema = z.enum([
  'straight',
  'slightLeft',
  'left',
  'sharpLeft',
  'slightRight',
  'right',
  'sharpRight',
  'uturn',
]);
export type Modifier = z.infer<typeof modifierSchema>;

/** What to do at a point, and the road from there to the next step. */
export const stepSchema = markSchema.extend({
  pointIndex,
  kind: z.enum([
    'depart',
    'follow',
    'border',
    'stop',
    'arrive',
    // The rest occur only on street-level routes.
    'turn',
    'fork',
    'merge',
    'onRamp',
    'offRamp',
    'roundabout',
    'ferry',
  ]),
  /** Always null on an approximate route. */
  modifier: modifierSchema.nullable(),
  /** Which exit to take from a roundabout. */
  exit: z.int().positive().nullable(),
  road: z.string().nullable(),
  /** The next town, or what the signpost says. */
  towards: z.string().nullable(),
  /** The border crossed at a `border` step; at any other, the next one ahead. */
  border: z
    .object({
      into: countrySchema,
      gateId: gateIdSchema.nullable(),
      atKm: amount,
    })
    .nullable(),
});
export type Step = z.infer<typeof stepSchema>;

/** Holds until the next one. Null where no posted limit is known. */
const postedLimitSchema = z.object({
  pointIndex,
  kmh: z.number().positive().nullable(),
});
export type PostedLimit = z.infer<typeof postedLimitSchema>;

export const routeSchema = routeOutlineSchema.extend({
  steps: z.array(stepSchema).min(2),
  speedLimits: z.array(postedLimitSchema),
});
export type Route = z.infer<typeof routeSchema>;
