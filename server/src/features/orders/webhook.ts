import type { FastifyInstance } from 'fastify';
import type { Transaction } from '../../platform/db/database.ts';
import { enqueue } from '../../platform/jobs/job.ts';
import { type PaymentNews, webhookPath } from '../../platform/payments/payments.ts';
import type { Services } from '../../platform/services.ts';
import { refreshSeller } from '../events/sellers.ts';
import { followRefund } from './refunds.ts';
import { settleCheckout } from './settle-checkout.ts';

export function receiveWebhooks(server: FastifyInstance, { payments, database }: Services): void {
  if (!payments) return;
  // The signature is of the bytes as they were sent.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  server.post<{ Body: Buffer | undefined }>(webhookPath, async ({ body, headers }, reply) => {
    const signature = headers['stripe-signature'];
    const news = body && signature && (await payments.readWebhook(body, String(signature), database.read().now));
    if (!news) return reply.code(400).send();
    await database.write((tx) => actOn(tx, news));
    return reply.code(204).send();
  });
}

async function actOn(tx: Transaction, news: PaymentNews): Promise<void> {
  if (news.about === 'checkout') await settleCheckout(tx, news.checkout);
  if (news.about === 'account') await enqueue(tx, refreshSeller, news.accountId);
  if (news.about === 'refund') {
    const payment = await tx.db
      .selectFrom('payments')
      .select('id')
      .where('chargeId', '=', news.chargeId)
      .executeTakeFirst();
    if (payment) await enqueue(tx, followRefund, payment.id);
  }
}
