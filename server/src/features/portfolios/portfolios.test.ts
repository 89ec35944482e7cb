import { deleteAccount } from '@coulisses/contract/account';
import { invalidInput } from '@coulisses/contract/core/problem';
import { deleteOrganisation } from '@coulisses/contract/organisations';
import { getPortfolio, nameTaken, setPortfolio } from '@coulisses/contract/portfolios';
import { createPost } from '@coulisses/contract/posts';
import { addWork, updateProfile } from '@coulisses/contract/profiles';
import { imagePath } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { refusal, statusesOf, times } from '../../../test/answers.ts';
import { publishOpportunity, uploadImage } from '../../../test/cast.ts';
import { publishEvent } from '../../../test/events.ts';
import { takeDown } from '../../../test/feed.ts';
import { workInput } from '../../../test/inputs.ts';
import { visit } from '../../../test/orders.ts';
import { textOf } from '../../../test/selling.ts';
import { askSchool, creditOn, propose, school, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

const request = (id, name, body = {}) => ({ params: { id }, body: { name, isPublic: true, ...body } });
const publish = (person, name, body) => person.call(setPortfolio, request(person.id, name, body));
const htmlOf = async (world, path, headers) => (await visit(world, path, headers)).text();
const statusesAt = (world, paths) => Promise.all(paths.map(async (path) => (await visit(world, path)).status));

async function sculptor(world) {
  const person = await world.member({ displayName: 'Maëlle d’Été' });
  const image = await uploadImage(person);
  const work = await person.call(addWork, { body: { ...workInput, imageIds: [image.id] } });
  const paths = ['', '/', `/${work.id}`, `/${image.id}/full.jpg`, '/cv.pdf'].map((path) => `/@maelle${path}`);
  return { person, image, paths };
}

test('a page, its works, images and CV are public only while it is switched on', async ({ world }) => {
  const { person, image, paths } = await sculptor(world);
  const everywhere = (status) => paths.map(() => status);
  expect(await person.call(getPortfolio, { params: person })).toMatchObject({ name: 'maelle-d-ete', isPublic: false });
  await person.call(setPortfolio, { params: person, body: { name: 'maelle' } });
  expect(await statusesAt(world, paths)).toEqual(everywhere(404));

  expect((await publish(person, ' @Maelle ')).url).toBe(`${world.services.config.publicUrl}/@maelle`);
  expect(await statusesAt(world, paths)).toEqual(everywhere(200));
  expect(await htmlOf(world, '/@MAELLE')).not.toContain('noindex');
  expect(await htmlOf(world, '/sitemap.xml')).toContain('/@maelle<');
  expect((await visit(world, paths[3])).headers.get('x-robots-tag')).toBeNull();
  expect((await visit(world, imagePath(image.id, 'full'))).headers.get('x-robots-tag')).toBe('noindex');

  await publish(person, 'maelle', { isPublic: false });
  expect(await statusesAt(world, paths)).toEqual(everywhere(404));
  expect(await htmlOf(world, '/sitemap.xml')).not.toContain('maelle');

  await publish(person, 'maelle');
  await takeDown(world, person);
  expect(await statusesAt(world, paths)).toEqual(everywhere(404));
});

test('a link’s preview has the name, the trade and a work, and markup stays text', async ({ world }) => {
  const { person, image } = await sculptor(world);
  const bio = '</script><b>"Granit"</b>';
  await person.call(updateProfile, { body: { bio } });
  await publish(person, 'maelle', { contactEmail: 'Galerie@example.test' });
  const html = await htmlOf(world, '/@maelle', { 'accept-language': 'fr' });

  expect(html).toContain('<meta property="og:title" content="Maëlle d’Été"');
  expect(html).toContain(
    `<meta property="og:image" content="${world.services.config.publicUrl}/@maelle/${image.id}/medium.jpg"`,
  );
  expect(html).toMatch(/og:description" content="[^"]+ · Lyon\. /);
  expect(html).toContain('Réalisations');
  expect(html).toContain('href="mailto:galerie@example.test"');
  expect(html).not.toContain('<b>"Granit');
  expect(JSON.parse(html.match(/ld\+json">(.+?)<\/script>/)[1])).toMatchObject({ '@type': 'Person', description: bio });
});

test('a page shows no other person, no sign-in address, nothing pending and no other image', async ({ world }) => {
  const { person } = await sculptor(world);
  const [lead, head] = await Promise.all([
    world.member({ displayName: 'Private Lead' }),
    world.admin({ organisation: school }),
  ]);
  await creditOn(lead, await startProject(lead, { title: 'Solstice' }), person);
  await propose(person, await startProject(lead, { title: 'Only claimed' }), person);
  await askSchool(person, head.orgId);
  const [posted, loose, theirs] = await Promise.all([uploadImage(person), uploadImage(person), uploadImage(lead)]);
  await person.call(createPost, { body: { text: 'For members', imageIds: [posted.id] } });
  const work = await lead.call(addWork, { body: { ...workInput, imageIds: [theirs.id] } });
  await publish(person, 'maelle');

  const html = await htmlOf(world, '/@maelle');
  expect(html).toMatch(/Solstice.+Confirmed/);
  expect(html.match(/Confirmed/g)).toHaveLength(1);
  for (const secret of ['Private Lead', 'Only claimed', 'For members', person.email])
    expect(html).not.toContain(secret);
  const paths = [...[posted, loose, theirs].map(({ id }) => `/@maelle/${id}/full.jpg`), `/@maelle/${work.id}`];
  expect(await statusesAt(world, paths)).toEqual([404, 404, 404, 404]);
});

test('an address has one holder, and is free again once they have left', async ({ world }) => {
  const people = await times(5, () => world.member({ displayName: 'Camille Roux' }));
  const ask = (person, name) => person.send(setPortfolio, request(person.id, name));
  const answers = await Promise.all(people.map((person) => ask(person, 'camille-roux')));
  expect(statusesOf(answers)).toEqual([200, 409, 409, 409, 409]);

  const [holder, other] = [200, 409].map((wanted) => people[answers.findIndex(({ status }) => status === wanted)]);
  expect((await other.call(getPortfolio, { params: other })).name).toBe('camille-roux-2');
  await publish(other, 'roux');
  for (const name of ['Camille-Roux', 'coulisses'])
    expect(await ask(other, name)).toMatchObject(refusal(nameTaken, 'name'));
  for (const name of ['ab', 'été', 'a b c', '-roux', 'a/b', 'x'.repeat(41)])
    expect(await ask(other, name)).toMatchObject(refusal(invalidInput, 'name'));
  expect(await statusesAt(world, ['/@roux'])).toEqual([200]);

  await holder.call(deleteAccount, { body: { confirm: 'DELETE' } });
  expect(await statusesAt(world, ['/@camille-roux'])).toEqual([404]);
  expect((await ask(other, 'camille-roux')).status).toBe(200);
});

test('an organisation’s page has its projects, events and public opportunities, and not its team', async ({
  world,
}) => {
  const admin = await world.admin();
  const { orgId } = admin;
  await admin.call(updateProfile, { body: { displayName: 'Private Admin' } });
  const cover = await uploadImage(admin);
  const project = await startProject(admin, { orgId, title: 'Solstice', coverId: cover.id });
  await publishEvent(admin, { title: 'Nocturnes' });
  await publishOpportunity(admin, { title: 'Open to all', isPublic: true });
  await publishOpportunity(admin, { title: 'Members only' });
  await admin.call(setPortfolio, request(orgId, 'passage'));

  const text = await textOf(visit(world, '/@passage'));
  expect(text).toMatch(/Solstice.+Nocturnes.+Open to all/);
  expect(text).not.toMatch(/Members only|Private Admin/);
  const paths = [`/@passage/${project.id}`, `/@passage/${cover.id}/small.jpg`, '/@passage/cv.pdf'];
  expect(await statusesAt(world, paths)).toEqual([200, 200, 404]);
  await takeDown(world, project);
  expect(await statusesAt(world, paths)).toEqual([404, 404, 404]);
});

test('a deleted organisation gives its address back', async ({ world }) => {
  const admin = await world.admin();
  await admin.call(setPortfolio, request(admin.orgId, 'passage'));
  await admin.call(deleteOrganisation, { params: { id: admin.orgId } });
  expect((await publish(admin, 'passage')).name).toBe('passage');
});
