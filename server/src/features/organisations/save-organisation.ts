import type { Field } from '@coulisses/contract/fields';
import type { organisationBasics } from '@coulisses/contract/organisations';
import type * as z from 'zod';
import type { Transaction } from '../../platform/db/database.ts';
import { fromJson, toJson } from '../../platform/db/json.ts';
import { newId } from '../../platform/ids.ts';
import { chosenCity, cityNames } from '../cities/gazetteer.ts';
import { indexEntry } from '../search-index/entries.ts';
import type { OrganisationRow } from './tables.ts';

type Founding = z.infer<typeof organisationBasics> & { cityId: string; fields: Field[] };

export async function foundOrganisation(tx: Transaction, founderId: string, founding: Founding): Promise<string> {
  chosenCity(founding.cityId);
  const row = {
    ...founding,
    id: newId(tx.now),
    fields: toJson(founding.fields),
    logoId: null,
    contactId: founderId,
    createdAt: tx.now,
  };
  await tx.db.insertInto('organisations').values(row).execute();
  await tx.db
    .insertInto('memberships')
    .values({ orgId: row.id, userId: founderId, role: 'admin', createdAt: tx.now })
    .execute();
  await indexOrganisation(tx, row);
  return row.id;
}

function indexOrganisation(tx: Transaction, { id, name, description, cityId, fields }: OrganisationRow): Promise<void> {
  const facets = { field: fromJson(fields), city: cityId };
  return indexEntry(tx, { id, kind: 'organisation', name, texts: [description, ...cityNames(cityId)], facets });
}
