import { getFirestore } from 'firebase-admin/firestore';
import { defineSecret } from 'firebase-functions/params';
import {
  askAssistantCall,
  assistantQuotaCall,
} from '@kervan/domain/assistant/calls';
import { callable, type Caller } from '../calls/callable';
import { openPlaces } from '../places/places';
import { WITH_ENGINE } from '../routing/functions';
import { openRouting } from '../routing/routing';
import { ask } from './ask';
import { meterOf, readQuota } from './quotas';

const quotaSecret = defineSecret('QUOTA_SECRET');

function meterFor(caller: Caller, installId: string | null) {
  const store = { db: getFirestore(), secret: quotaSecret.value() };
  return meterOf(store, { ...caller, installId }, Date.now());
}

export function assistantFunctions(generatedDir: string) {
  const places = openPlaces(generatedDir);
  const routing = openRouting(generatedDir);
  return {
    askAssistant: callable(
      askAssistantCall,
      async (request, caller) =>
        ask(
          { db: getFirestore(), places, routing },
          await meterFor(caller, request.installId),
          request,
          Date.now(),
        ),
      { ...WITH_ENGINE, secrets: [quotaSecret] },
    ),

    assistantQuota: callable(
      assistantQuotaCall,
      async ({ installId }, caller) =>
        readQuota(await meterFor(caller, installId)),
      { secrets: [quotaSecret] },
    ),
  };
}
