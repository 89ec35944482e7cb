import { notAllowed } from '@coulisses/contract/core/problem';
import type { Field } from '@coulisses/contract/fields';
import type { OrganisationType } from '@coulisses/contract/summaries';
import type { Transaction } from '../../platform/db/database.ts';
import { Refusal } from '../../platform/refusal.ts';
import { foundOrganisation } from '../organisations/save-organisation.ts';
import type { UserRow } from '../profiles/tables.ts';
import type { ProjectRow } from './tables.ts';

const usualTypes: Partial<Record<Field, OrganisationType>> = { cinema: 'production', 'performing-arts': 'company' };

/** Founds an organisation from a person's locked project, and hands the project to it. */
export async function incorporateProject(tx: Transaction, lead: UserRow, project: ProjectRow): Promise<string> {
  if (project.ownerId !== lead.id) throw new Refusal(notAllowed);
  const ownerId = await foundOrganisation(tx, lead.id, {
    name: project.title,
    type: usualTypes[project.field] ?? 'other',
    description: project.summary,
    cityId: lead.cityId,
    fields: [project.field],
    logoId: null,
  });
  await tx.db.updateTable('projects').set({ ownerId, ownerType: 'org' }).where('id', '=', project.id).execute();
  return ownerId;
}
