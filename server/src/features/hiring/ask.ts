import { statusMoved } from '@coulisses/contract/applications';
import type { Body } from '@coulisses/contract/core/endpoint';
import { limitReached, notAllowed, tooManyRequests } from '@coulisses/contract/core/problem';
import { type askOption, datePassed, type makeOffer, ownDays } from '@coulisses/contract/hiring';
import { openStatuses } from '@coulisses/contract/rules/option-status';
import { day } from '../../platform/clock.ts';
import type { Transaction } from '../../platform/db/database.ts';
import { toJson } from '../../platform/db/json.ts';
import type { Viewer } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { type Limit, spend } from '../../platform/limits.ts';
import { Refusal } from '../../platform/refusal.ts';
import { visibleApplication } from '../applications/access.ts';
import { prepareOffer } from '../applications/offers.ts';
import { chosenCity } from '../cities/gazetteer.ts';
import { endOfDay } from '../opportunities/deadline.ts';
import { holdOrganisation } from '../organisations/access.ts';
import { visibleUser } from '../profiles/access.ts';
import { representedHirer } from './access.ts';
import { tell } from './notices.ts';
import { lockCalendar } from './settle.ts';
import type { OptionRow } from './tables.ts';

const requestsPerDay: Limit = { name: 'options', max: 500, windowMs: day };
const openPerHirerAndPerson = 50;

type Parties = Pick<OptionRow, 'userId' | 'hirerId' | 'projectId' | 'applicationId'>;

export async function askToHold(tx: Transaction, viewer: Viewer, body: Body<typeof askOption>): Promise<string> {
  const { userId, projectId = null } = body;
  if (userId === viewer.id) throw new Refusal(ownDays);
  const hirerId = await representedHirer(tx, viewer, body);
  await lockCalendar(tx, userId);
  return addRequest(tx, viewer, { userId, hirerId, projectId, applicationId: null }, body);
}

export async function offerWork(
  tx: Transaction,
  viewer: Viewer,
  applicationId: string,
  terms: Body<typeof makeOffer>,
): Promise<string> {
  const { application, opportunity, side } = await visibleApplication(tx, viewer, applicationId);
  const userId = application.applicantId;
  if (side !== 'admin' || !opportunity.orgId) throw new Refusal(notAllowed);
  if (!userId) throw new Refusal(statusMoved);
  const { id: hirerId } = await holdOrganisation(tx, opportunity.orgId);
  await lockCalendar(tx, userId);
  const project = tx.db
    .selectFrom('projects')
    .select('id')
    .where('id', '=', opportunity.projectId ?? '');
  const projectId = (await project.forKeyShare().executeTakeFirst())?.id ?? null;
  await prepareOffer(tx, applicationId, hirerId);
  return addRequest(tx, viewer, { userId, hirerId, projectId, applicationId }, terms);
}

/** It never looks at the person's days: a refusal would tell of someone who has not opted in. */
async function addRequest(
  tx: Transaction,
  viewer: Viewer,
  parties: Parties,
  { role, pay, message, from, to, ...terms }: Body<typeof makeOffer>,
): Promise<string> {
  const { db, now } = tx;
  const { cityId } = await visibleUser(tx, viewer, parties.userId);
  const overAt = to ? endOfDay(to, chosenCity(cityId).timeZone) : Number.POSITIVE_INFINITY;
  if (overAt <= now) throw new Refusal(datePassed, { field: 'to' });
  const expiresAt = Math.min(Date.parse(terms.expiresAt), overAt);
  if (expiresAt <= now) throw new Refusal(datePassed, { field: 'expiresAt' });
  await checkLimits(tx, viewer, parties);

  const option = await db
    .insertInto('options')
    .values({
      ...parties,
      id: newId(now),
      authorId: viewer.id,
      status: 'requested',
      from,
      to,
      expiresAt,
      updatedAt: now,
      role,
      pay: pay && toJson(pay),
      message,
      reason: '',
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await tell(tx, 'person', option, option.applicationId ? 'offered' : 'asked');
  return option.id;
}

async function checkLimits(tx: Transaction, viewer: Viewer, { userId, hirerId }: Parties): Promise<void> {
  const open = await tx.db
    .selectFrom('options')
    .select('id')
    .where((eb) => eb.and({ userId, hirerId }))
    .where('status', 'in', openStatuses)
    .execute();
  if (open.length >= openPerHirerAndPerson) {
    throw new Refusal(limitReached, { values: { limit: openPerHirerAndPerson } });
  }
  if ((await spend(tx, requestsPerDay, viewer.id)) < 0) throw new Refusal(tooManyRequests);
}
