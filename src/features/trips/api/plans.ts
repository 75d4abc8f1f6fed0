import { arrayRemove, arrayUnion, doc } from 'firebase/firestore';
import { savedPlanSchema } from '@kervan/domain/trips/savedPlan';
import { ownCollection } from '../../../shared/services/ownDocuments/ownCollection';

// The rules cannot count documents, so they have each write keep a list of ids.
export const savedPlans = ownCollection(
  'plans',
  savedPlanSchema,
  (batch, db, { ownerId, id, fields }) =>
    batch.set(
      doc(db, 'users', ownerId, 'lists', 'plans'),
      { ids: fields ? arrayUnion(id) : arrayRemove(id) },
      { merge: true },
    ),
);
