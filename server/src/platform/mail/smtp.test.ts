import { expect, test } from 'vitest';
import { startProductionWorld } from '../../../test/production.ts';

test('a person signs in with a code delivered over SMTP', async () => {
  const world = await startProductionWorld();
  const person = await world.member({ language: 'fr' });
  expect(await world.mailTo(person.email)).toMatchObject([
    { from: { name: 'Coulisses', address: 'hello@coulisses.example.test' }, recipients: [person.email] },
  ]);
});
