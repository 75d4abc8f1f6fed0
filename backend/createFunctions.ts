import { initializeApp } from 'firebase-admin/app';
import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '@kervan/domain/call';
import { accountFunctions } from './accounts/functions';
import { assistantFunctions } from './assistant/functions';
import { cameraFunctions } from './cameras/functions';
import { premiumFunctions } from './premium/functions';
import type { CheckReceipt } from './premium/receipts';
import { communityFunctions } from './community/functions';
import { communityPublishers } from './community/publishers';
import { moderationFunctions } from './moderation/functions';
import { routingFunctions } from './routing/functions';
import { submissionFunctions } from './submissions/functions';
import { waitFunctions } from './waits/functions';
import { waitPublishers } from './waits/publishers';
import { weatherFunctions } from './weather/functions';

/** What differs between production and development. The entry point hands it in. */
export interface Surroundings {
  /** Fetches a camera's frame or playlist. */
  fetch(url: string, options?: RequestInit): Promise<Response>;
  /** The folder with the road tiles and places. */
  generatedDir: string;
  checkReceipt: CheckReceipt;
}

export function createFunctions(surroundings: Surroundings) {
  initializeApp();
  // The cap bounds what a flood of calls from guests can cost.
  setGlobalOptions({ region: FUNCTIONS_REGION, maxInstances: 20 });

  return {
    ...accountFunctions(),
    ...premiumFunctions(surroundings.checkReceipt),
    ...weatherFunctions(),
    ...assistantFunctions(surroundings.generatedDir),
    ...routingFunctions(surroundings.generatedDir),
    ...submissionFunctions({ ...waitPublishers, ...communityPublishers }),
    ...communityFunctions(),
    ...moderationFunctions(),
    ...waitFunctions(),
    ...cameraFunctions(surroundings.fetch),
  };
}
