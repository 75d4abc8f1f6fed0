import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { claimPremiumCall } from '@kervan/domain/premium/calls';
import { callable, signedInId } from '../calls/callable';
import type { CheckReceipt } from './receipts';
import { claimPremium, reviewSubscriptions } from './subscriptions';

export function premiumFunctions(checkReceipt: CheckReceipt) {
  const billing = () => ({ db: getFirestore(), checkReceipt });
  return {
    claimPremium: callable(claimPremiumCall, async ({ receipt }, caller) => {
      const userId = signedInId(caller);
      await claimPremium(billing(), { userId, receipt }, Date.now());
      return null;
    }),

    reviewSubscriptions: onSchedule('every 1 hours', () =>
      reviewSubscriptions(billing(), Date.now()),
    ),
  };
}
