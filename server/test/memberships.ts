// Shortcuts for tests that need a team and no more. Those about teams go through the routes, with teams.ts.

export const join = (world, orgId, person, role = 'admin') =>
  world.services.database.write(({ db, now }) =>
    db.insertInto('memberships').values({ orgId, userId: person.id, role, createdAt: now }).execute(),
  );

export const leave = (world, orgId, person) =>
  world.services.database.write(({ db }) =>
    db.deleteFrom('memberships').where('orgId', '=', orgId).where('userId', '=', person.id).execute(),
  );
