import type { Firestore } from 'firebase-admin/firestore';
import { NEVER_SEEN, type CameraListing } from '@kervan/domain/cameras/camera';
import { bundledCameras } from './catalogue';

export const camerasIn = (db: Firestore) => db.collection('cameras');

/**
 * Makes the stored cameras match the list. Those already there keep their
 * status, and any that are no longer listed are removed.
 */
export async function loadCameras(
  db: Firestore,
  listings: CameraListing[] = bundledCameras,
): Promise<number> {
  const { docs } = await camerasIn(db).get();
  const batch = db.batch();
  for (const listing of listings) {
    const known = docs.some(({ id }) => id === listing.id);
    const camera = known ? listing : { ...listing, ...NEVER_SEEN };
    batch.set(camerasIn(db).doc(listing.id), camera, { merge: true });
  }
  docs
    .filter(doc => !listings.some(({ id }) => id === doc.id))
    .forEach(({ ref }) => batch.delete(ref));
  await batch.commit();
  return listings.length;
}
