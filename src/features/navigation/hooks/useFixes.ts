import { useEffect, useEffectEvent, useState } from 'react';
import type { Fix } from '@kervan/domain/geo';
import { Refused } from '@kervan/domain/refusal';
import { useWords } from '../../../shared/hooks/useWords';
import { isRecent, requireLocation } from '../../../shared/services/locate';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { updateSession } from '../../../store/drive';

function pause(error: unknown): void {
  if (!(error instanceof Refused)) {
    logFailure('Asking for location')(error);
  }
  updateSession({ state: 'paused' });
}

/** Asks for location, and keeps fixes coming with the screen off. A refusal pauses the drive. */
export function useFixes(destination: string, onFix: (fix: Fix) => void): void {
  const { t } = useWords();
  const { location } = useServices();
  const [allowed, setAllowed] = useState(false);
  const receive = useEffectEvent(onFix);

  useEffect(() => {
    requireLocation(location).then(() => setAllowed(true), pause);
  }, [location]);

  useEffect(
    () =>
      allowed
        ? location.watch(fix => isRecent(fix) && receive(fix))
        : undefined,
    [allowed, location],
  );

  useEffect(() => {
    if (!allowed) {
      return undefined;
    }
    return location.keepRunning({
      title: t('navigation.to', { destination }),
      body: t('navigation.goesOn'),
    });
  }, [allowed, location, destination, t]);
}
