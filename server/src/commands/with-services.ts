import { openServices } from '../open-services.ts';
import { openExistingStore } from '../operations/store.ts';
import { type Config, readConfig } from '../platform/config.ts';
import type { Services } from '../platform/services.ts';

/** A command takes the server's own settings. */
export function commandConfig(): Config {
  return readConfig(process.env, { local: !process.env.PUBLIC_URL });
}

/** Runs an operator's command, whether or not the server is running. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const config = commandConfig();
  await (await openExistingStore(config, Date.now)).database.close();
  const { services } = await openServices(config, { clock: Date.now, output: process.stderr });
  await work(services).finally(services.database.close);
}
