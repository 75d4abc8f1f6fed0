import type { Firestore } from 'firebase-admin/firestore';
import { checkCameras } from '../../backend/cameras/checkCameras';
import { loadCatalogue } from '../../backend/loadCatalogue';
import { standInListings } from '../cameras/standInCameras';
import { loopbackFetch } from '../functions/loopbackFetch';
import type { Admin } from '../stack/admin';
import { addressOf, type Stack } from '../stack/stacks';
import { addSampleCommunity } from './community';
import { addSampleWaits } from './waits';
import { addSampleForecasts } from './weather';

/** The real catalogue, but with every camera at the stand-in. */
export async function addCatalogue(db: Firestore, stack: Stack): Promise<void> {
  await loadCatalogue(db, standInListings(addressOf(stack, 'cameras')));
}

export async function addSamples({ db }: Admin, stack: Stack): Promise<void> {
  await addCatalogue(db, stack);
  await checkCameras(db, loopbackFetch, Date.now());
  await addSampleWaits(db, stack);
  await addSampleForecasts(db);
  await addSampleCommunity(db);
}
