// A tip in "Learned on the road": as sent, as published and as listed.
import { groups } from 'd3-array';
import { z } from 'zod';
import { countrySchema, type Country } from '../countries';
import { postStatusSchema, postTextSchema } from './post';

export const tipCategorySchema = z.enum([
  'border',
  'fuel',
  'rule',
  'stay',
  'other',
]);
export type TipCategory = z.infer<typeof tipCategorySchema>;

export const tipPayloadSchema = z.object({
  country: countrySchema,
  category: tipCategorySchema,
  text: postTextSchema.min(1),
});
export type TipPayload = z.infer<typeof tipPayloadSchema>;

/** A tip while it is being written. */
export const tipDraftSchema = tipPayloadSchema.extend({
  country: countrySchema.nullable(),
  text: z.string(),
});
export type TipDraft = z.infer<typeof tipDraftSchema>;

export const tipFormSchema = tipPayloadSchema.extend({
  country: countrySchema.nullable().pipe(countrySchema),
});

export const tipSchema = tipPayloadSchema.extend({
  id: z.string(),
  /** Both are null for a promoted report, whose author stays unnamed. */
  userId: z.string().nullable(),
  authorName: z.string().nullable(),
  sourceReportId: z.string().nullable(),
  upvotes: z.int(),
  status: postStatusSchema,
  createdAt: z.number(),
});
export type Tip = z.infer<typeof tipSchema>;

/** Null stands for all. */
export interface TipFilter {
  country: Country | null;
  category: TipCategory | null;
}

/** The tips that pass the filter, under their countries, in the order given. */
export function tipsByCountry<Listed extends TipPayload>(
  tips: Listed[],
  { country, category }: TipFilter,
): [Country, Listed[]][] {
  const passing = tips.filter(
    tip =>
      (country === null || tip.country === country) &&
      (category === null || tip.category === category),
  );
  return groups(passing, tip => tip.country);
}
