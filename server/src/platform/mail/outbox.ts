import type { Transaction } from '../db/database.ts';
import { fromJson, type Json, toJson } from '../db/json.ts';
import { newId } from '../ids.ts';
import { enqueue, type Job } from '../jobs/job.ts';
import type { Mail } from './mailer.ts';

declare module '../db/database.ts' {
  interface Tables {
    outbox: { id: string; recipient: string; mail: Json<Mail> };
  }
}

/** The mail leaves if, and only if, the transaction commits. A job that may run twice gives it the same `id` again. */
export function queueMail(tx: Transaction, mail: Mail, id: string = newId(tx.now)): Promise<void> {
  return queue(tx, deliverMail, mail, id);
}

/** For a mail that someone is waiting for at the screen. It passes whatever else is queued. */
export function queueUrgentMail(tx: Transaction, mail: Mail): Promise<void> {
  return queue(tx, deliverUrgentMail, mail, newId(tx.now));
}

async function queue(tx: Transaction, delivery: Job<string>, mail: Mail, id: string): Promise<void> {
  await tx.db
    .insertInto('outbox')
    .values({ id, recipient: mail.to, mail: toJson(mail) })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await enqueue(tx, delivery, id);
}

export async function dropQueuedMail({ db }: Transaction, recipient: string): Promise<void> {
  await db.deleteFrom('outbox').where('recipient', '=', recipient).execute();
}

const deliverMail: Job<string> = {
  name: 'deliver-mail',
  async run({ database, mailer }, id) {
    const row = await database.read().db.selectFrom('outbox').select('mail').where('id', '=', id).executeTakeFirst();
    if (!row) return;
    await mailer.send(id, fromJson(row.mail));
    await database.write((tx) => wipe(tx, id));
  },
  giveUp: wipe,
};

const deliverUrgentMail: Job<string> = { ...deliverMail, name: 'deliver-urgent-mail' };

export const mailJobs: Job<string>[] = [deliverMail, deliverUrgentMail];

async function wipe({ db }: Transaction, id: string): Promise<void> {
  await db.deleteFrom('outbox').where('id', '=', id).execute();
}
