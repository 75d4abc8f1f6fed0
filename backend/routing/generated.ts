// The files that `npm run roads:build` writes and the functions read.
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { countrySchema } from '@kervan/domain/countries';
import { pointSchema } from '@kervan/domain/geo';
import { detourSchema } from '@kervan/domain/routes/detour';
import { amenitySchema } from '@kervan/domain/routes/requests';
import { precisionSchema, townSchema } from '@kervan/domain/routes/route';

/** A straight piece of the default network. */
const linkSchema = z.object({
  from: pointSchema,
  to: pointSchema,
  country: countrySchema,
  /** The real road's length as a multiple of the straight line's. */
  bend: z.number(),
  road: z.string().nullable(),
  motorway: z.boolean(),
  toll: z.boolean(),
});
export type Link = z.infer<typeof linkSchema>;

const gazetteerTownSchema = townSchema.extend({
  province: z.string().nullable(),
  population: z.number(),
  /** Its names in other languages, as `searchKey` writes them. */
  aliases: z.array(z.string()),
});
export type GazetteerTown = z.infer<typeof gazetteerTownSchema>;

export interface GeneratedFile<T> {
  name: string;
  schema: z.ZodType<T>;
}

export const ROADS = {
  name: 'roads.json',
  /** Real roads have no links. */
  schema: z.object({ precision: precisionSchema, links: z.array(linkSchema) }),
};
export const TOWNS = {
  name: 'towns.json',
  schema: z.array(gazetteerTownSchema),
};
export const AMENITIES = {
  name: 'amenities.json',
  schema: z.array(amenitySchema),
};
export const DETOURS = { name: 'detours.json', schema: z.array(detourSchema) };

export function tilesIn(generatedDir: string): string {
  return path.join(generatedDir, 'tiles');
}

export async function readGenerated<T>(
  generatedDir: string,
  { name, schema }: GeneratedFile<T>,
): Promise<T> {
  const text = await readFile(path.join(generatedDir, name), 'utf8').catch(
    error => {
      throw new Error(`Run "npm run roads:build" first. ${error}`);
    },
  );
  return schema.parse(JSON.parse(text));
}

/** Loads on first use, so that a function pays only for what it needs. A failure is tried again. */
export function lazily<T>(load: () => Promise<T>): () => Promise<T> {
  let loading: Promise<T> | null = null;
  return () => {
    loading ??= load().catch(error => {
      loading = null;
      throw error;
    });
    return loading;
  };
}
