import { listMyApplications } from '@coulisses/contract/applications';
import { getEvent } from '@coulisses/contract/events';
import { inviteMember } from '@coulisses/contract/memberships';
import { getCase } from '@coulisses/contract/moderation';
import { getOpportunity } from '@coulisses/contract/opportunities';
import { listGuests, listMyOrders, refundOrder } from '@coulisses/contract/orders';
import { getOrganisation } from '@coulisses/contract/organisations';
import { setPortfolio } from '@coulisses/contract/portfolios';
import { getPost } from '@coulisses/contract/posts';
import { addWork, getProfile, updateProfile } from '@coulisses/contract/profiles';
import { getProject } from '@coulisses/contract/projects';
import { imagePath } from '@coulisses/contract/uploads';
import { expect } from 'vitest';
import { times } from '../../../test/answers.ts';
import { applyTo, publishOpportunity, uploadImage } from '../../../test/cast.ts';
import { publishEvent } from '../../../test/events.ts';
import { naming, noticesOf, publishPost } from '../../../test/feed.ts';
import { workInput } from '../../../test/inputs.ts';
import { decide, newModerator, sanction } from '../../../test/moderation.ts';
import { buy } from '../../../test/orders.ts';
import { startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';
import { hour } from '../../platform/clock.ts';

const statusAt = async (world, path) => (await fetch(world.url + path)).status;

/** One of everything, by a person and by their organisation, and a way to list what others can no longer open. */
async function publishEverything(world, admin, reader) {
  const { orgId } = admin;
  const [photo, workImage, postImage, cover, poster, teamImage, unattached] = await times(7, () => uploadImage(admin));
  await admin.call(updateProfile, { body: { photoId: photo.id } });
  await admin.call(addWork, { body: { ...workInput, imageIds: [workImage.id] } });
  for (const [id, name] of [
    [admin.id, 'claire'],
    [orgId, 'passage'],
  ]) {
    await admin.call(setPortfolio, { params: { id }, body: { name, isPublic: true } });
  }
  const things = {
    profile: admin,
    organisation: { id: orgId },
    post: await publishPost(admin, { imageIds: [postImage.id] }),
    teamPost: await publishPost(admin, { orgId, imageIds: [teamImage.id] }),
    project: await startProject(admin, { coverId: cover.id }),
    opportunity: await publishOpportunity(admin, { isPublic: true }),
    event: await publishEvent(admin, { imageId: poster.id }),
  };
  const endpoints = {
    profile: getProfile,
    organisation: getOrganisation,
    post: getPost,
    teamPost: getPost,
    project: getProject,
    opportunity: getOpportunity,
    event: getEvent,
  };
  const images = Object.entries({ photo, workImage, postImage, cover, poster, teamImage, unattached });
  const paths = {
    ...Object.fromEntries(images.map(([name, { id }]) => [name, imagePath(id, 'small')])),
    page: '/@claire',
    teamPage: '/@passage',
    jobPage: `/jobs/${things.opportunity.id}`,
    eventPage: `/e/${things.event.id}`,
  };

  async function gone() {
    const statuses = {};
    for (const [name, thing] of Object.entries(things)) {
      statuses[name] = (await reader.send(endpoints[name], naming(thing))).status;
    }
    for (const [name, path] of Object.entries(paths)) statuses[name] = await statusAt(world, path);
    return Object.keys(statuses)
      .filter((name) => statuses[name] !== 200)
      .sort();
  }
  return { things, gone };
}

const ofThePerson = ['profile', 'page', 'post', 'project', 'photo', 'workImage', 'postImage', 'cover', 'unattached'];
const ofTheTeam = [
  'organisation',
  'teamPage',
  'teamPost',
  'teamImage',
  'opportunity',
  'jobPage',
  'event',
  'eventPage',
  'poster',
];

test('each decision hides exactly what it should, in the app, on the website and among images, until it is reversed', async ({
  world,
}) => {
  const [moderator, admin] = await Promise.all([newModerator(world), world.admin()]);
  const { things, gone } = await publishEverything(world, admin, moderator);
  const outcomes = [
    ['post', 'remove', ['post', 'postImage']],
    ['project', 'remove', ['project', 'cover']],
    ['opportunity', 'remove', ['opportunity', 'jobPage']],
    ['event', 'remove', ['event', 'eventPage', 'poster']],
    ['organisation', 'remove', ofTheTeam],
    ['opportunity', 'suspend', ofTheTeam],
    ['profile', 'suspend', ofThePerson],
    ['post', 'suspend', ofThePerson],
  ];
  for (const [kind, decision, hidden] of outcomes) {
    const decided = await sanction(world, moderator, kind, things[kind], decision);
    expect.soft(await gone(), `${decision} ${kind}`).toEqual(hidden.toSorted());
    await decide(moderator, decided, 'restore');
    expect(await gone()).toEqual([]);
  }
});

test('a moderator still sees a removed image, by an address that lapses and opens no other', async ({ world }) => {
  const [moderator, author] = await Promise.all([newModerator(world), world.member()]);
  const [first, second] = await times(2, () => uploadImage(author));
  const removed = await sanction(
    world,
    moderator,
    'post',
    await publishPost(author, { imageIds: [first.id, second.id] }),
  );

  const [path] = (await moderator.call(getCase, naming(removed))).evidence[0].imagePaths;
  expect(await statusAt(world, path)).toBe(200);
  expect(await statusAt(world, path.replace(first.id, second.id))).toBe(404);
  world.travel(2 * hour);
  expect(await statusAt(world, path)).toBe(404);
});

test('a removed organisation invites no one, and its buyers and applicants keep what is theirs', async ({ world }) => {
  const [moderator, admin, person] = await Promise.all([newModerator(world), world.admin(), world.member()]);
  const event = await publishEvent(admin);
  const order = await buy(world, event, { email: person.email });
  await applyTo(person, await publishOpportunity(admin));
  await sanction(world, moderator, 'event', event, 'suspend');

  const invitation = { params: { id: admin.orgId }, body: { userId: person.id, role: 'member' } };
  expect((await admin.send(inviteMember, invitation)).status).toBe(404);
  expect(await noticesOf(person, 'follower')).toEqual([]);
  expect((await person.call(listMyApplications)).items).toHaveLength(1);
  expect((await person.call(listMyOrders)).items).toMatchObject([{ id: order.id }]);
  expect((await admin.call(listGuests, naming(event))).items).toMatchObject([{ id: order.id }]);
  expect((await admin.send(refundOrder, naming(order))).status).toBe(200);
});
