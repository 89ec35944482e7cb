import {
  createPost,
  deletePost,
  getPost,
  giveBravo,
  listBravos,
  listPosts,
  replacePost,
  withdrawBravo,
} from '@coulisses/contract/posts';
import { uploadImage } from '../../cast.ts';
import { naming, publishPost } from '../../feed.ts';
import { startProject } from '../../teams.ts';
import { members } from '../callers.ts';

const text = 'Opening night.';

const ownersPost = async ({ owner }) => naming(await publishPost(owner));
const organisationsPost = async ({ admin }) => naming(await publishPost(admin, { orgId: admin.orgId }));
const rewriting = (post) => async (scene) => ({ ...(await post(scene)), body: { text } });
const blocked = { blocked: 404 };

export const rows = [
  { endpoint: createPost, gives: members(201), request: () => ({ body: { text } }) },
  {
    endpoint: createPost,
    about: 'as an organisation',
    gives: members(403, { admin: 201 }),
    request: ({ admin }) => ({ body: { text, orgId: admin.orgId } }),
  },
  {
    endpoint: createPost,
    about: 'on the owner’s project',
    gives: members(403, { blocked: 404, owner: 201 }),
    request: async ({ owner }) => ({ body: { text, projectId: (await startProject(owner)).id } }),
  },
  {
    endpoint: createPost,
    about: 'with the owner’s image',
    gives: members(404, { owner: 201 }),
    request: async ({ owner }) => ({ body: { text, imageIds: [(await uploadImage(owner)).id] } }),
  },
  {
    endpoint: listPosts,
    gives: members(200, blocked),
    async request(scene) {
      await ownersPost(scene);
      return { query: { sourceId: scene.owner.id } };
    },
  },
  ...[getPost, withdrawBravo, listBravos].map((endpoint) => ({
    endpoint,
    gives: members(200, blocked),
    request: ownersPost,
  })),
  { endpoint: giveBravo, gives: members(200, { owner: 403, ...blocked }), request: ownersPost },
  { endpoint: giveBravo, about: 'to an organisation', gives: members(200, { admin: 403 }), request: organisationsPost },
  { endpoint: replacePost, gives: members(403, { owner: 200, ...blocked }), request: rewriting(ownersPost) },
  {
    endpoint: replacePost,
    about: 'of an organisation',
    gives: members(403, { admin: 200 }),
    request: rewriting(organisationsPost),
  },
  { endpoint: deletePost, gives: members(403, { owner: 204, ...blocked }), request: ownersPost },
  {
    endpoint: deletePost,
    about: 'of an organisation',
    gives: members(403, { admin: 204 }),
    request: organisationsPost,
  },
];
