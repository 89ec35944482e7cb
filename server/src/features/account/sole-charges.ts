import type { SoleCharge } from '@coulisses/contract/account';
import type { Reading } from '../../platform/db/database.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { whatIsOwed } from '../orders/owed.ts';
import { adminIdsOf, organisationsOf } from '../organisations/queries.ts';
import { membersOf } from '../organisations/team-queries.ts';
import { inOrder, visiblePeopleById } from '../summaries/queries.ts';

/** The organisations that would be left without an admin. Deletion checks again, under their locks. */
export async function soleChargesOf(read: Reading, viewer: Viewer): Promise<SoleCharge[]> {
  const charges: SoleCharge[] = [];
  for (const organisation of await organisationsOf(read, viewer.id)) {
    if (organisation.role !== 'admin' || (await adminIdsOf(read, organisation.id)).length > 1) continue;
    const others = (await membersOf(read, viewer, organisation.id))
      .map(({ id }) => id)
      .filter((id) => id !== viewer.id);
    charges.push({
      organisation,
      successors: inOrder(others, await visiblePeopleById(read, viewer, others)),
      obstacle: (await whatIsOwed(read, organisation.id))?.toReply(read.language).message ?? null,
    });
  }
  return charges;
}
