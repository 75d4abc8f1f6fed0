import { Refused } from '@kervan/domain/refusal';
import type { BillingService } from '../shared/types/billing';

const unavailable = () => Promise.reject(new Refused('storeUnavailable'));

/** Kervan has no billing vendor: nothing is on sale, and nothing was bought. */
export const noBilling: BillingService = {
  getProducts: async () => [],
  purchase: unavailable,
  restore: unavailable,
  entitlement: async () => null,
};
