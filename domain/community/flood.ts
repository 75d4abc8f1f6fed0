import { Refused } from '../refusal';
import { HOUR, MINUTE } from '../time/units';

/** Wide enough for what a driver wrote offline, which arrives all at once. */
const POST_LIMITS = {
  message: { most: 20, within: 5 * MINUTE },
  tip: { most: 10, within: HOUR },
};
export type PostKind = keyof typeof POST_LIMITS;

/** The times of a driver's recent posts, with one more. It refuses one too many. */
export function withOneMorePost(
  kind: PostKind,
  times: number[],
  now: number,
): number[] {
  const { most, within } = POST_LIMITS[kind];
  const recent = times.filter(at => at > now - within);
  if (recent.length >= most) {
    throw new Refused('flood', Math.min(...recent) + within);
  }
  return [...recent, now];
}
