import { cardsUnavailable, type EventInput, sellerNotReady } from '@coulisses/contract/events';
import type { SellerStatus } from '@coulisses/contract/orders';
import { isPaidOnline } from '@coulisses/contract/rules/ticket-price';
import type { Reading } from '../../platform/db/database.ts';
import { prepared } from '../../platform/db/prepared.ts';
import { newId } from '../../platform/ids.ts';
import { AwaitingOperator, type Job } from '../../platform/jobs/job.ts';
import { type Payments, ProviderFailure, type SellerAccount } from '../../platform/payments/payments.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import type { Services } from '../../platform/services.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { visibleOrganisation } from '../organisations/access.ts';
import type { SellerRow } from './tables.ts';

export function providerOf({ payments }: Services): Payments {
  if (!payments) throw new AwaitingOperator('Card payments are under way, and STRIPE_SECRET_KEY is not set.');
  return payments;
}

const sellerById = prepared((db, { id }: { id: string }) => db.selectFrom('sellers').selectAll().where('id', '=', id));

export async function sellerOf(read: Reading, orgId: string): Promise<SellerRow | undefined> {
  return (await sellerById(read, { id: orgId }))[0];
}

export async function sellerStatus(
  read: Reading,
  { config, payments }: Services,
  orgId: string,
): Promise<SellerStatus> {
  if (config.mode === 'local') return 'test';
  if (!payments) return 'unavailable';
  const seller = await sellerOf(read, orgId);
  if (!seller) return 'none';
  return seller.canCharge ? 'ready' : 'incomplete';
}

export const takesCards = (status: SellerStatus): boolean => status === 'ready' || status === 'test';

/** A sale by card cannot open before the organiser can be paid. */
export async function checkCanCharge(
  read: Reading,
  services: Services,
  orgId: string,
  input: EventInput,
): Promise<void> {
  if (!input.ticketed || !input.ticketTypes.some(isPaidOnline)) return;
  const status = await sellerStatus(read, services, orgId);
  if (takesCards(status)) return;
  throw new Refusal(status === 'unavailable' ? cardsUnavailable : sellerNotReady, { field: 'ticketTypes' });
}

/** The organisation's account at the provider, opened now if it has none. Of two opened at once, one stays empty. */
export async function ensureSeller(services: Services, orgId: string): Promise<SellerRow> {
  const read = services.database.read();
  const known = await sellerOf(read, orgId);
  if (known) return known;
  const { name, cityId } = await visibleOrganisation(read, orgId);
  const country = chosenCity(cityId).countryCode;
  const account = await providerOf(services).openAccount(newId(read.now), { name, country });
  return services.database.write(async (tx) => {
    found(
      await tx.db.selectFrom('organisations').select('id').where('id', '=', orgId).forKeyShare().executeTakeFirst(),
    );
    await tx.db
      .insertInto('sellers')
      .values({ id: orgId, accountId: account.id, canCharge: account.canCharge ? 1 : 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    return found(await sellerOf(tx, orgId));
  });
}

/** Nothing when the provider no longer lets us see it: the organiser has disconnected it, or our keys have changed. */
function accountAtProvider(services: Services, accountId: string): Promise<SellerAccount | undefined> {
  return providerOf(services)
    .readAccount(accountId)
    .catch((error) => {
      if (error instanceof ProviderFailure && error.refused) return undefined;
      throw error;
    });
}

export const refreshSeller: Job<string> = {
  name: 'refresh-seller',
  async run(services, accountId) {
    const canCharge = (await accountAtProvider(services, accountId))?.canCharge ? 1 : 0;
    await services.database.write(({ db }) =>
      db.updateTable('sellers').set({ canCharge }).where('accountId', '=', accountId).execute(),
    );
  },
};

/** Where Stripe sends an organiser back. */
export const onboardingPaths = { done: '/tickets/seller/done', expired: '/tickets/seller/expired' };

/** Only here, at the organiser's own request, is an account that we can no longer use replaced. */
export async function onboardingLink(services: Services, orgId: string): Promise<string> {
  const { database, config } = services;
  const known = await sellerOf(database.read(), orgId);
  if (known && !(await accountAtProvider(services, known.accountId))) {
    await database.write(({ db }) => db.deleteFrom('sellers').where('accountId', '=', known.accountId).execute());
  }
  const urls = { done: config.publicUrl + onboardingPaths.done, expired: config.publicUrl + onboardingPaths.expired };
  return providerOf(services).onboardingLink((await ensureSeller(services, orgId)).accountId, urls);
}
