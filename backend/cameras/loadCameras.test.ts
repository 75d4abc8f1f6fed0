import { cameraSchema } from '@kervan/domain/cameras/camera';
import { scratchDb } from '../../dev/testing/server';
import { bundledGates } from '../gates/catalogue';
import { bundledCameras } from './catalogue';
import { camerasIn, loadCameras } from './loadCameras';

test('every camera in the catalogue is stored once, at a known gate', async () => {
  const db = scratchDb();

  await loadCameras(db);

  const { docs } = await camerasIn(db).get();
  expect(docs).toHaveLength(bundledCameras.length);
  expect(bundledGates.map(({ id }) => id)).toEqual(
    expect.arrayContaining(
      docs.map(doc => cameraSchema.parse(doc.data()).gateId),
    ),
  );
});

test("loading again keeps a camera's status, and removes the unlisted", async () => {
  const db = scratchDb();
  const kept = bundledCameras[0]!;
  await loadCameras(db);
  await camerasIn(db).doc(kept.id).update({ status: 'live' });

  await loadCameras(db, [kept]);

  const { docs } = await camerasIn(db).get();
  expect(docs.map(doc => doc.get('status'))).toEqual(['live']);
});
