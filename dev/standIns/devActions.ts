import { bundledGate } from '../../backend/gates/catalogue';
import { driveThroughQueue } from '../drives/drive';
import { simulatorActions } from '../drives/simulator';
import type { StandIns } from './standIns';

export const SOFIA = { lat: 42.6977, lng: 23.3219 };

/** From the tail of Kapıkule's queue for Türkiye, reached just now, to the open road. */
export function queueAtKapikule(minutes: number) {
  const drive = {
    gate: bundledGate('kapikule'),
    direction: 'toTR',
    startAt: 0,
    seed: 1,
  } as const;
  const { fixes, joinedAt } = driveThroughQueue(drive, minutes);
  const shift = Date.now() - joinedAt;
  return fixes
    .filter(({ at }) => at >= joinedAt)
    .map(fix => ({ ...fix, at: fix.at + shift }));
}

/** What a developer can make happen, with the buttons beside the preview. */
export function devActions({
  billing,
  connection,
  dictation,
  location,
  push,
}: StandIns): Record<string, () => void> {
  return {
    'Stand in Sofia': () => location.standAt(SOFIA),
    'Stand in the queue at Kapıkule': () =>
      location.standAt(queueAtKapikule(95)[0] ?? null),
    'Drive through that queue, at speed': () =>
      location.replay(queueAtKapikule(95)),
    ...simulatorActions(location),
    'Airplane mode on': () => connection.setOnline(false),
    'Airplane mode off': () => connection.setOnline(true),
    'Deny location': () => {
      location.allowed = false;
    },
    'Allow location': () => {
      location.allowed = true;
    },
    'Say "fuel stop near Sofia"': () => dictation.say('fuel stop near Sofia'),
    'Deny the microphone': () => {
      dictation.allowed = false;
    },
    'Allow the microphone': () => {
      dictation.allowed = true;
    },
    'App store: sell': () => billing.setMood('willing'),
    'App store: be slow': () => billing.setMood('slow'),
    'App store: refuse': () => billing.setMood('refusing'),
    'App store: offer nothing': () => billing.setMood('closed'),
    'Receive a push message': () =>
      push.receive({ title: 'Kervan', body: 'A sample push message' }),
  };
}
