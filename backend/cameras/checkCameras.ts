import type { Firestore } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { cameraSchema, healthAfter } from '@kervan/domain/cameras/camera';
import { fetchFrame, type Fetch } from './fetchFrame';
import { camerasIn } from './loadCameras';

/** Marks each stored camera as live, stale or offline. */
export async function checkCameras(
  db: Firestore,
  fetch: Fetch,
  now: number,
): Promise<void> {
  const { docs } = await camerasIn(db).get();
  const checks = docs.map(async doc => {
    const camera = cameraSchema.parse(doc.data());
    const frame = await fetchFrame(fetch, camera).catch((error: unknown) => {
      warn(`The camera ${camera.id} gave no frame. ${String(error)}`);
      return null;
    });
    const health = healthAfter(camera, frame, now);
    if (
      health.status !== camera.status ||
      health.fingerprint !== camera.fingerprint
    ) {
      await doc.ref.update(health);
    }
  });
  await Promise.all(checks);
}
