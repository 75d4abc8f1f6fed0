import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { moderateCall } from '@kervan/domain/moderation/decision';
import { callable } from '../calls/callable';
import { countFlag } from './flags';
import { moderate } from './moderate';

export function moderationFunctions() {
  return {
    countFlag: onDocumentCreated(
      { document: 'users/{userId}/flags/{flagId}', retry: true },
      ({ params }) => countFlag(getFirestore(), params, Date.now()),
    ),

    moderate: callable(moderateCall, async (decision, caller) => {
      await moderate(getFirestore(), caller, decision, Date.now());
      return null;
    }),
  };
}
