import { Readable } from 'node:stream';
import { translate } from '@coulisses/contract/core/language';
import { readCalendar } from '@coulisses/contract/hiring';
import { addDays } from '@coulisses/contract/rules/periods';
import { nameOf } from '@coulisses/contract/summaries';
import { ICalEventStatus, ICalEventTransparency } from 'ical-generator';
import { type CalendarEntry, calendarText } from '../../platform/calendar-text.ts';
import { day, hour, second, toInstant } from '../../platform/clock.ts';
import type { Reading, Transaction } from '../../platform/db/database.ts';
import type { Download } from '../../platform/http/route.ts';
import { unguessableId } from '../../platform/ids.ts';
import { hirerIdsOf, type Options, optionsBy, optionsOn } from './access.ts';
import { partiesById } from './parties.ts';
import { type Dated, isDated } from './ranks.ts';

const entriesOfEachSide = 1000;
const history = 365 * day;

const phrases = {
  name: { en: 'Coulisses agenda', fr: 'Agenda Coulisses' },
  summary: { en: '{role} · {name}', fr: '{role} · {name}' },
  option: { en: 'Option: {role} · {name}', fr: 'Option : {role} · {name}' },
};

/** A second call keeps the address, and only brings its language up to date. */
export async function subscribe({ db, language }: Transaction, userId: string): Promise<void> {
  await db
    .insertInto('calendarSubscriptions')
    .values({ userId, token: unguessableId(), language })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ language }))
    .execute();
}

export async function unsubscribe({ db }: Transaction, userId: string): Promise<void> {
  await db.deleteFrom('calendarSubscriptions').where('userId', '=', userId).execute();
}

export async function subscriptionUrl({ db }: Reading, origin: string, userId: string): Promise<string | null> {
  const row = await db.selectFrom('calendarSubscriptions').selectAll().where('userId', '=', userId).executeTakeFirst();
  return row ? `${origin}/api${readCalendar.path}?token=${row.token}` : null;
}

/** Accepted options and bookings, on both sides. Calendar services keep a copy, so it has no pay and no message. */
export async function agendaFile(read: Reading, origin: string, userId: string): Promise<Download> {
  const { language, now } = read;
  const viewer = { id: userId };
  const rows = [
    ...(await datedAmong(read, optionsOn(read, viewer))),
    ...(await datedAmong(read, optionsBy(read, viewer, await hirerIdsOf(read, userId)))),
  ];
  const otherSideOf = (row: Dated): string => (row.userId === userId ? row.hirerId : row.userId);
  const parties = await partiesById(read, rows.map(otherSideOf));

  const entries = rows.flatMap((row): CalendarEntry[] => {
    const other = parties.get(otherSideOf(row));
    if (!other) return [];
    const booked = row.status === 'confirmed';
    return [
      {
        id: row.id,
        sequence: booked ? 1 : 0,
        allDay: true,
        start: new Date(row.from),
        // The format's end is the first day after.
        end: new Date(addDays(row.to, 1)),
        summary: translate(booked ? phrases.summary : phrases.option, language, {
          role: row.role,
          name: nameOf(other),
        }),
        url: `${origin}/options/${row.id}`,
        status: booked ? ICalEventStatus.CONFIRMED : ICalEventStatus.TENTATIVE,
        transparency: ICalEventTransparency[booked && row.userId === userId ? 'OPAQUE' : 'TRANSPARENT'],
      },
    ];
  });
  const name = translate(phrases.name, language);
  const text = calendarText({ product: 'Agenda', name, ttl: hour / second, origin, language, now }, entries);
  return { name: 'agenda.ics', stream: Readable.from([text]) };
}

async function datedAmong({ now }: Reading, options: Options): Promise<Dated[]> {
  const rows = await options
    .where('status', 'in', ['confirmed', 'accepted'])
    .where((eb) => eb('status', '!=', 'accepted').or('expiresAt', '>', now))
    .where('to', '>=', toInstant(now - history).slice(0, 10))
    .orderBy('to', 'desc')
    .limit(entriesOfEachSide)
    .execute();
  return rows.filter(isDated);
}
