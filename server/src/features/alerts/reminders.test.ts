import { setApplicationStatus } from '@coulisses/contract/applications';
import { block } from '@coulisses/contract/blocks';
import { markConversationRead } from '@coulisses/contract/messages';
import {
  getNotificationSettings,
  getUnreadNotifications,
  markNotificationsRead,
} from '@coulisses/contract/notifications';
import { expect } from 'vitest';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { carryPhone, choose } from '../../../test/phones.ts';
import { test } from '../../../test/push.ts';
import { startWorld } from '../../../test/world.ts';
import { day, hour, minute } from '../../platform/clock.ts';

const headerOf = (mail, name) => mail.headers.find(({ key }) => key === name)?.value;
const unsubscribeUrlOf = (mail) => headerOf(mail, 'list-unsubscribe').slice(1, -1);

async function remindersAfter(world, ms, person) {
  world.travel(ms);
  return (await world.mailTo(person.email)).filter((mail) => headerOf(mail, 'list-unsubscribe'));
}

/** `write` sends the reader a message from Yanis, and `read` has them read one. */
async function correspondents(world, readerProfile) {
  const [writer, reader] = await Promise.all([world.member({ displayName: 'Yanis' }), world.member(readerProfile)]);
  const conversation = await converse(writer, reader);
  const write = (text = 'Libre le 12 ?') => say(writer, conversation, text);
  const read = ({ seq }) => reader.call(markConversationRead, { params: { id: conversation.id }, body: { seq } });
  return { writer, reader, conversation, write, read };
}

async function shortlist(world, applicant) {
  const admin = await world.admin();
  const { id } = await applyTo(applicant, await publishOpportunity(admin, { title: 'Grip' }));
  await admin.call(setApplicationStatus, { params: { id }, body: { status: 'shortlisted' } });
}

test('messages and application news left unread for half an hour make one e-mail', async ({ world }) => {
  const { reader, conversation, write } = await correspondents(world, { language: 'fr' });
  for (const text of ['Bonjour', 'Le code de la porte est 4471', 'À demain']) await write(text);
  await shortlist(world, reader);

  expect(await remindersAfter(world, 29 * minute, reader)).toEqual([]);
  const [mail] = await remindersAfter(world, 2 * minute, reader);

  expect(mail.text).toContain('Yanis vous a envoyé 3 messages.');
  expect(mail.text).toContain('a présélectionné votre candidature');
  expect(mail.text).toContain(`/messages/${conversation.id}`);
  expect(mail.text).toContain(`Ne plus recevoir ces e-mails\n${unsubscribeUrlOf(mail)}`);
  expect(mail.text + mail.html).not.toMatch(/4471|a publié/);
  expect(await remindersAfter(world, 3 * day, reader)).toHaveLength(1);
});

test('later news waits a day after a mail, and repeats nothing of it', async ({ world }) => {
  const { reader, write } = await correspondents(world);
  await shortlist(world, reader);
  await remindersAfter(world, hour, reader);

  await write();

  expect(await remindersAfter(world, 23 * hour, reader)).toHaveLength(1);
  const [, second] = await remindersAfter(world, 2 * hour, reader);
  expect(second.subject).toBe('Yanis sent you a message.');
  expect(second.text).not.toContain('shortlisted');
});

test('the half hour runs from what is unread, and not from what was read before it', async ({ world }) => {
  const { reader, write, read } = await correspondents(world);
  await read(await write());
  world.travel(25 * minute);
  await write();

  expect(await remindersAfter(world, 10 * minute, reader)).toEqual([]);
  expect(await remindersAfter(world, 21 * minute, reader)).toHaveLength(1);
});

test.for([
  ['has a phone', ({ reader }) => carryPhone(reader)],
  ['has read it', ({ read }, message) => read(message)],
  ['has switched e-mails off', ({ reader }) => choose(reader, { email: false })],
  ['has muted messages', ({ reader }) => choose(reader, { message: false })],
  ['has blocked the writer', ({ reader, writer }) => reader.call(block, { params: { id: writer.id } })],
])('no e-mail goes to someone who %s', async ([, meanwhile], { world }) => {
  const pair = await correspondents(world);
  await meanwhile(pair, await pair.write());

  expect(await remindersAfter(world, hour, pair.reader)).toEqual([]);
});

test('application news read in the app is not mailed', async ({ world }) => {
  const applicant = await world.member({ fields: ['music'] });
  await shortlist(world, applicant);
  const { newest } = await applicant.call(getUnreadNotifications);
  await applicant.call(markNotificationsRead, { body: { upToId: newest.id } });

  expect(await remindersAfter(world, hour, applicant)).toEqual([]);
});

test('a phone does not stand in for the e-mail once the app has left it, or on a server without push', async ({
  world: pushing,
}) => {
  for (const world of [pushing, await startWorld()]) {
    const { reader, write } = await correspondents(world);
    pushing.expo.ticketErrors.set(await carryPhone(reader), 'DeviceNotRegistered');
    await write();
    await world.runJobs();

    expect(await remindersAfter(world, hour, reader)).toHaveLength(1);
  }
});

test.for([
  ['URL-encoded', new URLSearchParams()],
  ['multipart', new FormData()],
])('opening the unsubscribe link changes nothing, and one %s POST stops the e-mails', async ([, body], { world }) => {
  const { reader, write } = await correspondents(world);
  await write();
  const [mail] = await remindersAfter(world, hour, reader);
  const url = unsubscribeUrlOf(mail);
  expect(headerOf(mail, 'list-unsubscribe-post')).toBe('List-Unsubscribe=One-Click');

  expect(await (await fetch(url)).text()).toContain('<form method="post">');
  expect(await reader.call(getNotificationSettings)).toMatchObject({ email: true });

  body.set('List-Unsubscribe', 'One-Click');
  expect((await fetch(url, { method: 'POST', body })).status).toBe(200);
  expect(await reader.call(getNotificationSettings)).toMatchObject({ email: false, message: true });
  await write();
  expect(await remindersAfter(world, 2 * day, reader)).toHaveLength(1);
});

test('one person’s unsubscribe link does not work for another', async ({ world }) => {
  const { writer, reader, write } = await correspondents(world);
  await write();
  const [mail] = await remindersAfter(world, hour, reader);

  const answer = await fetch(unsubscribeUrlOf(mail).replace(reader.id, writer.id), { method: 'POST' });

  expect(answer.status).toBe(404);
  expect(await writer.call(getNotificationSettings)).toMatchObject({ email: true });
});
