import type Stripe from 'stripe';
import { second } from '../clock.ts';
import {
  type Checkout,
  type PaymentNews,
  type Payments,
  ProviderFailure,
  type Refund,
  type SellerAccount,
} from './payments.ts';

export interface StripeKeys {
  secretKey: string;
  webhookSecret: string;
}

/** `standInPort` points the client at a stand-in on loopback. It is asked for at the first call. */
export function stripePayments({ secretKey, webhookSecret }: StripeKeys, standInPort?: () => number): Payments {
  let client: Promise<Stripe> | undefined;

  // Loaded at first use, which keeps it out of the start.
  function connect(): Promise<Stripe> {
    client ??= import('stripe').then(
      ({ default: Client }) =>
        new Client(secretKey, {
          // A buyer is waiting, and jobs have retries of their own.
          timeout: 8 * second,
          maxNetworkRetries: 0,
          telemetry: false,
          ...(standInPort && { protocol: 'http', host: '127.0.0.1', port: standInPort() }),
        }),
    );
    return client;
  }

  async function ask<Answer>(call: (stripe: Stripe) => Promise<Answer>): Promise<Answer> {
    const stripe = await connect();
    return call(stripe).catch((error) => {
      if (!(error instanceof stripe.errors.StripeError)) throw error;
      const refused = ['StripeInvalidRequestError', 'StripePermissionError', 'StripeCardError'].includes(error.type);
      throw new ProviderFailure(`Stripe: ${error.message}`, refused);
    });
  }

  const readCheckout: Payments['readCheckout'] = async (stripeAccount, id) =>
    asCheckout(stripeAccount, await ask((stripe) => stripe.checkout.sessions.retrieve(id, {}, { stripeAccount })));

  return {
    // With no `controller`, the organiser has Stripe's full dashboard, pays its fees and bears their own losses.
    openAccount: async (idempotencyKey, { name, country }) =>
      asAccount(
        await ask((stripe) => stripe.accounts.create({ country, business_profile: { name } }, { idempotencyKey })),
      ),

    readAccount: async (id) => asAccount(await ask((stripe) => stripe.accounts.retrieve(id))),

    async onboardingLink(account, { done, expired }) {
      const link = { account, type: 'account_onboarding', return_url: done, refresh_url: expired } as const;
      return (await ask((stripe) => stripe.accountLinks.create(link))).url;
    },

    async openCheckout(idempotencyKey, stripeAccount, request) {
      const session: Stripe.Checkout.SessionCreateParams = {
        mode: 'payment',
        // A delayed method would complete the session while it is still unpaid.
        allowed_payment_method_types: ['card'],
        // The buyer pays in the organiser's currency, which is what a payment is checked against.
        adaptive_pricing: { enabled: false },
        client_reference_id: request.orderId,
        customer_email: request.email,
        locale: request.language,
        expires_at: Math.floor(request.expiresAt / second),
        success_url: request.paidUrl,
        cancel_url: request.backUrl,
        line_items: request.lines.map(({ name, price, quantity }) => ({
          quantity,
          price_data: { currency: request.currency.toLowerCase(), unit_amount: price, product_data: { name } },
        })),
      };
      const options = { stripeAccount, idempotencyKey };
      return asCheckout(stripeAccount, await ask((stripe) => stripe.checkout.sessions.create(session, options)));
    },

    readCheckout,

    async closeCheckout(stripeAccount, id) {
      try {
        return asCheckout(
          stripeAccount,
          await ask((stripe) => stripe.checkout.sessions.expire(id, {}, { stripeAccount })),
        );
      } catch (error) {
        if (error instanceof ProviderFailure && error.refused) return readCheckout(stripeAccount, id);
        throw error;
      }
    },

    async refundsOf(stripeAccount, payment_intent) {
      const { data } = await ask((stripe) => stripe.refunds.list({ payment_intent, limit: 100 }, { stripeAccount }));
      return data.map(asRefund);
    },

    refund: async (idempotencyKey, stripeAccount, payment_intent) =>
      asRefund(await ask((stripe) => stripe.refunds.create({ payment_intent }, { stripeAccount, idempotencyKey }))),

    async readWebhook(body, signature, now) {
      const { webhooks, errors } = await connect();
      try {
        return asNews(webhooks.constructEvent(body, signature, webhookSecret, undefined, undefined, now));
      } catch (error) {
        if (error instanceof errors.StripeSignatureVerificationError) return undefined;
        throw error;
      }
    },
  };
}

function asNews(event: Stripe.Event): PaymentNews {
  switch (event.type) {
    case 'checkout.session.completed':
    case 'checkout.session.expired':
      return { about: 'checkout', checkout: asCheckout(event.account ?? '', event.data.object) };
    case 'refund.created':
    case 'refund.updated':
    case 'refund.failed':
      return { about: 'refund', chargeId: idOf(event.data.object.payment_intent) ?? '' };
    case 'account.updated':
      return { about: 'account', accountId: event.data.object.id };
    default:
      return { about: 'nothing' };
  }
}

function idOf(thing: string | { id: string } | null): string | null {
  return typeof thing === 'string' ? thing : (thing?.id ?? null);
}

function asAccount({ id, charges_enabled }: Stripe.Account): SellerAccount {
  return { id, canCharge: charges_enabled };
}

function asCheckout(accountId: string, session: Stripe.Checkout.Session): Checkout {
  const unpaid = session.status === 'expired' ? 'expired' : 'open';
  return {
    id: session.id,
    accountId,
    orderId: session.client_reference_id,
    status: session.status === 'complete' && session.payment_status === 'paid' ? 'paid' : unpaid,
    url: session.url,
    amount: session.amount_total ?? 0,
    currency: session.currency?.toUpperCase() ?? '',
    chargeId: idOf(session.payment_intent),
  };
}

function asRefund({ amount, status }: Stripe.Refund): Refund {
  if (status === 'succeeded') return { amount, status: 'done' };
  return { amount, status: status === 'failed' || status === 'canceled' ? 'failed' : 'pending' };
}
