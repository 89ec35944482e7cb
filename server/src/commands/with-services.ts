import { openServices } from '../open-services.ts';
import { readConfig } from '../platform/config.ts';
import type { Services } from '../platform/services.ts';

/** Runs an operator's command on the server's own settings, whether or not the server is running. */
export async function withServices(work: (services: Services) => Promise<void>): Promise<void> {
  const config = readConfig(process.env, { local: !process.env.PUBLIC_URL });
  const { services } = await openServices(config, { clock: Date.now, output: process.stderr });
  await work(services).finally(services.database.close);
}
