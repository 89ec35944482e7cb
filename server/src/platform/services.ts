import type { Logger } from 'pino';
import type { Config } from './config.ts';
import type { Database } from './db/database.ts';
import type { Fetcher } from './fetcher.ts';
import type { FileStore } from './files/file-store.ts';
import type { Keys } from './keys.ts';
import type { Mailer } from './mail/mailer.ts';
import type { Payments } from './payments/payments.ts';
import type { PushGateway } from './push/gateway.ts';

/** What routes and jobs reach the outside through. `main.ts` builds it. */
export interface Services {
  config: Config;
  log: Logger;
  database: Database;
  keys: Keys;
  mailer: Mailer;
  push: PushGateway;
  /** Missing on a production server without Stripe's keys. */
  payments: Payments | undefined;
  files: FileStore;
  /** Fetches addresses that users give. */
  fetcher: Fetcher;
}
