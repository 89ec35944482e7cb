import { buffer } from 'node:stream/consumers';
import { fileKeys } from '../../../src/features/uploads/stored-files.ts';

/** Each entry must be stored once, and nothing else may be: every write was repeated until it had an answer. */
function compare(what, entries, rows) {
  const columns = Object.keys(entries[0] ?? rows[0] ?? {});
  const keyOf = (row) => columns.map((column) => row[column]).join(' ');
  const [expected, stored] = [new Set(entries.map(keyOf)), rows.map(keyOf)];
  const lost = [...expected].filter((key) => !stored.includes(key));
  const extra = stored.filter((key, at) => !expected.has(key) || stored.indexOf(key) !== at);
  return [...lost.map((key) => `${what} lost: ${key}`), ...extra.map((key) => `${what} doubled: ${key}`)];
}

const unless = (holds, finding) => (holds ? [] : [finding]);

/** A mail that is sent again keeps its Message-ID, by which an inbox shows it once. */
const distinctMails = (smtp, address) => new Set(smtp.mailTo(address).map(({ messageId }) => messageId)).size;

async function auditFiles(files, { id, kind, size }) {
  const opened = await Promise.all(fileKeys(id, kind).map((key) => files.open(key)));
  const sizes = await Promise.all(opened.map(async (file) => file && (await buffer(file.stream)).length));
  return unless(sizes.every(Boolean) && sizes.includes(size), `file lost: ${id}`);
}

function auditEvent(event, tickets) {
  const serials = tickets.filter(({ eventId }) => eventId === event.id).map(({ serial }) => serial);
  return [
    ...unless(serials.length <= event.capacity, `event oversold: ${event.id}`),
    ...unless(event.sold === serials.length && event.held === 0, `places miscounted: ${event.id}`),
    ...unless(Math.max(0, ...serials) === serials.length, `serial skipped: ${event.id}`),
  ];
}

function auditOrder({ id, email, places }, { tickets, payments }, { stripe, smtp }) {
  const charges = stripe.store
    .all('session')
    .filter((session) => session.client_reference_id === id && session.payment_intent);
  const taken = payments.filter(({ orderId, boughtPlaces }) => orderId === id && boughtPlaces);
  return [
    ...unless(charges.length === 1 && taken.length === 1, `payment lost or doubled: ${id}`),
    ...unless(tickets.filter(({ orderId }) => orderId === id).length === places, `tickets lost or doubled: ${id}`),
    ...unless(distinctMails(smtp, email) === 1, `ticket mail lost or doubled: ${id}`),
  ];
}

/** Every way in which what is stored, and what reached the outside, differs from the ledger. */
export async function audit(ledger, { db, files, heard }, outside) {
  const written = ['posts', 'bravos', 'messages', 'opportunities', 'applications', 'uploads', 'events', 'orders'];
  const stored = {};
  for (const table of [...written, 'tickets', 'payments', 'outbox', 'jobs'])
    stored[table] = await db.selectFrom(table).selectAll().execute();
  const pushed = new Set(outside.expo.taken.map(({ body }) => body));
  const fileFindings = [];
  for (const upload of ledger.uploads) fileFindings.push(...(await auditFiles(files, upload)));

  return [
    ...written.flatMap((table) => compare(table, ledger[table], stored[table])),
    ...compare('messages on the phone', ledger.messages, heard),
    ...fileFindings,
    ...stored.posts.flatMap(({ id, bravoCount }) =>
      unless(stored.bravos.filter(({ postId }) => postId === id).length === bravoCount, `Bravos miscounted: ${id}`),
    ),
    ...stored.events.flatMap((event) => auditEvent(event, stored.tickets)),
    ...ledger.orders.flatMap((order) => auditOrder(order, stored, outside)),
    ...ledger.signIns.flatMap(({ email }) =>
      unless(distinctMails(outside.smtp, email) > 0, `code never mailed: ${email}`),
    ),
    ...ledger.messages.flatMap(({ id, text }) => unless(pushed.has(text), `message never pushed: ${id}`)),
    ...stored.outbox.map(({ id }) => `mail left in the outbox: ${id}`),
    ...stored.jobs.flatMap(({ name, runAt }) => unless(runAt !== null, `job given up: ${name}`)),
  ];
}
