import { getFirestore } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { checkCameras } from './checkCameras';
import type { Fetch } from './fetchFrame';

export function cameraFunctions(fetch: Fetch) {
  return {
    checkCameras: onSchedule('every 5 minutes', () =>
      checkCameras(getFirestore(), fetch, Date.now()),
    ),
  };
}
