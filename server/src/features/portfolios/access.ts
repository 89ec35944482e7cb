import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { lockStandingOrganisation, managedOrganisation } from '../organisations/access.ts';
import { lockOwnProfile, visibleUser } from '../profiles/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { PortfolioRow } from './tables.ts';

/** The viewer, or an organisation that they run. */
export async function managedOwner(read: Reading, viewer: Viewer, id: string): Promise<{ id: string; name: string }> {
  if (id !== viewer.id) return managedOrganisation(read, viewer, id);
  return { id, name: (await visibleUser(read, viewer, id)).displayName };
}

export function lockManagedOwner(tx: Transaction, viewer: Viewer, id: string): Promise<{ id: string }> {
  return id === viewer.id ? lockOwnProfile(tx, viewer) : lockStandingOrganisation(tx, viewer, id);
}

const switchedOn = ({ db }: Reading) =>
  db.selectFrom('portfolios').where('isPublic', '=', 1).where(visibleTo(undefined, 'portfolios.id'));

/** A page that is switched off, or whose owner is suspended, answers as one that never was. */
export async function publicPortfolio(read: Reading, name: string): Promise<PortfolioRow> {
  return found(await switchedOn(read).selectAll().where('name', '=', name.toLowerCase()).executeTakeFirst());
}

export async function publicPortfolioNames(read: Reading, limit: number): Promise<string[]> {
  return (await switchedOn(read).select('name').orderBy('name').limit(limit).execute()).map(({ name }) => name);
}

/** Those of an organisation. A person's own projects are not on their page. */
export function shownProjects({ db }: Reading, orgId: string) {
  return db
    .selectFrom('projects')
    .where('ownerId', 'in', db.selectFrom('organisations').select('id').where('id', '=', orgId))
    .where(visibleTo(undefined, 'projects.id'));
}

/** Only what the page shows is open at its address: the portrait or logo, and the images of works or projects. */
export async function publicImageId(read: Reading, name: string, imageId: string): Promise<string> {
  const { id } = await publicPortfolio(read, name);
  const works = read.db.selectFrom('works').select('id').where('userId', '=', id);
  const projects = shownProjects(read, id).select('id');
  const shown = await read.db
    .selectFrom('attachments')
    .select('uploadId')
    .where('uploadId', '=', imageId)
    .where((eb) => eb('holderId', '=', id).or('holderId', 'in', works).or('holderId', 'in', projects))
    .executeTakeFirst();
  return found(shown).uploadId;
}
