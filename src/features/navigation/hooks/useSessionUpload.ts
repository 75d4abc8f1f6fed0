import { useEffect } from 'react';
import type { NavSession } from '@kervan/domain/navigation/session';
import { MINUTE } from '@kervan/domain/time/units';
import { useOnline } from '../../../shared/hooks/useOnline';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { sessionUploaded, useSavedSession } from '../../../store/drive';
import { useDriverId } from '../../../store/session';
import { uploadSession } from '../api/sessions';

/** Resuming needs only the phone's copy, and every write to Firestore is paid for. */
const UPLOAD_EVERY = 5 * MINUTE;

function versionOf({ routeId, state, updatedAt }: NavSession): string {
  return [routeId, state, Math.floor(updatedAt / UPLOAD_EVERY)].join();
}

/** Copies a signed-in driver's session to the server on a change of state, and every few minutes. */
export function useSessionUpload(): void {
  const { backend } = useServices();
  const driverId = useDriverId();
  const online = useOnline();
  const version = useSavedSession(({ saved }) => saved && versionOf(saved));

  useEffect(() => {
    const { saved } = useSavedSession.getState();
    if (saved && driverId && online) {
      uploadSession(backend, driverId, saved).then(
        () => sessionUploaded(saved),
        logFailure('Uploading the navigation session'),
      );
    }
  }, [backend, driverId, online, version]);
}
