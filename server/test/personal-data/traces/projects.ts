import { deleteProject } from '@coulisses/contract/projects';
import { creditOn, propose, recruit, startProject } from '../../teams.ts';

export async function leave({ world, person, marker, photo }) {
  const [lead, crew] = await Promise.all([world.admin(), world.member()]);
  const [coverId, imageId] = [await photo('projectCover'), await photo('projectImage')];
  const own = await startProject(person, {
    title: marker('projectTitle'),
    summary: marker('projectSummary'),
    coverId,
    imageIds: [imageId],
    imageDescriptions: { [imageId]: marker('projectImageDescription') },
  });
  await propose(person, own, person, marker('ownRole'));
  await propose(person, own, crew);
  await creditOn(person, await startProject(person, { title: marker('crewedProjectTitle') }), crew);

  const [joined, deleted] = await Promise.all([startProject(lead), startProject(lead)]);
  await creditOn(lead, joined, person, marker('confirmedRole'));
  await propose(lead, joined, person, marker('invitedRole'));
  await propose(person, joined, person, marker('claimedRole'));
  await creditOn(lead, deleted, person, marker('plainRole'));
  await lead.call(deleteProject, { params: { id: deleted.id } });

  await recruit(lead, person, 'admin');
  const companys = await startProject(lead, { orgId: lead.orgId });
  await creditOn(person, companys, crew);
  await propose(person, companys, crew, 'Sound');
}

export const stays = [
  { label: 'crewedProjectTitle', tables: ['credits'], because: 'The crew keep their credits, as plain text.' },
];
