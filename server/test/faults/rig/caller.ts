import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { serverError } from '@coulisses/contract/core/problem';
import { providerDown } from '@coulisses/contract/orders';
import { apiClient } from '../../../src/api-client.ts';

/** The server gives up after 8 s and the app after 10. The rest is room for a busy machine. */
const patienceMs = 30_000;
const retryMs = 200;
let requests = 0;

const isClear = ({ status, body }) =>
  status === 503 &&
  [serverError, providerDown].some(({ message }) => String(body.message ?? body).includes(message.en.split('.')[0]));

function faultOf(answer) {
  if (typeof answer === 'string') return answer;
  if (answer.status < 500) return undefined;
  return isClear(answer) ? 'unavailable' : `unclear ${answer.status}`;
}

/** Asks as the app does: again, under the same key, until it gets a success or a refusal. `onFault` hears of the rest. */
export function insistentCaller(site, signal, onFault) {
  async function insist(attempt) {
    for (; ; await setTimeout(retryMs, undefined, { signal })) {
      const start = performance.now();
      const hung = setTimeout(patienceMs, 'hung', { ref: false });
      const answer = await Promise.race([attempt(site.anyNode().url).catch(() => 'unreachable'), hung]);
      const fault = faultOf(answer);
      if (!fault) return answer;
      onFault({ fault, ms: performance.now() - start });
    }
  }

  return {
    async send(person, endpoint, request) {
      const headers = {
        ...(person && { authorization: `Bearer ${(await person.tokens()).accessToken}` }),
        'idempotency-key': randomUUID(),
        // Only a header: the crowd must not share the limits of one network.
        'x-forwarded-for': `192.0.2.${1 + (requests++ % 254)}`,
      };
      return insist((url) => apiClient(url).send(endpoint, { ...request, headers }));
    },
    visit: (method, address) =>
      insist(async (url) => {
        const response = await fetch(url + address.replace(site.settings.PUBLIC_URL, ''), {
          method,
          redirect: 'manual',
        });
        return { status: response.status, location: response.headers.get('location'), body: await response.text() };
      }),
  };
}
