import {
  addCareerEntry,
  addWork,
  deleteCareerEntry,
  deleteWork,
  getProfile,
  getWork,
  replaceCareerEntry,
  replaceWork,
  updateProfile,
} from '@coulisses/contract/profiles';
import { uploadImage } from '../../cast.ts';
import { careerInput, workInput } from '../../inputs.ts';
import { members } from '../callers.ts';

const work = (body) => async (scene) => ({
  params: { id: (await scene.owner.call(addWork, { body: workInput })).id },
  body,
});

const careerEntry = (body) => async (scene) => ({
  params: { id: (await scene.owner.call(addCareerEntry, { body: careerInput })).id },
  body,
});

export const rows = [
  {
    endpoint: getProfile,
    gives: members(200, { blocked: 404 }),
    request: ({ owner }) => ({ params: { id: owner.id } }),
  },
  {
    endpoint: getProfile,
    about: 'of an account with no profile',
    gives: members(404),
    request: ({ account }) => ({ params: { id: account.id } }),
  },
  { endpoint: updateProfile, gives: members(200), request: () => ({ body: { bio: 'On tour.' } }) },
  {
    endpoint: updateProfile,
    about: 'with the owner’s photo',
    gives: members(404, { owner: 200 }),
    request: async ({ owner }) => ({ body: { photoId: (await uploadImage(owner)).id } }),
  },
  { endpoint: addCareerEntry, gives: members(201), request: () => ({ body: careerInput }) },
  { endpoint: replaceCareerEntry, gives: members(404, { owner: 200 }), request: careerEntry(careerInput) },
  { endpoint: deleteCareerEntry, gives: members(404, { owner: 204 }), request: careerEntry() },
  { endpoint: addWork, gives: members(201), request: () => ({ body: workInput }) },
  {
    endpoint: addWork,
    about: 'with the owner’s image',
    gives: members(404, { owner: 201 }),
    request: async ({ owner }) => ({ body: { ...workInput, imageIds: [(await uploadImage(owner)).id] } }),
  },
  { endpoint: getWork, gives: members(200, { blocked: 404 }), request: work() },
  { endpoint: replaceWork, gives: members(403, { blocked: 404, owner: 200 }), request: work(workInput) },
  { endpoint: deleteWork, gives: members(403, { blocked: 404, owner: 204 }), request: work() },
];
