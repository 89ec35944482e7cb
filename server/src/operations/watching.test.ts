import { requestCode } from '@coulisses/contract/sessions';
import { expect } from 'vitest';
import { emptyBucket, withS3 } from '../../test/bucket.ts';
import { command } from '../../test/operator.ts';
import { startProductionWorld } from '../../test/production.ts';
import { emptyStorage } from '../../test/storage.ts';
import { startWorld, test } from '../../test/world.ts';

const askForCode = (world, email) => world.visitor.call(requestCode, { body: { email } });

test('a reply carries the id under which its request is logged', async ({ world }) => {
  const id = (await fetch(`${world.url}/health`)).headers.get('x-request-id');
  await world.stop();
  expect(world.output.map((line) => JSON.parse(line))).toContainEqual(expect.objectContaining({ reqId: id }));
});

test('metrics count requests, the queue and failed mail, on their own port alone', async () => {
  const world = await startProductionWorld({ METRICS_PORT: '0' });
  world.smtp.refuse('recipient', 550);
  await askForCode(world, 'gone@example.test');
  await world.runJobs();
  await askForCode(world, 'waiting@example.test');
  world.travel(3000);

  const metrics = await (await fetch(`http://127.0.0.1:${world.metricsPort}/metrics`)).text();

  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'coulisses_database_up 1',
      'coulisses_mail_failed 1',
      'coulisses_job_wait_seconds 3',
      'coulisses_jobs{name="deliver-urgent-mail",state="due"} 1',
      'coulisses_request_seconds_count{method="POST",route="/api/auth/code",status="200"} 2',
    ]),
  );
  expect(await (await fetch(`${world.url}/metrics`)).text()).not.toContain('coulisses_');
  expect((await startWorld()).metricsPort).toBeUndefined();
});

test('the operator lists a failed job and has it run again', async () => {
  const world = await startProductionWorld();
  world.travel('2020-01-01T00:00:00Z');
  world.smtp.refuse('recipient', 451);
  await askForCode(world, 'maelle@example.test');
  await world.runJobs();
  world.smtp.recover();

  const { output } = await command(world.settings, 'jobs', 'list');
  const [, id] = /^(\S+) {2}deliver-urgent-mail {2}Error at attempt 1, next try/.exec(output);
  expect((await command(world.settings, 'jobs', 'retry', 'unknown')).code).toBe(1);
  expect((await command(world.settings, 'jobs', 'retry', id)).output).toBe('Jobs queued again: 1.\n');

  world.travel(new Date().toISOString());
  expect(await world.mailTo('maelle@example.test')).toHaveLength(1);
  expect((await command(world.settings, 'jobs', 'list')).output).toBe('No job has failed.\n');
});

test('the doctor names each part that is wrong, without its password', async () => {
  const world = await startProductionWorld({ SECRET_KEY: 'a'.repeat(32) });
  const verdicts = ({ output }) =>
    Object.fromEntries([...output.matchAll(/^(\w+) +(ok|FAULT)/gm)].map((line) => line.slice(1)));
  expect(verdicts(await command(world.settings, 'doctor'))).toEqual({
    Settings: 'ok',
    Database: 'ok',
    Mail: 'ok',
    Storage: 'ok',
  });

  world.smtp.refuse('login', 535);
  const unwell = await command({ ...world.settings, SECRET_KEY: 'b'.repeat(32) }, 'doctor');
  expect(verdicts(unwell)).toMatchObject({ Database: 'FAULT', Mail: 'FAULT', Storage: 'ok' });
  expect(unwell).toEqual({ code: 1, output: expect.not.stringMatching(/p(@|%40)ss/) });
});

test.runIf(withS3)('the doctor finds a wrong key for the bucket', async () => {
  const settings = { ...(await emptyStorage()), ...(await emptyBucket()) };
  expect((await command(settings, 'doctor')).output).toMatch(/Storage +ok/);
  expect((await command({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' }, 'doctor')).output).toMatch(/Storage +FAULT/);
});
