import { getApplication, listApplicants } from '@coulisses/contract/applications';
import { block, listBlocked, unblock } from '@coulisses/contract/blocks';
import { listCollaborators, listProjectCredits } from '@coulisses/contract/credits';
import { getFeed, listSuggestions } from '@coulisses/contract/feed';
import { listFollowers, listFollowing } from '@coulisses/contract/follows';
import { askOption, getOption, makeOffer } from '@coulisses/contract/hiring';
import { inviteMember, listMembers } from '@coulisses/contract/memberships';
import { getConversation, listConversations, startConversation } from '@coulisses/contract/messages';
import { listNotifications } from '@coulisses/contract/notifications';
import { listBravos, listPosts } from '@coulisses/contract/posts';
import { updateProfile } from '@coulisses/contract/profiles';
import { getRequests } from '@coulisses/contract/requests';
import { searchPeople, searchProjects } from '@coulisses/contract/search';
import { expect } from 'vitest';
import { idsOf } from '../../../test/answers.ts';
import { applyTo, cities, publishOpportunity, uploadImage } from '../../../test/cast.ts';
import { converse, say } from '../../../test/chat.ts';
import { applaud, naming, publishPost, startFollowing, takeDown } from '../../../test/feed.ts';
import { book, move } from '../../../test/hiring.ts';
import { join } from '../../../test/memberships.ts';
import { report } from '../../../test/moderation.ts';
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

test.for(Object.entries(partings))('someone who %s leaves every list at once', async ([how, part], { world }) => {
  const [reader, other] = await Promise.all([world.admin(), world.admin({ displayName: 'Zéphyrin Quill' })]);
  const showing = await entangle(world, reader, other);
  await part(world, reader, other);
  const keptToReport = how === 'blocks the reader' ? ['conversations'] : [];
  expect(await showing({ suggestions: [listSuggestions] })).toEqual(keptToReport);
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

test('someone whose harasser blocks them first finds the conversation, reports it and blocks back', async ({
  world,
}) => {
  const [person, harasser] = await Promise.all([world.member(), world.member()]);
  await say(harasser, await converse(harasser, person), 'I know where you live.');
  await harasser.call(block, naming(person));

  const [conversation] = (await person.call(listConversations)).items;
  await report(person, 'message', conversation, { seq: conversation.lastMessage.seq, reason: 'harassment' });
  await person.call(block, naming(conversation.other));
  await harasser.call(unblock, naming(person));

  expect(await harasser.call(getConversation, naming(conversation))).toMatchObject({ open: false });
});

test('nothing that outlasts a block shows where the other has moved, or their new photo', async ({ world }) => {
  const [person, harasser] = await Promise.all([world.member(), world.admin()]);
  const [conversation, booking] = [await converse(harasser, person), await book(harasser, person)];
  await say(harasser, conversation);
  await person.call(block, naming(harasser));
  await harasser.call(block, naming(person));

  await person.call(updateProfile, { body: { cityId: cities.montreal, photoId: (await uploadImage(person)).id } });

  const name = { id: person.id, displayName: person.displayName, photoId: null };
  expect((await harasser.call(getConversation, naming(conversation))).other).toEqual(name);
  expect((await harasser.call(getOption, naming(booking))).person).toEqual(name);
  expect((await harasser.call(listBlocked)).items).toEqual([{ ...name, conversationId: conversation.id }]);
});

test.for(['person', 'hirer'])(
  'across a block, the %s cancels a booking without passing a reason',
  async (side, { world }) => {
    const [person, hirer] = await Promise.all([world.member(), world.admin()]);
    const booking = await book(hirer, person);
    const [harasser, other] = side === 'person' ? [person, hirer] : [hirer, person];
    await other.call(block, naming(harasser));

    await move(harasser, booking, 'cancelled', { reason: 'You will never work again.' });

    expect(await other.call(getOption, naming(booking))).toMatchObject({ status: 'cancelled', reason: '' });
  },
);
