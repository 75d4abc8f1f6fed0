// The fake store's receipts, and the check that the emulated functions run on them.
import type {
  CheckReceipt,
  Subscription,
} from '../../backend/premium/receipts';

export function fakeReceipt({ id, paidUntil }: Subscription): string {
  return `fake-receipt:${id}:${paidUntil}`;
}

export const checkFakeReceipt: CheckReceipt = async receipt => {
  const [, id, paidUntil] = receipt.match(/^fake-receipt:(.+):(\d+)$/) ?? [];
  return id ? { id, paidUntil: Number(paidUntil) } : null;
};
