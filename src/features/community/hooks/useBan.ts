import { isBanned } from '@kervan/domain/accounts/profile';
import type { Refusal } from '@kervan/domain/refusal';
import { useNow } from '../../../shared/hooks/useNow';
import { useProfile } from '../../account/hooks/useProfile';

/** The refusal that the driver's next post would get, while they are banned. */
export function useBan(): Refusal | null {
  const profile = useProfile().data;
  const now = useNow();
  return profile && isBanned(profile, now)
    ? { reason: 'banned', until: profile.bannedUntil }
    : null;
}
