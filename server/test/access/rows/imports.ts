import {
  confirmImport,
  correctImport,
  deleteSource,
  getImport,
  listSources,
  previewAddress,
  previewFile,
  refreshSource,
} from '@coulisses/contract/imports';
import { addressRequest, fileRequest, keepSource, preview, rss, siteFor } from '../../imports.ts';
import { members } from '../callers.ts';

const table = 'Titre;Ville\nRégisseur lumière;Lyon';
const feedFor = async (world) => `${(await siteFor(world, { '/feed': rss({ title: 'Machiniste' }) })).url}/feed`;

const previewed =
  (body) =>
  async ({ admin }) => ({ params: { id: (await preview(admin, table)).id }, body });
const kept = async ({ world, admin }) => ({ params: await keepSource(admin, await feedFor(world)) });

export const rows = [
  { endpoint: previewFile, gives: members(403, { admin: 201 }), request: ({ admin }) => fileRequest(admin, table) },
  {
    endpoint: previewAddress,
    gives: members(403, { admin: 201 }),
    request: async ({ world, admin }) => addressRequest(admin, await feedFor(world)),
  },
  { endpoint: getImport, gives: members(404, { admin: 200 }), request: previewed() },
  {
    endpoint: correctImport,
    gives: members(404, { admin: 200 }),
    request: previewed({ dateOrder: 'day-first', row: { index: 0, field: 'music' } }),
  },
  { endpoint: confirmImport, gives: members(404, { admin: 200 }), request: previewed({ isPublic: true }) },
  {
    endpoint: listSources,
    gives: members(404, { admin: 200 }),
    request: ({ admin }) => ({ params: { id: admin.orgId } }),
  },
  { endpoint: refreshSource, gives: members(404, { admin: 200 }), request: kept },
  { endpoint: deleteSource, gives: members(404, { admin: 204 }), request: kept },
];
