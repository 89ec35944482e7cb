import { requestCode, verifyCode, verifyLink } from '@coulisses/contract/sessions';
import { expect, onTestFinished, test } from 'vitest';
import { codeIn, linkIn } from '../../../test/mailbox.ts';
import { findings, readTables } from '../../../test/personal-data/storage.ts';
import { startProductionWorld } from '../../../test/production.ts';
import { askForCode } from '../../../test/sign-in.ts';
import { startSmtpReceiver } from '../../../test/smtp-receiver.ts';
import { day, hour, minute, second } from '../clock.ts';
import { letter } from './letter.tsx';
import { queueMail } from './outbox.ts';

const to = 'maelle@example.test';
const body = 'Rendez-vous à l’entrée des artistes';
const mail = letter({ to, language: 'fr', subject: 'Chœur d’été', heading: 'Ce soir', blocks: [{ text: body }] });

async function worldWithMail(step, code) {
  const world = await startProductionWorld();
  world.smtp.refuse(step, code);
  await world.services.database.write((tx) => queueMail(tx, mail));
  await world.runJobs();
  return world;
}

async function after(world, ms) {
  world.travel(ms);
  await world.runJobs();
}

const errorsIn = ({ output }) => output.map((line) => JSON.parse(line)).filter(({ level }) => level >= 50);
const storedParts = async (world) => findings(await readTables(world), { to, body });

test('a mail arrives once, whole, and nothing of it stays in the database', async () => {
  const world = await worldWithMail();
  await after(world, day);

  expect(world.smtp.mailTo(to)).toMatchObject([
    {
      from: { name: 'Coulisses', address: 'hello@coulisses.example.test' },
      recipients: [to],
      messageId: expect.stringMatching(/@coulisses\.example\.test>$/),
      subject: 'Chœur d’été',
      text: expect.stringContaining(body),
      html: expect.stringContaining(body),
    },
  ]);
  expect(await storedParts(world)).toEqual([]);
});

test('the mail of a transaction that fails is never sent', async () => {
  const world = await startProductionWorld();
  const failing = world.services.database.write((tx) =>
    queueMail(tx, mail).then(() => Promise.reject(new Error('No'))),
  );
  await expect(failing).rejects.toThrow('No');
  expect(await world.mailTo(to)).toEqual([]);
});

test.for(['sender', 'recipient', 'content'])(
  'a 451 for the %s is tried again, after longer and longer',
  async (step) => {
    const world = await worldWithMail(step, 451);
    const tries = [];
    for (const seconds of [9, 1, 19, 1, 39]) {
      await after(world, seconds * second);
      tries.push(world.smtp.connections());
    }
    expect(tries).toEqual([1, 2, 2, 3, 3]);

    world.smtp.recover();
    await after(world, second);
    expect(world.smtp.mailTo(to)).toHaveLength(1);
    expect(errorsIn(world)).toEqual([]);
  },
);

test.for(['recipient', 'content'])('a 550 for the %s is final and logged, and the mail is wiped', async (step) => {
  const world = await worldWithMail(step, 550);
  world.smtp.recover();
  await after(world, day);

  expect(world.smtp.connections()).toBe(1);
  expect(errorsIn(world)).toMatchObject([
    { msg: 'job failed for good', job: 'deliver-mail', err: { message: expect.stringContaining('550') } },
  ]);
  expect(await storedParts(world)).toEqual([]);
});

test.for([
  ['login', 535, 18],
  ['sender', 550, 1],
])('a refused %s keeps the queue and tells the operator', async ([step, code, retries]) => {
  const world = await worldWithMail(step, code);
  for (let retry = 0; retry < retries; retry += 1) await after(world, 8 * hour);
  expect(errorsIn(world)[0].err.message).toMatch(new RegExp(`SMTP_URL or MAIL_FROM.*${code}`));

  world.smtp.recover();
  await after(world, 5 * minute);
  expect(world.smtp.mailTo(to)).toHaveLength(1);
});

test('while the mail server is down, people can ask for codes, and the mail is given up only after days', async () => {
  const world = await startProductionWorld();
  await world.smtp.stop();
  await world.visitor.call(requestCode, { body: { email: to } });

  for (let hours = 0; hours < 48; hours += 1) await after(world, hour);
  expect(await storedParts(world)).toEqual([{ label: 'to', place: 'outbox' }]);
  for (let hours = 0; hours < 24; hours += 1) await after(world, hour);
  expect(await storedParts(world)).toEqual([]);
  expect(errorsIn(world)).toMatchObject([{ msg: 'job failed for good' }]);
});

test('a production log holds no code, link, token or password', async () => {
  const world = await startProductionWorld({ LOG_LEVEL: 'debug' });
  const [first, other] = [await askForCode(world), await askForCode(world)];
  const tokens = await world.visitor.call(verifyCode, { body: first });
  await world.visitor.call(verifyLink, { body: other });
  await fetch(`${world.url}/api/documents?token=${tokens.accessToken}`);
  await world.visitor.call(requestCode, { body: { email: to } });
  for (const [step, code] of [
    ['content', 451],
    ['login', 535],
  ]) {
    world.smtp.refuse(step, code);
    await after(world, minute);
  }
  world.smtp.recover();
  await after(world, 5 * minute);
  const [refused] = world.smtp.mailTo(to);

  const log = world.output.join('');
  expect(log).toMatch(/451.*535/s);
  // A time or a duration can hold six given digits by chance, so a code is looked for as a word.
  for (const code of [first.code, other.code, codeIn(refused)]) expect(log).not.toMatch(new RegExp(`[" ]${code}[" ]`));
  const { password } = new URL(world.smtp.url);
  const secrets = [first.token, other.token, linkIn(refused), tokens.accessToken, tokens.refreshToken, password];
  expect([...secrets, decodeURIComponent(password)].filter((secret) => log.includes(secret))).toEqual([]);
});

test('a mail server elsewhere that offers no TLS gets neither the password nor the mail', async () => {
  const elsewhere = await startSmtpReceiver('127.0.0.2');
  onTestFinished(elsewhere.stop);
  const world = await startProductionWorld({ SMTP_URL: elsewhere.url });
  await world.services.database.write((tx) => queueMail(tx, mail));
  await world.runJobs();

  expect([elsewhere.connections(), elsewhere.logins(), elsewhere.mailTo(to)]).toEqual([1, 0, []]);
  expect(errorsIn(world)).toMatchObject([{ err: { message: expect.stringContaining('SMTP_URL') } }]);
});
