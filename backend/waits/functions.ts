import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';
import { defineSecret } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';
import { receiveMeasurements } from './measurements';
import { rebuildPatterns } from './patterns';
import { REFRESH_EVERY_MINUTES, scheduledRefresh } from './refresh';

const measurementsSecret = defineSecret('MEASUREMENTS_SECRET');

export function waitFunctions() {
  return {
    measurements: onRequest(
      { secrets: [measurementsSecret] },
      async ({ method, headers: { authorization }, body }, response) => {
        const reply = await receiveMeasurements(
          { db: getFirestore(), secret: measurementsSecret.value() },
          { method, authorization, body },
          Date.now(),
        );
        response.status(reply.status).json(reply.body);
      },
    ),

    refreshEstimates: onSchedule(`every ${REFRESH_EVERY_MINUTES} minutes`, () =>
      scheduledRefresh(getFirestore(), Date.now()),
    ),

    rebuildPatterns: onSchedule(
      { schedule: 'every day 00:10', timeZone: 'UTC', timeoutSeconds: 540 },
      async () => {
        await rebuildPatterns(getFirestore(), Date.now());
      },
    ),
  };
}
