import { minute } from '../../platform/clock.ts';
import type { Job } from '../../platform/jobs/job.ts';
import { receiptsPerRequest } from '../../platform/push/gateway.ts';
import { settleReceipts } from '../notifications/push-queue.ts';
import { logFailures } from './send-push.ts';

/** Apple and Google often say only in a receipt that the app has left a device. */
export const readPushReceipts: Job<null> = {
  name: 'read-push-receipts',
  everyMs: 5 * minute,
  async run({ database, push: gateway, log }) {
    const { db, now } = database.read();
    const due = db.selectFrom('pushReceipts').select('id').where('dueAt', '<=', now).limit(receiptsPerRequest);
    for (let rows = await due.execute(); rows.length > 0; rows = await due.execute()) {
      const ids = rows.map(({ id }) => id);
      const outcomes = await gateway.receipts(ids);
      await database.write((tx) => settleReceipts(tx, ids, outcomes));
      logFailures(log, [...outcomes.values()]);
    }
  },
};
