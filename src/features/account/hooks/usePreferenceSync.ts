import { useEffect } from 'react';
import { preferencesSchema } from '@kervan/domain/accounts/profile';
import { useServices } from '../../../shared/services/ServicesContext';
import { logFailure } from '../../../shared/utils/log';
import { useDriverId } from '../../../store/session';
import { useSettings } from '../../../store/settings';
import { updateProfile } from '../api/profile';
import { useProfile } from './useProfile';

/**
 * Choices made on this phone, as a guest or offline, go to the profile. The
 * profile supplies all the others.
 */
export function usePreferenceSync(): void {
  const { backend } = useServices();
  const driverId = useDriverId();
  const profile = useProfile().data;
  const unsynced = useSettings(settings => settings.unsynced);

  useEffect(() => {
    if (driverId && Object.keys(unsynced).length > 0) {
      updateProfile(backend, driverId, unsynced).then(() => {
        if (useSettings.getState().unsynced === unsynced) {
          useSettings.setState({ unsynced: {} });
        }
      }, logFailure('Saving preferences'));
    }
  }, [backend, driverId, unsynced]);

  useEffect(() => {
    if (profile) {
      useSettings.setState(settings => ({
        ...preferencesSchema.parse(profile),
        ...settings.unsynced,
      }));
    }
  }, [profile]);
}
