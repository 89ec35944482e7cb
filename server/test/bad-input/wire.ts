import { once } from 'node:events';
import { request as httpRequest } from 'node:http';
import { text } from 'node:stream/consumers';

/** Percent-encodes even a lone surrogate, as a careless client would. */
export function encode(value) {
  const written = typeof value === 'object' ? JSON.stringify(value) : String(value);
  return written.replace(/[^\w-]/gu, (one) => (one.isWellFormed() ? encodeURIComponent(one) : '%ED%A0%80'));
}

/** A list gives its parameter once for each item. */
function queryString(query) {
  if (typeof query !== 'object' || query === null) return encode(query ?? '');
  return Object.entries(query)
    .flatMap(([name, value]) => [value ?? []].flat().map((item) => `${name}=${encode(item)}`))
    .join('&');
}

export function addressOf(endpoint, { params, query }) {
  return `/api${endpoint.path.replace(/:(\w+)/g, (_, name) => encode(params[name]))}?${queryString(query)}`;
}

/** Sends what `fetch` would refuse or tidy. With `declares`, it announces that many bytes and sends none. */
export async function sendAsIs(origin, endpoint, { body, raw = JSON.stringify(body), declares, headers, ...request }) {
  const outgoing = httpRequest(origin, {
    method: endpoint.method,
    path: addressOf(endpoint, request),
    headers: {
      ...((raw !== undefined || declares) && {
        'content-type': 'application/json',
        'content-length': declares ?? Buffer.byteLength(raw),
      }),
      ...headers,
    },
  });
  if (declares) outgoing.flushHeaders();
  else outgoing.end(raw);
  const [response] = await once(outgoing, 'response');
  const answer = { status: response.statusCode, text: await text(response) };
  if (declares) outgoing.destroy();
  return answer;
}

export async function asMultipart(file) {
  const form = new FormData();
  form.set('file', file);
  const encoded = new Response(form);
  return { raw: await encoded.bytes(), headers: { 'content-type': encoded.headers.get('content-type') } };
}
