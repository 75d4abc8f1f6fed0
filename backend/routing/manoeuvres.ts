// Valhalla's manoeuvres in Kervan's terms.
import type { Modifier, Step } from '@kervan/domain/routes/route';
import type { Manoeuvre } from './engine';

export type Action = Pick<Step, 'kind'> &
  Partial<Pick<Step, 'modifier' | 'exit' | 'towards'>>;

const KINDS: Record<string, Step['kind'] | null> = {
  turn: 'turn',
  continue: 'turn',
  'end of road': 'turn',
  fork: 'fork',
  merge: 'merge',
  'on ramp': 'onRamp',
  'off ramp': 'offRamp',
  roundabout: 'roundabout',
  rotary: 'roundabout',
  // A leg's ends are worded with the whole route, and an exit with its roundabout.
  depart: null,
  arrive: null,
  'exit roundabout': null,
  'exit rotary': null,
};

const MODIFIERS: Record<string, Modifier> = {
  straight: 'straight',
  'slight left': 'slightLeft',
  left: 'left',
  'sharp left': 'sharpLeft',
  'slight right': 'slightRight',
  right: 'right',
  'sharp right': 'sharpRight',
  uturn: 'uturn',
};

export function actionOf({
  maneuver,
  mode,
  destinations,
}: Manoeuvre): Action | null {
  const kind = mode === 'ferry' ? 'ferry' : KINDS[maneuver.type];
  if (kind === null) {
    return null;
  }
  return {
    kind: kind ?? 'follow',
    modifier: MODIFIERS[maneuver.modifier ?? ''],
    exit: maneuver.exit,
    towards: destinations,
  };
}
