import type { Clash, Option } from '@coulisses/contract/hiring';
import { type OptionStatus, openStatuses } from '@coulisses/contract/rules/option-status';
import { overlap } from '@coulisses/contract/rules/periods';
import { nameOf } from '@coulisses/contract/summaries';
import { toInstant } from '../../platform/clock.ts';
import type { Reading } from '../../platform/db/database.ts';
import { fromJson } from '../../platform/db/json.ts';
import { markedPeriods } from '../availability/queries.ts';
import { reachableOrgIds } from '../organisations/queries.ts';
import { projectsById } from '../summaries/queries.ts';
import { partiesById, partiesSeenBy } from './parties.ts';
import { commitmentsOf, isDated, sharingDays } from './ranks.ts';
import type { OptionRow } from './tables.ts';

/** An option has lapsed from its expiry on, whether or not the job has been by. */
export function statusAt({ status, expiresAt }: OptionRow, now: number): OptionStatus {
  return openStatuses.includes(status) && expiresAt <= now ? 'lapsed' : status;
}

export async function shapeOptions(read: Reading, viewer: { id: string }, rows: OptionRow[]): Promise<Option[]> {
  const [parties, projects, warnings, reachable] = await Promise.all([
    partiesSeenBy(
      read,
      viewer,
      rows.flatMap(({ userId, hirerId }) => [userId, hirerId]),
    ),
    projectsById(
      read,
      viewer,
      rows.flatMap(({ projectId }) => projectId ?? []),
    ),
    warningsFor(read, viewer.id, rows),
    reachableOrgIds(
      read,
      viewer,
      rows.map(({ hirerId }) => hirerId),
    ),
  ]);
  return rows.flatMap((row) => {
    const [person, hirer] = [parties.get(row.userId), parties.get(row.hirerId)];
    if (!person || !('displayName' in person) || !hirer) return [];
    const { id, applicationId, role, message, from, to, endedBy, reason } = row;
    const status = statusAt(row, read.now);
    const other = row.userId === viewer.id ? hirer : person;
    return {
      ...{ id, applicationId, role, message, from, to, endedBy, reason, status, person, hirer },
      side: row.userId === viewer.id ? 'person' : 'hirer',
      // Across a block, a person is only a name.
      canMessage: 'displayName' in other ? 'city' in other : reachable.has(other.id),
      project: projects.get(row.projectId ?? '') ?? null,
      pay: row.pay && fromJson(row.pay),
      expiresAt: toInstant(row.expiresAt),
      wasConfirmed: row.confirmedAt !== null,
      rank: status === 'accepted' ? row.rank : null,
      ...(warnings.get(id) ?? { clashes: [], onBusyDays: false }),
    };
  });
}

type Warnings = Pick<Option, 'clashes' | 'onBusyDays'>;

/** Only about the viewer's own days, and only where there is still something to decide. */
async function warningsFor(read: Reading, userId: string, rows: OptionRow[]): Promise<Map<string, Warnings>> {
  const open = rows
    .filter(isDated)
    .filter((row) => row.userId === userId && openStatuses.includes(statusAt(row, read.now)));
  const [since] = open.map(({ from }) => from).sort();
  if (!since) return new Map();
  const [commitments, busy] = await Promise.all([commitmentsOf(read, userId, since), markedPeriods(read, userId)]);
  const hirers = await partiesById(
    read,
    commitments.all.map(({ hirerId }) => hirerId),
  );
  return new Map(
    open.map((option) => {
      const clashes = sharingDays(commitments, option).flatMap(({ id, hirerId, from, to, status }): Clash[] => {
        const hirer = hirers.get(hirerId);
        const fits = commitments.fit(option, { id });
        return hirer ? [{ id, hirerName: nameOf(hirer), from, to, booked: status === 'confirmed', fits }] : [];
      });
      return [option.id, { clashes, onBusyDays: busy.some((period) => overlap(period, option)) }];
    }),
  );
}
