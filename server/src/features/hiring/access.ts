import { notAllowed } from '@coulisses/contract/core/problem';
import type { OptionSide } from '@coulisses/contract/rules/option-status';
import type { SelectQueryBuilder } from 'kysely';
import type { Reading, Tables, Transaction } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { reaches } from '../applications/offers.ts';
import { holdOrganisation, representedOrganisation } from '../organisations/access.ts';
import { administeredIds } from '../organisations/queries.ts';
import { holdProject } from '../projects/access.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import type { OptionRow } from './tables.ts';

export interface SeenOption {
  option: OptionRow;
  side: OptionSide;
}

export type Options = SelectQueryBuilder<Tables, 'options', OptionRow>;

/** Those in whose name a person hires: themselves, for their own projects, and the organisations that they run. */
export async function hirerIdsOf(read: Reading, userId: string): Promise<string[]> {
  return [userId, ...(await administeredIds(read, userId))];
}

export function optionsOn({ db }: Reading, person: { id: string }): Options {
  return db.selectFrom('options').selectAll().where('userId', '=', person.id).where(reaches(person));
}

/** A block leaves the hirer only bookings, past or present. No one is on both sides of an option. */
export function optionsBy({ db }: Reading, viewer: { id: string }, hirerIds: string[]): Options {
  return db
    .selectFrom('options')
    .selectAll()
    .where('hirerId', 'in', hirerIds)
    .where('userId', '!=', viewer.id)
    .where((eb) => eb.or([eb('confirmedAt', 'is not', null), visibleTo(viewer, 'options.userId', 'options.hirerId')]));
}

export async function visibleOption(read: Reading, viewer: Viewer, id: string): Promise<SeenOption> {
  const own = await optionsOn(read, viewer).where('id', '=', id).executeTakeFirst();
  if (own) return { option: own, side: 'person' };
  const asked = optionsBy(read, viewer, await hirerIdsOf(read, viewer.id)).where('id', '=', id);
  return { option: found(await asked.executeTakeFirst()), side: 'hirer' };
}

/** Who asks: the organisation if one is named, and else the project's owner. The viewer must run each one named. */
export async function representedHirer(
  tx: Transaction,
  viewer: Viewer,
  { orgId, projectId }: { orgId?: string | null; projectId?: string | null },
): Promise<string> {
  if (orgId) await representedOrganisation(tx, viewer, orgId);
  const project = projectId ? await holdProject(tx, viewer, projectId) : undefined;
  if (project && !project.viewerRuns) throw new Refusal(notAllowed, { field: 'projectId' });
  if (!orgId && project?.ownerType === 'org') await holdOrganisation(tx, project.ownerId);
  return found(orgId ?? project?.ownerId);
}

/** The address of a suspended person's agenda gives nothing. */
export async function subscriber({ db }: Reading, token: string): Promise<Tables['calendarSubscriptions']> {
  const subscription = await db
    .selectFrom('calendarSubscriptions')
    .selectAll()
    .where('token', '=', token)
    .where(visibleTo(undefined, 'calendarSubscriptions.userId'))
    .executeTakeFirst();
  return found(subscription);
}
