import { contactNotAdmin, type OrganisationInput } from '@coulisses/contract/organisations';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { Refusal } from '../../platform/refusal.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { indexEntry } from '../search-index/entries.ts';
import { setAttachments } from '../uploads/attachments.ts';
import { screenWords } from '../word-filter/filter.ts';
import { isAdmin } from './access.ts';
import { addMember } from './change-team.ts';

export async function foundOrganisation(tx: Transaction, founderId: string, input: OrganisationInput): Promise<string> {
  const id = newId(tx.now);
  await tx.db
    .insertInto('organisations')
    .values({ ...input, id, fields: toJson(input.fields), contactId: founderId, createdAt: tx.now })
    .execute();
  await addMember(tx, id, founderId, 'admin');
  await rewriteOrganisation(tx, founderId, id, input);
  return id;
}

export async function rewriteOrganisation(
  tx: Transaction,
  userId: string,
  id: string,
  input: OrganisationInput & { contactId?: string },
): Promise<void> {
  const { name, type, description, cityId, fields, logoId, contactId } = input;
  chosenCity(cityId);
  if (contactId && !(await isAdmin(tx, { id: contactId }, id))) {
    throw new Refusal(contactNotAdmin, { field: 'contactId' });
  }
  await tx.db
    .updateTable('organisations')
    .set({ ...input, fields: toJson(fields) })
    .where('id', '=', id)
    .execute();
  await screenWords(tx, { kind: 'organisation', id }, input);
  await setAttachments(tx, { holderId: id, userId, kind: 'image', uploadIds: logoId ? [logoId] : [], field: 'logoId' });
  const facets = { field: fields, city: cityId, type };
  await indexEntry(tx, { id, kind: 'organisation', name, texts: [description], facets });
}
