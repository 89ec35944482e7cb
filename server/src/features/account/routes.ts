import { deleteAccount, exportMyData, getMe, type Me } from '@coulisses/contract/account';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { type Route, route } from '../../platform/http/route.ts';
import { found } from '../../platform/refusal.ts';
import { cityById } from '../cities/gazetteer.ts';
import { personalData } from '../erasure/registry.ts';
import { organisationsOf } from '../organisations/queries.ts';
import { eraseAccount } from './delete-account.ts';

export const routes: Route[] = [
  route(getMe, async ({ viewer, read }) => ({
    ...found(await read.db.selectFrom('accounts').selectAll().where('id', '=', viewer.id).executeTakeFirst()),
    profile: await ownProfile(read, viewer.id),
    organisations: await organisationsOf(read, viewer.id),
  })),

  route(exportMyData, async ({ viewer, read }) => {
    const exported: Record<string, unknown> = {};
    for (const [name, data] of Object.entries(personalData)) exported[name] = await data.export(read, viewer.id);
    return exported;
  }),

  route(deleteAccount, ({ viewer, write }) => write((tx) => eraseAccount(tx, viewer.id))),
];

async function ownProfile({ db, language }: Reading, userId: string): Promise<Me['profile']> {
  const user = await db.selectFrom('users').selectAll().where('id', '=', userId).executeTakeFirst();
  if (!user) return null;
  const city = found(cityById(user.cityId, language));
  return { ...user, fields: fromJson(user.fields), city, countryCode: city.countryCode };
}
