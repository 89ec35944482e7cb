import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function events(schema: Schema): void {
  runsAndDates(schema);
}

function runsAndDates(schema: Schema): void {
  schema.table(
    'runs',
    {
      id: primaryId,
      orgId: reference('organisations'),
      projectId: optional(reference('projects')),
      title: text,
      field: text,
      imageId: optional(text),
      cityId: text,
      timeZone: text,
      venueName: text,
      address: text,
      boxOffice: text,
      ticketTypes: text,
      outsideUrl: optional(text),
      outsidePrice: optional(text),
      reportKeyVersion: integer,
      createdAt: integer,
      description: text,
    },
    { indexes: [['orgId'], ['projectId'], ['cityId']] },
  );
  schema.table(
    'events',
    {
      id: primaryId,
      runId: reference('runs'),
      startsAt: integer,
      endsAt: integer,
      capacity: optional(integer),
      sold: integer,
      held: integer,
      lastSerial: integer,
      revision: integer,
      cancelledAt: optional(integer),
    },
    {
      indexes: [['runId', 'startsAt'], ['endsAt']],
    },
  );
  schema.table(
    'outsideBookings',
    { eventId: reference('events', 'cascade'), reference: text, places: integer, timestamp: integer },
    { primaryKey: ['eventId', 'reference'] },
  );
  schema.table('sellers', { id: primaryId, accountId: text, canCharge: integer }, { unique: [['accountId']] });
}
