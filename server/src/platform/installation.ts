import { randomBytes } from 'node:crypto';
import { type Config, SetupError } from './config.ts';
import type { Transaction } from './db/database.ts';
import { createKeys, type Keys } from './keys.ts';

declare module './db/database.ts' {
  interface Tables {
    installation: { name: string; value: string };
  }
}

/** Records the mode and the secret on first start, and holds every later start to them. */
export async function claimInstallation(tx: Transaction, config: Config): Promise<Keys> {
  const mode = await remember(tx, 'mode', config.mode);
  if (mode !== config.mode) {
    throw new SetupError(`This database belongs to a ${mode} server, and cannot be used by a ${config.mode} one.`);
  }
  const keys = createKeys(config.secretKey ?? (await keepSecret(tx, randomBytes(32).toString('base64url'))));
  const fingerprint = keys.hash('key', 'fingerprint');
  if ((await remember(tx, 'fingerprint', fingerprint)) !== fingerprint) {
    throw new SetupError('SECRET_KEY is not what it was when this database was made. Set it back, or unset it.');
  }
  return keys;
}

/** Returns the secret that the database already has, if it has one. */
export function keepSecret(tx: Transaction, secret: string): Promise<string> {
  return remember(tx, 'secret', secret);
}

async function remember({ db }: Transaction, name: string, value: string): Promise<string> {
  await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return (await db.selectFrom('installation').select('value').where('name', '=', name).executeTakeFirstOrThrow()).value;
}
