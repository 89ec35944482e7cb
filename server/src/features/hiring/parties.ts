import type { KnownPerson, OrganisationSummary } from '@coulisses/contract/summaries';
import type { Reading } from '../../platform/db/database.ts';
import { nameOnly, organisationsById, peopleById, visiblePeopleById } from '../summaries/queries.ts';

export type Party = OrganisationSummary | KnownPerson;

/** Each id is an organisation's or a person's. */
export async function partiesById(read: Reading, ids: string[]): Promise<Map<string, Party>> {
  return new Map<string, Party>([...(await organisationsById(read, ids)), ...(await peopleById(read, ids))]);
}

/** For showing them. A booking outlasts a block, and then keeps only the name. */
export async function partiesSeenBy(read: Reading, viewer: { id: string }, ids: string[]): Promise<Map<string, Party>> {
  const seen = await visiblePeopleById(read, viewer, ids);
  const organisations = await organisationsById(read, ids);
  const others = await peopleById(
    read,
    ids.filter((id) => !seen.has(id) && !organisations.has(id)),
  );
  const named = [...others].map(([id, person]) => [id, nameOnly(person)] as const);
  return new Map<string, Party>([...seen, ...organisations, ...named]);
}
