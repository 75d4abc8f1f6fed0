import { getFirestore } from 'firebase-admin/firestore';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { countVote } from './votes';

export function communityFunctions() {
  return {
    countVote: onDocumentCreated(
      { document: 'users/{userId}/votes/{tipId}', retry: true },
      ({ params }) => countVote(getFirestore(), params),
    ),
  };
}
