// The store keeps every purchase, and the server accepts a receipt any number of
// times. So whatever breaks in between, showing the receipt again mends it.
import pTimeout from 'p-timeout';
import { claimPremiumCall } from '@kervan/domain/premium/calls';
import { Refused, type RefusalReason } from '@kervan/domain/refusal';
import { SECOND } from '@kervan/domain/time/units';
import { callFunction } from '../../../shared/services/callFunction';
import { refusalOf } from '../../../shared/services/failure';
import type { Entitlement, Product } from '../../../shared/types/billing';
import type { Services } from '../../../shared/types/services';

export const STORE_PATIENCE = 15 * SECOND;
const PASSING_FAILURES: RefusalReason[] = ['offline', 'slow', 'failed'];

function inTime<Answer>(answer: Promise<Answer>): Promise<Answer> {
  return pTimeout(answer, {
    milliseconds: STORE_PATIENCE,
    message: new Refused('storeSlow'),
  });
}

async function claim(
  { backend }: Services,
  { receipt }: Entitlement,
): Promise<void> {
  try {
    await callFunction(backend, claimPremiumCall, { receipt });
  } catch (error) {
    throw PASSING_FAILURES.includes(refusalOf(error).reason)
      ? new Refused('purchaseUnconfirmed')
      : error;
  }
}

export function fetchProducts({ billing }: Services): Promise<Product[]> {
  return inTime(billing.getProducts());
}

/** What is already paid for is not bought again. It waits as long as the store takes. */
export async function buyPremium(
  services: Services,
  productId: string,
  driverId: string,
): Promise<void> {
  const { backend, billing } = services;
  const entitlement =
    (await inTime(billing.entitlement())) ??
    (await billing.purchase(productId, driverId));
  // Another driver may have signed in while the store took its time.
  if (entitlement && backend.auth.currentUser?.uid === driverId) {
    await claim(services, entitlement);
  }
}

export async function restorePremium({
  backend,
  billing,
}: Services): Promise<void> {
  const entitlement = await inTime(billing.restore());
  if (!entitlement) {
    throw new Refused('nothingToRestore');
  }
  await callFunction(backend, claimPremiumCall, {
    receipt: entitlement.receipt,
  });
}

/** Claims what this driver paid for, and not what another did on the same phone. */
export async function finishPurchase(
  services: Services,
  driverId: string,
): Promise<void> {
  const entitlement = await services.billing.entitlement();
  if (entitlement?.buyerId === driverId) {
    await claim(services, entitlement);
  }
}
