import type { Modifier, Step } from '@kervan/domain/routes/route';
import type { IconName } from '../../../shared/types/icon';

type Side = 'left' | 'right' | 'straight';

const TURNS: Record<Modifier, { icon: IconName; side: Side }> = {
  straight: { icon: 'arrow-up-bold', side: 'straight' },
  slightLeft: { icon: 'arrow-top-left-thick', side: 'left' },
  left: { icon: 'arrow-left-top-bold', side: 'left' },
  sharpLeft: { icon: 'arrow-bottom-left-thick', side: 'left' },
  slightRight: { icon: 'arrow-top-right-thick', side: 'right' },
  right: { icon: 'arrow-right-top-bold', side: 'right' },
  sharpRight: { icon: 'arrow-bottom-right-thick', side: 'right' },
  uturn: { icon: 'arrow-u-down-left-bold', side: 'left' },
};

const KIND_ICONS: Partial<Record<Step['kind'], IconName>> = {
  border: 'boom-gate',
  stop: 'map-marker',
  arrive: 'flag-checkered',
  merge: 'call-merge',
  roundabout: 'rotate-left',
  ferry: 'ferry',
};

export function stepIcon({ kind, modifier }: Step): IconName {
  return KIND_ICONS[kind] ?? TURNS[modifier ?? 'straight'].icon;
}

export function sideOf({ modifier }: Step): Side {
  return TURNS[modifier ?? 'straight'].side;
}
