// A driver's report of a wait: as typed, as sent and as published.
import { z } from 'zod';
import { kmBetween, pointSchema, type Point } from '../geo';
import { parseDecimal } from '../input/decimal';
import { textUpTo } from '../input/text';
import { DAY, MINUTE } from '../time/units';
import { seriesSchema } from './series';

export const MAX_REPORT_MINUTES = 720;
export const MAX_LANES_OPEN = 40;
export const MAX_NOTE_LENGTH = 280;
export const NEAR_GATE_KM = 15;
export const REPORT_COOLDOWN = 20 * MINUTE;
export const REPORT_LISTED_FOR = DAY;

const minutesSchema = z.int().min(0).max(MAX_REPORT_MINUTES);
const lanesOpenSchema = z.int().min(0).max(MAX_LANES_OPEN).nullable();

const contentSchema = seriesSchema.extend({
  minutes: minutesSchema,
  /** The driver is still in the queue, so the minutes are a lower bound. */
  stillWaiting: z.boolean(),
  lanesOpen: lanesOpenSchema,
  note: textUpTo(MAX_NOTE_LENGTH),
});

/** An empty field is null; text that is no number is NaN, which is refused. */
const typedNumberSchema = z
  .string()
  .transform(text => (text.trim() ? (parseDecimal(text) ?? NaN) : null));

export const reportFormSchema = contentSchema.omit({ gateId: true }).extend({
  minutes: typedNumberSchema.pipe(minutesSchema),
  lanesOpen: typedNumberSchema.pipe(lanesOpenSchema),
});

export const reportPayloadSchema = contentSchema.extend({
  position: pointSchema.nullable(),
});
export type ReportPayload = z.infer<typeof reportPayloadSchema>;

/** What everyone may read: it names neither its author nor a position. */
export const reportSchema = contentSchema.extend({
  id: z.string(),
  remote: z.boolean(),
  status: z.enum(['visible', 'hidden']),
  /** When the driver made it, which can be long before it was delivered. */
  createdAt: z.number(),
});
export type Report = z.infer<typeof reportSchema>;

export function isRemote(position: Point | null, gate: Point): boolean {
  return position === null || kmBetween(position, gate) > NEAR_GATE_KM;
}
