import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { HOUR } from '@kervan/domain/time/units';
import {
  standInListings,
  startStandInCameras,
} from '../../dev/cameras/standInCameras';
import { loopbackFetch } from '../../dev/functions/loopbackFetch';
import { scratchDb } from '../../dev/testing/server';
import { checkCameras } from './checkCameras';
import { loadCameras } from './loadCameras';

const NOON = Date.parse('2027-07-17T12:00Z');

let now = NOON;
let server: Server;
const db = scratchDb();

beforeAll(async () => {
  server = await startStandInCameras(0, () => now);
  const { address, port } = server.address() as AddressInfo;
  await loadCameras(db, standInListings(`http://${address}:${port}`));
  await checkCameras(db, loopbackFetch, now);
  now += HOUR;
  await checkCameras(db, loopbackFetch, now);
});

afterAll(() => {
  server.close();
});

test.each([
  ['a changing still', 'live', 'trakya-kapikule-yolcugiris', NOON + HOUR],
  ['a running stream', 'live', 'amss-horgos1', NOON + HOUR],
  ['a frozen still', 'stale', 'trakya-kapikule-yolcucikis1', NOON - 2 * HOUR],
  ['a dead camera', 'offline', 'trakya-kapikule-edirnekapi', null],
])('%s is marked %s', async (_name, status, id, lastFrameAt) => {
  const camera = await db.doc(`cameras/${id}`).get();

  expect(camera.data()).toMatchObject({ status, lastFrameAt });
});
