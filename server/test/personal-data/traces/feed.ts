import { applaud, publishPost, startFollowing } from '../../feed.ts';
import { join } from '../../memberships.ts';
import { startProject } from '../../teams.ts';

export async function leave({ world, person, marker, photo }) {
  const other = await world.admin();
  await startFollowing(person, other);
  await startFollowing(other, person);
  await applaud(person, await publishPost(other));

  const project = await startProject(person);
  await startFollowing(other, project);
  const imageId = await photo('postImage');
  const post = await publishPost(person, {
    text: marker('postText'),
    projectId: project.id,
    imageIds: [imageId],
    imageDescriptions: { [imageId]: marker('postImageDescription') },
  });
  await applaud(other, post);

  await join(world, other.orgId, person);
  await publishPost(person, {
    orgId: other.orgId,
    text: marker('organisationPost'),
    imageIds: [await photo('organisationPostImage')],
  });
}

export const stays = ['organisationPost', 'organisationPostImage'].map((label) => ({
  label,
  tables: ['posts'],
  because: 'A post made for an organisation is the organisation’s.',
}));
