import { useMutation } from '@tanstack/react-query';
import { useFeed } from '../../../shared/hooks/useFeed';
import { askServer } from '../../../shared/services/failure';
import { useServices } from '../../../shared/services/ServicesContext';
import { requireDriverId, useDriverId } from '../../../store/session';
import {
  profileFeed,
  updateProfile,
  type ProfileChanges,
} from '../api/profile';

/** A guest has no data. */
export function useProfile() {
  const driverId = useDriverId();
  return useFeed(driverId ? profileFeed(driverId) : null);
}

export function useProfileUpdate() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: (changes: ProfileChanges) =>
      askServer(() => updateProfile(backend, requireDriverId(), changes)),
  });
}
