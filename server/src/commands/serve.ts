import { type RunningServer, startServer } from '../main.ts';
import type { Surroundings } from '../open-services.ts';
import { second } from '../platform/clock.ts';
import type { Config } from '../platform/config.ts';

/** Past this, what is still under way is cut as in a crash, which loses nothing that was acknowledged. */
const drainMs = 30 * second;

/** Serves and runs jobs until the process is told to stop. */
export async function serve(settings: Config, surroundings: Surroundings): Promise<RunningServer> {
  const server = await startServer(settings, surroundings);
  const { config, log } = server.services;
  server.jobs.start();

  function stop(): Promise<void> {
    setTimeout(() => {
      log.error('stopped with work still under way');
      process.exit(1);
    }, drainMs).unref();
    return server.stop();
  }
  process.on('SIGINT', stop).on('SIGTERM', stop);

  if (config.mode === 'local') console.log(`Coulisses is ready at ${config.publicUrl}. Sign-in codes appear here.`);
  else log.info({ url: config.publicUrl }, 'ready');
  return server;
}
