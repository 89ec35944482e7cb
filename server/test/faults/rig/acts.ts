import { randomUUID } from 'node:crypto';
import { apply } from '@coulisses/contract/applications';
import { createEvent } from '@coulisses/contract/events';
import { sendMessage } from '@coulisses/contract/messages';
import { createOpportunity } from '@coulisses/contract/opportunities';
import { createOrder, getSeller, placesGone, startSellerOnboarding } from '@coulisses/contract/orders';
import { createPost, giveBravo } from '@coulisses/contract/posts';
import { requestCode } from '@coulisses/contract/sessions';
import { createUpload } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { times } from '../../answers.ts';
import { opportunityInput } from '../../cast.ts';
import { converse } from '../../chat.ts';
import { eventInput } from '../../events.ts';
import { naming, publishPost } from '../../feed.ts';
import { jpegFile, pdfFile } from '../../files.ts';
import { orderRequest } from '../../orders.ts';
import { carryPhone } from '../../phones.ts';

const crowd = 6;
const placesPerEvent = 8;

function acknowledged({ status, body }) {
  expect(status, JSON.stringify(body)).toBeLessThan(400);
  return body;
}

/** The people of the load, and its empty ledger. */
export async function setScene(site) {
  const [admin, reader, ...people] = await Promise.all([
    site.admin(),
    ...(await times(crowd + 1, () => site.member())),
  ]);
  await admin.call(startSellerOnboarding, naming({ id: admin.orgId }));
  await admin.call(getSeller, naming({ id: admin.orgId }));
  await carryPhone(reader);
  const conversation = await converse(people[0], reader);
  const first = await publishPost(reader);
  const lists = ['bravos', 'messages', 'opportunities', 'applications', 'uploads', 'events', 'orders', 'signIns'];
  const ledger = {
    posts: [{ id: first.id, text: first.text }],
    ...Object.fromEntries(lists.map((name) => [name, []])),
  };
  return { admin, reader, people, conversation, ledger };
}

/** Each act is one thing that people do. It enters a write in the ledger only once the server has acknowledged it. */
export function actsOf({ admin, reader, people, conversation, ledger }) {
  const personAt = (n) => people[n % crowd];
  const photo = jpegFile({ width: 96, height: 64 });
  let onSale;

  async function publishEvent({ send }) {
    const body = { ...eventInput, orgId: admin.orgId, capacity: placesPerEvent };
    const event = acknowledged(await send(admin, createEvent, { body }));
    ledger.events.push({ id: event.id, capacity: placesPerEvent });
    return event;
  }

  /** Two buyers at a time, until the hall is full and the next date goes on sale. */
  async function buy(caller, n) {
    onSale ??= publishEvent(caller);
    const sale = onSale;
    const [event, email, places] = [await sale, `${randomUUID()}@example.test`, 1 + (n % 3)];
    const answer = await caller.send(undefined, createOrder, orderRequest(event, { email, quantity: places }));
    if (answer.body.code === placesGone.code) {
      if (onSale === sale) onSale = undefined;
      return buy(caller, n);
    }
    const { id, url } = acknowledged(answer);
    ledger.orders.push({ id, eventId: event.id, email, places });
    const { location } = await caller.visit('POST', `${url}/pay`);
    expect(location).toMatch(/^http:\/\/127\.0\.0\.1:/);
    // The buyer's own browser reaches the provider, whatever has become of our way to it.
    await fetch(location, { method: 'POST', body: new URLSearchParams(), redirect: 'manual' });
    // Every other buyer closes the page, and leaves it to the webhook.
    if (n % 2 === 0) await caller.visit('GET', `${url}?paid`);
  }

  return {
    async post({ send }, n) {
      const text = randomUUID();
      ledger.posts.push({ id: acknowledged(await send(personAt(n), createPost, { body: { text } })).id, text });
    },
    async bravo({ send }, n) {
      const [person, post] = [n % 2 === 0 ? admin : reader, ledger.posts.at(-1)];
      if (post === ledger.posts[0] && person === reader) return;
      acknowledged(await send(person, giveBravo, naming(post)));
      const given = ledger.bravos.some(({ postId, userId }) => postId === post.id && userId === person.id);
      if (!given) ledger.bravos.push({ postId: post.id, userId: person.id });
    },
    async message({ send }) {
      const body = { id: randomUUID(), text: randomUUID() };
      const { seq } = acknowledged(await send(people[0], sendMessage, { ...naming(conversation), body }));
      ledger.messages.push({ ...body, seq });
    },
    async application({ send }, n) {
      if (n % crowd === 0) {
        const body = { ...opportunityInput, orgId: admin.orgId };
        ledger.opportunities.push({ id: acknowledged(await send(admin, createOpportunity, { body })).id });
      }
      const body = { opportunityId: ledger.opportunities.at(-1).id, note: randomUUID() };
      ledger.applications.push({ ...body, id: acknowledged(await send(personAt(n), apply, { body })).id });
    },
    async upload({ send }, n) {
      const [kind, file] = n % 2 === 0 ? ['image', await photo] : ['document', pdfFile({ text: randomUUID() })];
      const { id, size } = acknowledged(await send(personAt(n), createUpload, { query: { kind }, file }));
      ledger.uploads.push({ id, kind, size });
    },
    order: (caller, n) => Promise.all([buy(caller, n), buy(caller, n + 1)]),
    async signIn({ send }) {
      const email = `${randomUUID()}@example.test`;
      acknowledged(await send(undefined, requestCode, { body: { email } }));
      ledger.signIns.push({ email });
    },
  };
}
