import { z } from 'zod';
import type { Call } from '../call';
import {
  passingSchema,
  weatherPointSchema,
  type Passing,
  type WeatherPoint,
} from './weather';

/** As many values as one Firestore query can look for. */
export const MAX_PASSINGS = 30;

/** One answer for each passing, in order. It is null far from Kervan's roads. */
export const weatherCall: Call<
  { passings: Passing[] },
  (WeatherPoint | null)[]
> = {
  name: 'weather',
  request: z.object({ passings: z.array(passingSchema).max(MAX_PASSINGS) }),
  reply: z.array(weatherPointSchema.nullable()),
};
