/** What a store confirms about a receipt. */
export interface Subscription {
  /** The same for every receipt and renewal of one subscription. */
  id: string;
  paidUntil: number;
}

/**
 * Asks the store where a receipt's subscription stands now. Null if the store
 * does not honour the receipt. It throws if the store cannot be asked.
 */
export type CheckReceipt = (receipt: string) => Promise<Subscription | null>;

/** Kervan has no billing vendor, so no receipt can be real. */
export const acceptNoReceipt: CheckReceipt = async () => null;
