import type { Me } from '@coulisses/contract/account';
import type { Organisation } from '@coulisses/contract/organisations';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { prepared } from '../../platform/db/prepared.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { citySummary } from '../cities/gazetteer.ts';
import { organisationsById, visiblePeopleById } from '../summaries/queries.ts';
import { visibleTo } from '../visibility/visible-to.ts';
import { roleIn } from './access.ts';
import type { OrganisationRow } from './tables.ts';

export async function loadOrganisation(read: Reading, viewer: Viewer, row: OrganisationRow): Promise<Organisation> {
  return {
    ...row,
    fields: fromJson(row.fields),
    city: citySummary(row.cityId, read.language),
    answerRate: (await answerRatesById(read, [row.id])).get(row.id) ?? null,
    canMessage: await isReachable(read, viewer, row.id),
    viewerRole: await roleIn(read, viewer, row.id),
  };
}

/** For a notice, which may still name an organisation that a moderator has removed. */
export async function organisationName({ db }: Reading, id: string): Promise<string> {
  const { name } = await db.selectFrom('organisations').select('name').where('id', '=', id).executeTakeFirstOrThrow();
  return name;
}

const answerRates = prepared((db, { orgIds }: { orgIds: string[] }) =>
  db.selectFrom('answerRates').selectAll().where('id', 'in', orgIds),
);

export async function answerRatesById(read: Reading, orgIds: string[]): Promise<Map<string, number | null>> {
  const rows = await answerRates(read, { orgIds });
  return new Map(rows.map(({ id, percent }) => [id, percent]));
}

export async function organisationsOf(read: Reading, userId: string): Promise<Me['organisations']> {
  const memberships = await read.db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .execute();
  const organisations = await organisationsById(
    read,
    memberships.map(({ orgId }) => orgId),
  );
  return memberships.flatMap(({ orgId, role }) => {
    const organisation = organisations.get(orgId);
    return organisation ? [{ ...organisation, role }] : [];
  });
}

/** Longest-standing first. */
export async function adminIdsOf({ db }: Reading, orgId: string): Promise<string[]> {
  const admins = await db
    .selectFrom('memberships')
    .select('userId')
    .where('orgId', '=', orgId)
    .where('role', '=', 'admin')
    .orderBy('createdAt')
    .orderBy('userId')
    .execute();
  return admins.map(({ userId }) => userId);
}

/** The admins who hear of what a person sends to the organisation: a block holds here too. */
export async function reachableAdminIds(read: Reading, person: { id: string }, orgId: string): Promise<string[]> {
  return [...(await visiblePeopleById(read, person, await adminIdsOf(read, orgId))).keys()];
}

const answeringAdmins = (db: Reading['db'], viewerId: string | undefined) =>
  db
    .selectFrom('memberships')
    .select('orgId')
    .where('role', '=', 'admin')
    .where(visibleTo(viewerId ? { id: viewerId } : undefined, 'memberships.userId'));

const reachable = prepared((db, { orgIds, viewerId }: { orgIds: string[]; viewerId: string | undefined }) =>
  answeringAdmins(db, viewerId).where('orgId', 'in', orgIds),
);

const oneAnsweringAdmin = prepared((db, { orgId, viewerId }: { orgId: string; viewerId: string | undefined }) =>
  answeringAdmins(db, viewerId).where('orgId', '=', orgId).limit(1),
);

/** Those with someone to answer for them: an admin who is neither suspended nor across a block from the viewer. */
export async function reachableOrgIds(
  read: Reading,
  viewer: { id: string } | undefined,
  orgIds: string[],
): Promise<Set<string>> {
  return new Set((await reachable(read, { orgIds, viewerId: viewer?.id })).map(({ orgId }) => orgId));
}

export async function isReachable(read: Reading, viewer: { id: string } | undefined, orgId: string): Promise<boolean> {
  return (await oneAnsweringAdmin(read, { orgId, viewerId: viewer?.id })).length > 0;
}

/** The organisations that a person runs. */
export async function administeredIds({ db }: Reading, userId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('orgId')
    .where('userId', '=', userId)
    .where('role', '=', 'admin')
    .execute();
  return rows.map(({ orgId }) => orgId);
}
