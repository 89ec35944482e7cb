import { integer, optional, primaryId, reference, type Schema, text } from '../platform/db/schema.ts';

export function events(schema: Schema): void {
  runsAndDates(schema);
  orders(schema);
  archivedOrders(schema);
  door(schema);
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
    { indexes: [['orgId'], ['projectId'], ['cityId', 'id', 'field']] },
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
      indexes: [
        ['runId', 'startsAt'],
        ['endsAt', 'startsAt'],
        ['startsAt', 'id', 'endsAt', 'runId'],
      ],
    },
  );
  schema.table(
    'outsideBookings',
    { eventId: reference('events', 'cascade'), reference: text, places: integer, timestamp: integer },
    { primaryKey: ['eventId', 'reference'] },
  );
  schema.table('sellers', { id: primaryId, accountId: text, canCharge: integer }, { unique: [['accountId']] });
}

function orders(schema: Schema): void {
  schema.table(
    'orders',
    {
      id: primaryId,
      eventId: reference('events'),
      channel: text,
      status: text,
      name: text,
      email: text,
      searchKey: text,
      language: text,
      lines: text,
      places: integer,
      total: integer,
      dueAtDoor: integer,
      currency: text,
      network: optional(text),
      releaseAt: optional(integer),
      accountId: optional(text),
      checkoutId: optional(text),
      checkoutUrl: optional(text),
      disowned: integer,
      createdAt: integer,
    },
    {
      indexes: [
        ['eventId', 'id'],
        ['email', 'eventId'],
      ],
    },
  );
  schema.raw(
    `create index "orders_held_by_network" on "orders" ("eventId", "network", "places") where "network" is not null`,
  );
  schema.raw(`create index "orders_held" on "orders" ("releaseAt") where "releaseAt" is not null`);
  schema.raw(`create index "orders_lapsed" on "orders" ("createdAt") where "status" = 'lapsed'`);
  schema.table(
    'tickets',
    {
      id: primaryId,
      orderId: reference('orders', 'cascade'),
      eventId: text,
      serial: integer,
      code: text,
      category: text,
      price: integer,
      payAtDoor: integer,
    },
    { unique: [['code'], ['eventId', 'serial']], indexes: [['orderId']] },
  );
  schema.table(
    'payments',
    {
      id: primaryId,
      orderId: reference('orders', 'cascade'),
      accountId: text,
      chargeId: text,
      amount: integer,
      currency: text,
      boughtPlaces: integer,
      refund: optional(text),
      failedRefunds: integer,
      createdAt: integer,
    },
    { unique: [['chargeId']], indexes: [['orderId']] },
  );
  schema.table(
    'waitingList',
    { id: primaryId, eventId: reference('events'), email: text, language: text, calledAt: optional(integer) },
    { unique: [['email', 'eventId']], indexes: [['eventId', 'id']] },
  );
}

function archivedOrders(schema: Schema): void {
  schema.table(
    'archivedOrders',
    {
      id: primaryId,
      orgId: text,
      seller: text,
      title: text,
      startsAt: integer,
      name: text,
      email: text,
      lines: text,
      firstSerial: optional(integer),
      places: integer,
      currency: text,
      paidByCard: integer,
      refunded: integer,
      takenAtDoor: integer,
      chargeIds: optional(text),
      disowned: integer,
      createdAt: integer,
    },
    { indexes: [['orgId'], ['email'], ['startsAt']] },
  );
}

function door(schema: Schema): void {
  schema.table(
    'admissions',
    { ticketId: reference('tickets', 'cascade'), scanId: text, outcome: text, at: integer },
    { primaryKey: ['ticketId', 'scanId'] },
  );
  schema.raw(`create unique index "admissions_once" on "admissions" ("ticketId") where "outcome" = 'admitted'`);
  // No reference to the date, which a lower feature deletes: these rows are swept instead.
  schema.table(
    'doorKeepers',
    { eventId: text, userId: reference('users') },
    { primaryKey: ['eventId', 'userId'], indexes: [['userId']] },
  );
}
