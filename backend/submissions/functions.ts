import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { reviewSubmission, type Publishers } from './review';

export function submissionFunctions(publishers: Publishers) {
  return {
    reviewSubmission: onDocumentCreated(
      { document: 'users/{userId}/submissions/{submissionId}', retry: true },
      ({ params }) =>
        reviewSubmission(getFirestore(), publishers, params, Date.now()),
    ),
  };
}
