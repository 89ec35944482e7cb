import {
  confirmEmailChange,
  createArchiveLink,
  deleteAccount,
  exportMyData,
  followArchiveLink,
  getMe,
  listSoleCharges,
  type Me,
  requestEmailChange,
} from '@coulisses/contract/account';
import type { Language } from '@coulisses/contract/core/language';
import { notFound } from '@coulisses/contract/core/problem';
import { minute } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { found, Refusal } from '../../platform/refusal.ts';
import { cityById } from '../cities/gazetteer.ts';
import { isModerator } from '../moderation/moderators.ts';
import { organisationsOf } from '../organisations/queries.ts';
import { viewerOfSession } from '../sessions/gate.ts';
import { isVisibleTo } from '../visibility/visible-to.ts';
import { changeEmail, sendChangeCode } from './change-email.ts';
import { eraseAccount } from './delete-account.ts';
import { countExport, openArchive, openData } from './export.ts';
import { soleChargesOf } from './sole-charges.ts';

export const routes: Route[] = [
  route(getMe, async ({ viewer, read }) => ({
    ...found(await read.db.selectFrom('accounts').selectAll().where('id', '=', viewer.id).executeTakeFirst()),
    profile: await ownProfile(read, viewer.id),
    organisations: await organisationsOf(read, viewer.id),
    suspended: !(await isVisibleTo(read, undefined, viewer.id)),
    isModerator: await isModerator(read, viewer.id),
  })),

  route(requestEmailChange, async ({ body, viewer, services, write }) => ({
    requestId: await write((tx) => sendChangeCode(tx, services, { ...body, accountId: viewer.id })),
  })),

  route(confirmEmailChange, async ({ body, viewer, read, services }) => {
    const proof = { ...body, accountId: viewer.id };
    const refusal = await services.database.write((tx) => changeEmail(tx, services, proof), read.language);
    if (refusal) throw refusal;
  }),

  route(exportMyData, async ({ viewer, read, write }) => {
    await write((tx) => countExport(tx, viewer.id));
    return openData(read, viewer.id);
  }),

  route(createArchiveLink, async ({ viewer, read, services, write }) => {
    await write((tx) => countExport(tx, viewer.id));
    const claims = { sid: viewer.sessionId, language: read.language };
    return {
      path: `/api${followArchiveLink.path}?token=${services.keys.signToken('archive', claims, read.now + minute)}`,
    };
  }),

  route(followArchiveLink, async ({ query, read, services }) => {
    const claims = services.keys.readToken('archive', query.token, read.now);
    if (typeof claims === 'string') throw new Refusal(notFound);
    const viewer = found(await viewerOfSession(read, claims.sid ?? ''));
    return openArchive({ ...read, language: claims.language as Language }, services.files, viewer.id);
  }),

  route(listSoleCharges, async ({ viewer, read }) => ({ items: await soleChargesOf(read, viewer), nextCursor: null })),

  route(deleteAccount, ({ viewer, read, services }) =>
    services.database.write((tx) => eraseAccount(tx, viewer.id), read.language),
  ),
];

async function ownProfile({ db, language }: Reading, userId: string): Promise<Me['profile']> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) return null;
  const city = found(cityById(user.cityId, language));
  return { ...user, fields: fromJson(user.fields), city, countryCode: city.countryCode };
}
