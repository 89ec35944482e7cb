import {
  answerApplicants,
  apply,
  countApplicantsLeft,
  createDocumentLink,
  exportApplicants,
  followDocumentLink,
  getApplication,
  getApplicationDocument,
  listApplicants,
  listMyApplications,
  setApplicationStatus,
  setPrivateNote,
} from '@coulisses/contract/applications';
import { applyTo, publishOpportunity, uploadDocument } from '../../cast.ts';
import { everyone, members } from '../callers.ts';

async function application({ admin, owner }) {
  const documentId = (await uploadDocument(owner)).id;
  const { id } = await applyTo(owner, await publishOpportunity(admin), { documentId });
  return { params: { id } };
}

async function withdrawnApplication(scene) {
  const request = await application(scene);
  await scene.owner.call(setApplicationStatus, { ...request, body: { status: 'withdrawn' } });
  return request;
}

async function appliedTo({ admin, owner }) {
  const { opportunity } = await applyTo(owner, await publishOpportunity(admin));
  return { params: { id: opportunity.id } };
}

const movingTo = (status) => async (scene) => ({ ...(await application(scene)), body: { status } });

const applying = (status) => async (scene) => ({
  body: { opportunityId: (await publishOpportunity(scene.admin, { status })).id, note: '' },
});

const bothSides = members(404, { owner: 200, admin: 200 });

export const rows = [
  { endpoint: apply, gives: members(201, { admin: 403 }), request: applying('open') },
  { endpoint: apply, about: 'to a draft', gives: members(404, { admin: 403 }), request: applying('draft') },
  {
    endpoint: apply,
    about: 'with the owner’s document',
    gives: members(404, { owner: 201, admin: 403 }),
    async request({ admin, owner }) {
      const [opportunity, document] = await Promise.all([publishOpportunity(admin), uploadDocument(owner)]);
      return { body: { opportunityId: opportunity.id, note: '', documentId: document.id } };
    },
  },
  { endpoint: listMyApplications, gives: members(200) },
  ...[listApplicants, exportApplicants, countApplicantsLeft].map((endpoint) => ({
    endpoint,
    gives: members(404, { admin: 200 }),
    request: appliedTo,
  })),
  {
    endpoint: answerApplicants,
    gives: members(404, { admin: 200 }),
    request: async (scene) => ({
      ...(await appliedTo(scene)),
      body: { to: 'left', status: 'declined', message: 'No.' },
    }),
  },
  {
    endpoint: setPrivateNote,
    gives: members(404, { owner: 403, admin: 204 }),
    request: async (scene) => ({ ...(await application(scene)), body: { text: 'Call back.' } }),
  },
  { endpoint: getApplication, gives: bothSides, request: application },
  {
    endpoint: setApplicationStatus,
    about: 'to shortlist',
    gives: members(404, { owner: 403, admin: 200 }),
    request: movingTo('shortlisted'),
  },
  {
    endpoint: setApplicationStatus,
    about: 'to withdraw',
    gives: members(404, { owner: 200, admin: 403 }),
    request: movingTo('withdrawn'),
  },
  { endpoint: getApplicationDocument, gives: bothSides, request: application },
  { endpoint: createDocumentLink, gives: bothSides, request: application },
  ...[getApplicationDocument, createDocumentLink].map((endpoint) => ({
    endpoint,
    about: 'after withdrawal',
    gives: members(404, { owner: 200 }),
    request: withdrawnApplication,
  })),
  {
    endpoint: followDocumentLink,
    gives: everyone(200),
    async request(scene) {
      const { path } = await scene.owner.call(createDocumentLink, await application(scene));
      return { query: { token: new URL(path, scene.world.url).searchParams.get('token') } };
    },
  },
  {
    endpoint: followDocumentLink,
    about: 'with an access token for a link',
    gives: everyone(404),
    request: async ({ owner }) => ({ query: { token: await owner.accessToken() } }),
  },
];
