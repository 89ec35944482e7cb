import { id } from '@coulisses/contract/core/values';
import { badText, spoil } from './spoil.ts';
import { addressOf, asMultipart } from './wire.ts';

/** Node refuses a longer request line itself, before the product sees it. */
const maxAddressLength = 12_000;

const fitsAnAddress = (endpoint, request) =>
  !Object.values(request.query ?? {}).some((value) => value?.length > maxAddressLength) &&
  addressOf(endpoint, request).length < maxAddressLength;

const declared = (type, raw) => ({ raw, headers: { 'content-type': type } });
const part = (rest) => declared('multipart/form-data; boundary=b', `--b\r\nContent-Disposition: form-data; ${rest}`);

export const badBodies = [
  { raw: '{"a":' },
  { raw: '{"__proto__":{"a":1}}' },
  { raw: '['.repeat(200_000) + ']'.repeat(200_000) },
  { raw: `${'{"a":'.repeat(80_000)}1${'}'.repeat(80_000)}` },
  { raw: `[${'0,'.repeat(200_000)}0]` },
  { raw: Buffer.from([0x22, 0xff, 0xfe, 0x22]) },
  { declares: 2 ** 31, headers: { 'content-type': 'application/json' } },
  declared('text/plain', 'text'),
  declared('application/x-www-form-urlencoded', 'a=%&a=%00'),
  declared(';', '{}'),
  declared('multipart/form-data', 'no boundary'),
  part('name="file"; filename="cut.pdf"\r\n\r\n%PDF-1.7'),
  part('name="file"\r\n\r\nnot a file\r\n--b--'),
  part('name="__proto__"; filename="\u0000"\r\n\r\n\r\n--b--'),
  part(`name="file"; filename*=utf-8''%00%ED%A0%80\r\n\r\n%PDF-1.7\r\n--b--`),
];

const badToken = { authorization: 'Bearer \u00ff.\u00ff.\u00ff' };
const badHeaders = {
  'accept-language': ',;q=,\u00ff',
  'idempotency-key': '\u00ff'.repeat(5000),
  cookie: '=;%;coulisses_refresh=%00',
};

/** A query's values reach its schema as text. */
const asQuery = (query) =>
  Object.fromEntries(new URLSearchParams(addressOf({ path: '' }, { query }).split('?')[1]).entries());

const asBody = (body) => JSON.parse(JSON.stringify(body ?? {}));

/**
 * Each way to spoil a good request, as `{ change, request, stopsAtSchema }`. `stopsAtSchema()` says whether the contract
 * refuses it before the route's own code. `otherIds` are real ids, mostly of the wrong kind of thing.
 */
export async function badRequests(endpoint, { file, ...given } = {}, otherIds = []) {
  const upload = file && (await asMultipart(file));
  const good = { ...given, ...upload, headers: { ...given.headers, ...upload?.headers } };
  const changed = (change, stopsAtSchema = () => false) => ({
    change,
    request: { ...good, ...change, headers: { ...good.headers, ...change.headers } },
    stopsAtSchema,
  });
  const spoilt = (name, decode) =>
    (endpoint[name] ? spoil(endpoint[name], good[name], otherIds) : []).map((bad) =>
      changed({ [name]: bad }, () => !endpoint[name].safeParse(decode(bad)).success),
    );
  const badParams = Object.keys(good.params ?? {}).flatMap((name) =>
    [...badText, 'a'.repeat(5000), ...otherIds].map((bad) =>
      changed({ params: { ...good.params, [name]: bad } }, () => !id.safeParse(bad).success),
    ),
  );

  return [
    changed({ headers: badToken }),
    ...badParams,
    ...spoilt('body', asBody),
    ...spoilt('query', asQuery).filter(({ request }) => fitsAnAddress(endpoint, request)),
    changed({ headers: badHeaders }),
    ...(endpoint.method === 'GET' ? [] : badBodies.map((body) => changed(body, () => !endpoint.takesFile))),
  ];
}
