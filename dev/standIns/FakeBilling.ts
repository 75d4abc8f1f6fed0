import { nanoid } from 'nanoid/non-secure';
import { Refused } from '@kervan/domain/refusal';
import { DAY } from '@kervan/domain/time/units';
import type {
  BillingService,
  Entitlement,
  Product,
} from '../../src/shared/types/billing';
import { fakeReceipt } from './fakeReceipts';

/** A slow store holds purchases and restores until its mood changes. */
type Mood = 'willing' | 'slow' | 'refusing' | 'closed';

const PRODUCTS: Product[] = [
  { id: 'premium.year', period: 'year', price: '€9.99' },
  { id: 'premium.month', period: 'month', price: '€2.99' },
];

/** Unlike a real store it charges as often as it is asked to, so that a test sees a double. */
export class FakeBilling implements BillingService {
  /** One for each payment. */
  sold: Entitlement[] = [];
  private mood: Mood = 'willing';
  private held: (() => void)[] = [];

  setMood(mood: Mood): void {
    this.mood = mood;
    this.held.splice(0).forEach(release => release());
  }

  async getProducts() {
    return this.mood === 'closed' ? [] : PRODUCTS;
  }

  async purchase(productId: string, buyerId: string) {
    await this.consent();
    const days = productId === 'premium.year' ? 365 : 30;
    const receipt = fakeReceipt({
      id: nanoid(),
      paidUntil: Date.now() + days * DAY,
    });
    this.sold.push({ receipt, buyerId });
    return this.entitlement();
  }

  async restore() {
    await this.consent();
    return this.entitlement();
  }

  async entitlement() {
    return this.sold.at(-1) ?? null;
  }

  private async consent(): Promise<void> {
    while (this.mood === 'slow') {
      await new Promise<void>(release => this.held.push(release));
    }
    if (this.mood !== 'willing') {
      throw new Refused('storeRefused');
    }
  }
}
