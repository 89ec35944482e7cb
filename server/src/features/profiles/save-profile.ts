import type { Body } from '@coulisses/contract/core/endpoint';
import type { identityInput, updateProfile } from '@coulisses/contract/profiles';
import type * as z from 'zod';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import { indexProfile } from './index-profile.ts';
import type { UserRow } from './tables.ts';

/** Says whether it made one: an account has a single profile. */
export async function createProfile(
  tx: Transaction,
  userId: string,
  identity: z.infer<typeof identityInput>,
): Promise<boolean> {
  const { displayName, tradeId, tradeForm = 'both', cityId, fields, photoId } = identity;
  const user = await tx.db
    .insertInto('users')
    .values({
      id: userId,
      displayName,
      tradeId,
      tradeForm,
      furtherTradeIds: toJson<string[]>([]),
      fields: toJson(fields),
      cityId,
      bio: '',
      skills: toJson<string[]>([]),
      links: toJson([]),
      termsAcceptedAt: tx.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
  if (user) await changeProfile(tx, user, { cityId, photoId });
  return user !== undefined;
}

export async function changeProfile(
  tx: Transaction,
  user: UserRow,
  changes: Body<typeof updateProfile>,
): Promise<void> {
  const { fields, skills, links, furtherTradeIds = fromJson(user.furtherTradeIds), ...plain } = changes;
  const { cityId, photoId, tradeId = user.tradeId } = plain;
  if (cityId) chosenCity(cityId);
  await screenWords(tx, { kind: 'profile', id: user.id }, [user.displayName, changes]);
  if (photoId !== undefined) {
    const uploadIds = photoId ? [photoId] : [];
    await setAttachments(tx, { holderId: user.id, userId: user.id, kind: 'image', uploadIds, field: 'photoId' });
  }
  await tx.db
    .updateTable('users')
    .set({
      ...plain,
      furtherTradeIds: toJson(furtherTradeIds.filter((id) => id !== tradeId)),
      fields: fields && toJson(fields),
      skills: skills && toJson(skills),
      links: links && toJson(links),
    })
    .where('id', '=', user.id)
    .execute();
  await indexProfile(tx, user.id);
}
