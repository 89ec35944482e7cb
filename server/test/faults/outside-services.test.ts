import { test } from 'vitest';
import { throwawayBucket } from './rig/cluster.ts';
import { startLoad } from './rig/load.ts';
import { startSite, until } from './rig/site.ts';

const jobFails = (name) => (site) => until(() => site.log.some(({ job }) => job === name));
const requestFails = (_, load) => load.meet('unavailable');

/** How each service's absence shows, and the only acts that may feel it. */
const services = {
  mail: { isMissed: jobFails('deliver-urgent-mail'), troubled: [] },
  push: { isMissed: jobFails('send-push'), troubled: [] },
  payments: { isMissed: requestFails, troubled: ['order'] },
  storage: { isMissed: requestFails, troubled: ['upload'] },
};

async function suffer(service, fault) {
  const { isMissed, troubled } = services[service];
  const site = await startSite(service === 'storage' ? await throwawayBucket() : {});
  const load = await startLoad(site);
  const spared = ['post', 'bravo', 'message', 'application', 'upload', 'order', 'signIn'].filter(
    (act) => !troubled.includes(act),
  );

  await fault(site.relays[service], load);
  await Promise.all([isMissed(site, load), load.progress(10, spared)]);
  site.relays[service].mend();

  await load.check({ meanwhile: ['unavailable'], troubled });
}

test.for(Object.keys(services))('%s: down', (service) => suffer(service, (relay) => relay.cut()));

test.for(Object.keys(services))('%s: slow, then silent', (service) =>
  suffer(service, async (relay, load) => {
    relay.slowDown(2000);
    await load.progress(2);
    relay.silence();
  }),
);
