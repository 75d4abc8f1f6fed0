import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { SECOND } from '@kervan/domain/time/units';

/** The time, renewed at an interval and whenever the app comes back to the front. */
export function useNow(interval = 30 * SECOND): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const tick = () => setNow(Date.now());
    const timer = setInterval(tick, interval);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [interval]);
  return now;
}
