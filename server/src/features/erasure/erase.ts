import type { Transaction } from '../../platform/db/database.ts';
import { projectIdsOf } from '../projects/save-project.ts';
import { personalData } from './registry.ts';

// Each lock waits for the writes that point at the row, and makes later ones find nothing.

export async function eraseProject(tx: Transaction, id: string): Promise<void> {
  const locked = await tx.db.selectFrom('projects').select('id').where('id', '=', id).forUpdate().executeTakeFirst();
  if (!locked) return;
  for (const data of Object.values(personalData)) await data.eraseProject?.(tx, id);
}

export async function eraseOrganisation(tx: Transaction, id: string): Promise<void> {
  await tx.db.selectFrom('organisations').select('id').where('id', '=', id).forUpdate().execute();
  await eraseProjectsOf(tx, id);
  for (const data of Object.values(personalData)) await data.eraseOrganisation?.(tx, id);
}

export async function eraseProjectsOf(tx: Transaction, ownerId: string): Promise<void> {
  for (const id of await projectIdsOf(tx, ownerId)) await eraseProject(tx, id);
}
