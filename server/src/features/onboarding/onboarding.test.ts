import { getMe } from '@coulisses/contract/account';
import { unknownCity } from '@coulisses/contract/cities';
import { completeOnboarding } from '@coulisses/contract/onboarding';
import { searchOrganisations, searchPeople } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf, refusal, statusesOf, times } from '../../../test/answers.ts';
import { identity, uploadImage } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';

const organisation = { name: 'Studio Nord', type: 'production' };

test('an account is in no search until its profile is complete', async ({ world }) => {
  const [person, other] = await Promise.all([world.account(), world.member()]);
  const found = async () => idsOf((await other.call(searchPeople)).items);
  const photoId = (await uploadImage(person)).id;
  expect(await found()).toEqual([other.id]);

  await person.call(completeOnboarding, { body: { ...identity, photoId } });

  expect(await found()).toEqual([person.id, other.id]);
  expect((await person.call(getMe)).profile).toMatchObject({ photoId, city: { name: 'Lyon' }, countryCode: 'FR' });
});

test('each fault is named beside its field, in French', async ({ world }) => {
  const person = await world.account({ language: 'fr' });
  const body = { displayName: ' A ', tradeId: 'x', fields: [], acceptTerms: false, organisation: { name: '' } };

  const answer = await person.send(completeOnboarding, { body });

  expect(answer.status).toBe(400);
  expect(answer.body.fields).toEqual({
    displayName: 'Écrivez au moins 2 caractères.',
    tradeId: 'Choisissez un métier dans la liste.',
    fields: 'Choisissez-en au moins 1.',
    cityId: 'Ce champ est obligatoire.',
    acceptTerms: 'Acceptez les conditions pour continuer.',
    'organisation.name': 'Ce champ est obligatoire.',
    'organisation.type': 'Ce champ est obligatoire.',
  });
});

test('a refused onboarding leaves neither profile nor organisation', async ({ world }) => {
  const person = await world.account();
  const answer = await person.send(completeOnboarding, { body: { ...identity, organisation, cityId: '0' } });
  expect(answer).toMatchObject(refusal(unknownCity, 'cityId'));
  expect(await person.call(getMe)).toMatchObject({ profile: null, organisations: [] });
});

test.for([
  ['with one key is answered twice', { 'idempotency-key': 'one' }, [201, 201]],
  ['with no key is refused once', {}, [201, 409]],
])('onboarding sent twice %s, and makes one organisation', async ([, headers, statuses], { world }) => {
  const person = await world.account();
  const answers = await times(2, () =>
    person.send(completeOnboarding, { body: { ...identity, organisation }, headers }),
  );
  expect(statusesOf(answers)).toEqual(statuses);
  expect((await person.call(searchOrganisations)).items).toMatchObject([organisation]);
});
