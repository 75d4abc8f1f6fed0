import type { Fix } from '@kervan/domain/geo';
import type { Course } from '@kervan/domain/navigation/course';
import {
  AT_THE_START,
  guide,
  type Progress,
  type Prompt,
} from '@kervan/domain/navigation/guidance';

/** Guides through the fixes, and gives all that was said and every state on the way. */
export function replay(course: Course, fixes: Fix[], from = AT_THE_START) {
  const prompts: Prompt[] = [];
  const states: Progress[] = [];
  let progress = from;
  for (const fix of fixes) {
    const guidance = guide(course, progress, fix);
    progress = guidance.progress;
    prompts.push(...guidance.prompts);
    states.push(progress);
  }
  return { progress, prompts, states };
}
