import { getApplication, listApplicants } from '@coulisses/contract/applications';
import { block, listBlocked, unblock } from '@coulisses/contract/blocks';
import { listCollaborators, listProjectCredits } from '@coulisses/contract/credits';
import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import { listFollowers, listFollowing } from '@coulisses/contract/follows';
import { askOption, makeOffer } from '@coulisses/contract/hiring';
import { inviteMember, listMembers } from '@coulisses/contract/memberships';
import { listConversations, startConversation } from '@coulisses/contract/messages';
import { listNotifications } from '@coulisses/contract/notifications';
import { listBravos, listPosts } from '@coulisses/contract/posts';
import { getRequests } from '@coulisses/contract/requests';
import { searchPeople, searchProjects } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf } from '../../../test/answers.ts';
import { applyTo, publishOpportunity } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { applaud, naming, publishPost, startFollowing, takeDown } from '../../../test/feed.ts';
import { join } from '../../../test/memberships.ts';
import { creditOn, invite, startProject } from '../../../test/teams.ts';
import { test } from '../../../test/world.ts';

/** The other person crosses the reader's path in every way there is. Gives a way to name the lists that show them. */
async function entangle(world, reader, other) {
  const friend = await world.admin();
  const shared = await startProject(friend);
  const [opportunity, post] = await Promise.all([publishOpportunity(reader), publishPost(friend)]);
  for (const person of [reader, other]) await creditOn(friend, shared, person);
  await Promise.all([
    startFollowing(reader, other),
    startFollowing(reader, shared),
    startFollowing(other, reader),
    startFollowing(other, friend),
    startFollowing(friend, other),
    publishPost(other, { projectId: shared.id }),
    startProject(other, { title: other.displayName }),
    applaud(other, post),
    applyTo(other, opportunity),
    invite(other, reader),
    join(world, friend.orgId, other, 'member'),
    say(other, await converse(other, reader)),
  ]);

  const lists = {
    feed: [getFeed],
    projectPosts: [listPosts, { query: { sourceId: shared.id } }],
    bravos: [listBravos, naming(post)],
    ownFollowers: [listFollowers, naming(reader)],
    followers: [listFollowers, naming(friend)],
    following: [listFollowing, naming(friend)],
    people: [searchPeople, { query: { q: other.displayName } }],
    projects: [searchProjects, { query: { q: other.displayName } }],
    credits: [listProjectCredits, naming(shared)],
    workedWith: [listCollaborators, naming(reader)],
    team: [listMembers, { params: { id: friend.orgId } }],
    applicants: [listApplicants, naming(opportunity)],
    invitations: [getRequests],
    conversations: [listConversations],
    notifications: [listNotifications],
  };
  async function showing(more = {}) {
    const names = [];
    for (const [name, request] of Object.entries({ ...lists, ...more })) {
      if (JSON.stringify(await reader.call(...request)).includes(other.displayName)) names.push(name);
    }
    return names;
  }
  expect(await showing()).toEqual(Object.keys(lists));
  return showing;
}

const partings = {
  'is blocked by the reader': (_, reader, other) => reader.call(block, naming(other)),
  'blocks the reader': (_, reader, other) => other.call(block, naming(reader)),
  'is suspended': (world, _, other) => takeDown(world, other),
};

test.for(Object.entries(partings))('someone who %s leaves every list at once', async ([, part], { world }) => {
  const [reader, other] = await Promise.all([world.admin(), world.admin({ displayName: 'Zéphyrin Quill' })]);
  const showing = await entangle(world, reader, other);
  await part(world, reader, other);
  expect(await showing({ suggestions: [listSuggestions] })).toEqual([]);
});

test('a block tells no one, is undone only by its maker, and does not bring follows back', async ({ world }) => {
  const [reader, other] = await Promise.all([world.admin(), world.admin({ displayName: 'Zéphyrin Quill' })]);
  const showing = await entangle(world, reader, other);
  const toldOf = async () => [
    idsOf((await other.call(listNotifications)).items),
    (await world.mailTo(other.email)).length,
  ];
  await world.runJobs();
  const [noticesBefore, mailsBefore] = await toldOf();

  await reader.call(block, naming(other));
  const [notices, mails] = await toldOf();
  expect([notices.filter((id) => !noticesBefore.includes(id)), mails]).toEqual([[], mailsBefore]);
  expect((await reader.call(listBlocked)).items).toMatchObject([{ id: other.id, conversationId: expect.any(String) }]);
  expect((await other.call(listBlocked)).items).toEqual([]);

  await other.call(unblock, naming(reader));
  expect(await showing()).toEqual([]);
  await reader.call(unblock, naming(other));
  expect(await showing()).toEqual(expect.arrayContaining(['people', 'applicants', 'conversations', 'invitations']));
  expect(await showing()).not.toContain('ownFollowers');
});

test('someone blocked gets no further by acting for an organisation, whose other admins are not affected', async ({
  world,
}) => {
  const [person, admin, deputy] = await Promise.all([world.member(), world.admin(), world.member()]);
  await join(world, admin.orgId, deputy);
  await person.call(block, naming(admin));
  const application = await applyTo(person, await publishOpportunity(admin));
  const terms = { role: 'Sound', from: '2027-03-12', to: '2027-03-15', expiresAt: '2027-02-01T12:00:00Z' };
  const attempts = [
    [getApplication, naming(application)],
    [startConversation, { body: { applicationId: application.id } }],
    [inviteMember, { params: { id: admin.orgId }, body: { userId: person.id, role: 'member' } }],
    [askOption, { body: { ...terms, orgId: admin.orgId, userId: person.id } }],
    [makeOffer, { ...naming(application), body: terms }],
  ];
  const statusesFor = (caller) => Promise.all(attempts.map(async (attempt) => (await caller.send(...attempt)).status));

  expect(await statusesFor(admin)).toEqual([404, 404, 404, 404, 404]);
  expect((await admin.call(listNotifications)).items).toEqual([]);
  expect(await statusesFor(deputy)).toEqual([200, 201, 201, 201, 201]);
});
