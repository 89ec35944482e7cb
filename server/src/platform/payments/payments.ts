import type { Language } from '@coulisses/contract/core/language';
import type { RefundStatus } from '@coulisses/contract/orders';

export const webhookPath = '/webhooks/stripe';

export interface SellerAccount {
  id: string;
  canCharge: boolean;
}

interface CheckoutRequest {
  orderId: string;
  email: string;
  language: Language;
  currency: string;
  lines: { name: string; price: number; quantity: number }[];
  /** From 30 minutes to 24 hours away. */
  expiresAt: number;
  paidUrl: string;
  backUrl: string;
}

/** A payment page, as the provider last described it. */
export interface Checkout {
  id: string;
  accountId: string;
  /** Whatever its maker wrote there: an organiser can also use their account for other things. */
  orderId: string | null;
  status: 'open' | 'paid' | 'expired';
  url: string | null;
  amount: number;
  /** In capitals. */
  currency: string;
  chargeId: string | null;
}

export interface Refund {
  amount: number;
  status: RefundStatus;
}

/** Webhooks come in any order, so those about things that can change again say only what to ask about. */
export type PaymentNews =
  | { about: 'checkout'; checkout: Checkout }
  | { about: 'refund'; chargeId: string }
  | { about: 'account'; accountId: string }
  | { about: 'nothing' };

export class ProviderFailure extends Error {
  /** The provider answered, and would answer the same again. */
  readonly refused: boolean;

  constructor(message: string, refused: boolean) {
    super(message);
    this.refused = refused;
  }
}

/** Card payments, taken on the organiser's own account. Each `key` is an idempotency key. */
export interface Payments {
  openAccount(key: string, seller: { name: string; country: string }): Promise<SellerAccount>;
  readAccount(accountId: string): Promise<SellerAccount>;
  onboardingLink(accountId: string, urls: { done: string; expired: string }): Promise<string>;
  openCheckout(key: string, accountId: string, request: CheckoutRequest): Promise<Checkout>;
  readCheckout(accountId: string, id: string): Promise<Checkout>;
  /** Expires it, unless it turns out to be paid. */
  closeCheckout(accountId: string, id: string): Promise<Checkout>;
  refundsOf(accountId: string, chargeId: string): Promise<Refund[]>;
  /** Refunds all that is left of the charge. */
  refund(key: string, accountId: string, chargeId: string): Promise<Refund>;
  /** Gives nothing unless the signature is right and recent. */
  readWebhook(body: Buffer, signature: string, now: number): Promise<PaymentNews | undefined>;
}
