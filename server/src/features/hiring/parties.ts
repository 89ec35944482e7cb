import type { OrganisationSummary, PersonSummary } from '@coulisses/contract/summaries';
import type { Reading } from '../../platform/db/database.ts';
import { organisationsById, peopleById } from '../summaries/queries.ts';

export type Party = OrganisationSummary | PersonSummary;

/** Each id is an organisation's or a person's. */
export async function partiesById(read: Reading, ids: string[]): Promise<Map<string, Party>> {
  return new Map<string, Party>([...(await organisationsById(read, ids)), ...(await peopleById(read, ids))]);
}

export function nameOf(party: Party): string {
  return 'displayName' in party ? party.displayName : party.name;
}
