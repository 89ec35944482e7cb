import {
  apply,
  getApplicationDocument,
  listMyApplications,
  setApplicationStatus,
} from '@coulisses/contract/applications';
import { listNotifications } from '@coulisses/contract/notifications';
import { expect } from 'vitest';
import { applyTo, publishOpportunity, uploadDocument } from '../../../test/cast.ts';
import { test } from '../../../test/world.ts';

test('a shortlisted applicant sees the status and is notified in their language', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member({ language: 'fr' })]);
  const opportunity = await publishOpportunity(admin);
  const document = await uploadDocument(applicant);
  const { id } = await applyTo(applicant, opportunity, { documentId: document.id });

  await admin.call(setApplicationStatus, { params: { id }, body: { status: 'shortlisted' } });

  expect((await applicant.call(listMyApplications)).items).toMatchObject([{ id, status: 'shortlisted' }]);
  expect((await applicant.call(listNotifications)).items).toMatchObject([{ title: 'Candidature présélectionnée' }]);
  expect(await admin.call(getApplicationDocument, { params: { id } })).toHaveLength(2000);
});

test('of two simultaneous applications by one person, one is kept', async ({ world }) => {
  const [admin, applicant] = await Promise.all([world.admin(), world.member()]);
  const body = { opportunityId: (await publishOpportunity(admin)).id, note: '' };

  const answers = await Promise.all([applicant.send(apply, { body }), applicant.send(apply, { body })]);

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);
});
