import { MINUTE } from '@kervan/domain/time/units';
import type { Words } from '../hooks/useWords';

/** The same wording with its durations written out, since a voice stumbles over "2 h 10". */
export function spokenWords({ t, format }: Words): Words {
  function duration(totalMinutes: number): string {
    const hours = Math.floor(Math.round(totalMinutes) / 60);
    const minutes = Math.round(totalMinutes) % 60;
    return [
      hours > 0 && t('format.spokenHours', { count: hours }),
      (minutes > 0 || hours === 0) &&
        t('format.spokenMinutes', { count: minutes }),
    ]
      .filter(Boolean)
      .join(' ');
  }
  const age = (at: number, now: number) =>
    now - at < MINUTE
      ? format.age(at, now)
      : t('format.ago', { duration: duration((now - at) / MINUTE) });
  return { t, format: { ...format, duration, age } };
}
