import type { Firestore } from 'firebase-admin/firestore';
import type { CameraListing } from '@kervan/domain/cameras/camera';
import { loadCameras } from './cameras/loadCameras';
import { loadTariffs } from './costs/store';
import { loadGates } from './gates/loadGates';

/** Puts the bundled data into Firestore. It is safe to repeat. */
export async function loadCatalogue(
  db: Firestore,
  cameras: CameraListing[],
): Promise<void> {
  await loadGates(db);
  await loadCameras(db, cameras);
  await loadTariffs(db);
}
