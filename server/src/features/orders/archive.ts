import { sql } from 'kysely';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import type { Job } from '../../platform/jobs/job.ts';

/** Ten years of accounts, counted from the close of the financial year. */
const keptMs = 11 * 366 * day;

const takenAtDoor = sql`(
  select coalesce(sum(price), 0) from tickets join admissions on "ticketId" = tickets.id
  where "orderId" = orders.id and "payAtDoor" = 1 and outcome = 'admitted'
)`;

/**
 * Copies the orders for which money changed hands out of an organisation that is being deleted. What the door took for
 * a cancelled order counts as refunded, so that the totals agree with the sales that the organiser saw.
 */
export async function archiveOrders({ db }: Transaction, orgId: string): Promise<void> {
  await sql`
    insert into "archivedOrders" (
      id, "orgId", seller, title, "startsAt", name, email, lines, "firstSerial", places, currency,
      "paidByCard", refunded, "takenAtDoor", "chargeIds", disowned, "createdAt"
    )
    select * from (
      select orders.id, runs."orgId", organisations.name as seller, title, "startsAt",
        case when count(payments.id) > 0 then orders.name else '' end as name,
        case when count(payments.id) > 0 then orders.email else '' end as email,
        lines,
        (select min(serial) from tickets where "orderId" = orders.id) as "firstSerial",
        places, orders.currency,
        coalesce(sum(amount), 0) as "paidByCard",
        coalesce(sum(case when refund = 'done' then amount end), 0)
          + case when orders.status = 'cancelled' then ${takenAtDoor} else 0 end as refunded,
        ${takenAtDoor} as "takenAtDoor",
        string_agg("chargeId", ' ') as "chargeIds",
        disowned, orders."createdAt"
      from orders
      join events on events.id = orders."eventId"
      join runs on runs.id = events."runId"
      join organisations on organisations.id = runs."orgId"
      left join payments on payments."orderId" = orders.id
      where runs."orgId" = ${orgId}
      group by orders.id, events.id, runs.id, organisations.id
    ) as sales where "paidByCard" > 0 or "takenAtDoor" > 0
  `.execute(db);
}

export const forgetArchivedOrders: Job<null> = {
  name: 'forget-archived-orders',
  everyMs: day,
  async run({ database }) {
    await database.write(({ db, now }) =>
      db
        .deleteFrom('archivedOrders')
        .where('startsAt', '<', now - keptMs)
        .execute(),
    );
  },
};
