// A route's steps in words, for the banner and for the voice.
import type { Gate } from '@kervan/domain/gates/gate';
import { stepAt } from '@kervan/domain/navigation/course';
import type { Prompt } from '@kervan/domain/navigation/guidance';
import type { Route, Step } from '@kervan/domain/routes/route';
import type { Words } from '../../../shared/hooks/useWords';
import { spokenDistance } from './distanceWords';
import { sideOf } from './stepIcon';

/** Where the names of a step's stop or gate are found. */
export interface Names {
  route: Route;
  gates: Gate[];
}

function borderText({ t, format }: Words, { border }: Step, gates: Gate[]) {
  const gate = gates.find(({ id }) => id === border?.gateId);
  return gate
    ? t('navigation.step.gate', { gate: gate.name })
    : t('navigation.step.border', {
        country: border && format.country(border.into),
      });
}

function stopAt({ steps, stops }: Route, step: Step) {
  return stops[steps.filter(({ kind }) => kind === 'stop').indexOf(step)];
}

/** "Turn right", or "Kapıkule border gate". */
export function actionText(
  words: Words,
  { route, gates }: Names,
  step: Step,
): string {
  const { t } = words;
  switch (step.kind) {
    case 'turn':
      return t(`navigation.step.turn.${step.modifier ?? 'straight'}`);
    case 'fork':
    case 'onRamp':
    case 'offRamp':
      return t(`navigation.step.${step.kind}.${sideOf(step)}`);
    case 'roundabout':
      return step.exit === null
        ? t('navigation.step.roundabout')
        : t('navigation.step.roundaboutExit', { exit: step.exit });
    case 'border':
      return borderText(words, step, gates);
    case 'stop':
      return t('navigation.step.stop', { place: stopAt(route, step)?.label });
    case 'depart':
      return t('navigation.step.follow');
    default:
      return t(`navigation.step.${step.kind}`);
  }
}

/** A bare number would be taken for a distance or a speed. */
export function roadName({ t }: Words, { road }: Step): string | null {
  return road && /^\d+$/.test(road)
    ? t('navigation.numberedRoad', { number: road })
    : road;
}

/** "Follow A1 towards Plovdiv". Null if the step names neither. */
function wayText(words: Words, step: Step): string | null {
  const { t } = words;
  const { towards } = step;
  const road = roadName(words, step);
  if (road && towards) {
    return t('navigation.say.roadTowards', { road, towards });
  }
  if (road) {
    return t('navigation.say.road', { road });
  }
  return towards ? t('navigation.say.towards', { towards }) : null;
}

function sentencesAt(words: Words, names: Names, step: Step) {
  const action = actionText(words, names, step);
  const way = wayText(words, step);
  switch (step.kind) {
    case 'depart':
    case 'follow':
      return [way ?? action];
    case 'border':
    case 'stop':
      return [words.t('navigation.say.ahead', { action }), way];
    case 'arrive':
      return [words.t(`navigation.arrived.${names.route.precision}`)];
    default:
      return [action, way];
  }
}

export function spokenPrompt(
  words: Words,
  names: Names,
  { stepIndex, inKm }: Prompt,
): string {
  const step = stepAt(names.route, stepIndex);
  return inKm === null
    ? sentencesAt(words, names, step).filter(Boolean).join('. ')
    : words.t('navigation.say.early', {
        distance: spokenDistance(words, inKm),
        action: actionText(words, names, step),
      });
}
