export interface Product {
  id: string;
  period: 'month' | 'year';
  /** As the store words it, in the buyer's currency. */
  price: string;
}

/** A subscription that the phone's store account has paid for. */
export interface Entitlement {
  receipt: string;
  /** The driver who was signed in when it was bought. */
  buyerId: string;
}

/** The phone's app store. What it turns down is thrown as a `Refused`. */
export interface BillingService {
  /** Empty where nothing can be bought. */
  getProducts(): Promise<Product[]>;
  /** Null if the driver backs out. */
  purchase(productId: string, buyerId: string): Promise<Entitlement | null>;
  /** Looks up earlier purchases, for which the store may ask for its password. */
  restore(): Promise<Entitlement | null>;
  /** What the store already knows on this phone. It asks the driver nothing. */
  entitlement(): Promise<Entitlement | null>;
}
