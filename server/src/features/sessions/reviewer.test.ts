import { requestCode, tooManyTries, verifyCode, wrongCode } from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import { refusal, times } from '../../../test/answers.ts';
import { startWorld, test } from '../../../test/world.ts';

const reviewer = { REVIEWER_EMAIL: 'Review@Example.test', REVIEWER_CODE: '407193' };

async function signIn(world, email, code = reviewer.REVIEWER_CODE) {
  const { requestId } = await world.visitor.call(requestCode, { body: { email } });
  return world.visitor.send(verifyCode, { body: { requestId, code } });
}

test('there is no reviewer by default', async ({ world }) => {
  expect(await signIn(world, 'review@example.test')).toMatchObject(refusal(wrongCode));
});

test('the reviewer’s code opens that address alone, again and again, with no mail', async () => {
  const world = await startWorld(reviewer);
  const [first, second] = await times(2, () => signIn(world, 'review@example.test'));

  expect([first.status, second.body.accountId]).toEqual([200, first.body.accountId]);
  expect(await world.mailTo('review@example.test')).toEqual([]);
  expect(await signIn(world, 'anouk@example.test')).toMatchObject(refusal(wrongCode));
});

test('guesses at the reviewer’s code are capped like any other', async () => {
  const world = await startWorld(reviewer);
  for (const _ of [1, 2]) {
    await times(10, () => signIn(world, 'review@example.test', '000000'));
    world.travel(3_600_000);
  }
  expect(await signIn(world, 'review@example.test')).toMatchObject(refusal(tooManyTries));
});

test('half of the setting is refused', async () => {
  await expect(startWorld({ REVIEWER_CODE: '407193' })).rejects.toThrow('Set both REVIEWER_EMAIL and REVIEWER_CODE');
});
