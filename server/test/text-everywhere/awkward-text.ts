import { onTestFinished, vi } from 'vitest';
import * as z from 'zod';
import { example } from '../bad-input/spoil.ts';
import { endpoints, nameOf } from '../endpoints.ts';

/** A formula, quotes, markup, an entity, separators, a placeholder, and a line that reads as a header. */
export const awkward = `="'></script><xq>&lt;\\,;{n}\r\nXQ:`;
const awkwardLink = `https://example.test/?a="'><xq>`;

const branchesOf = (schema) => schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
/** Only `line` and `paragraphs` state both lengths. */
const isText = (schema) => schema.type === 'string' && 'minLength' in schema && 'maxLength' in schema;

/** The path of each text field in a JSON schema, at any depth. */
function textPaths(schema, path = '') {
  const inner = schema.items ?? schema.additionalProperties;
  return [
    ...(isText(schema) ? [path] : []),
    ...branchesOf(schema).flatMap((branch) => textPaths(branch, path)),
    ...(inner ? textPaths(inner, `${path}.*`) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, part]) => textPaths(part, `${path}.${key}`)),
  ];
}

export const writers = endpoints
  .filter(({ body }) => body)
  .map((endpoint) => {
    const schema = z.toJSONSchema(endpoint.body, { io: 'input' });
    const address = new RegExp(`^/api${endpoint.path.replace(/:\w+/g, '[^/]+')}$`);
    return { endpoint, schema, address, fields: textPaths(schema, nameOf(endpoint)) };
  })
  .filter(({ fields }) => fields.length > 0);

/** A copy of a body with the text in each of its text fields, given or not. With `grow`, an empty list gets an item. */
function fill(schema, value, path, options) {
  const { filled, grow, position = 0, imageIds = [] } = options;
  if (isText(schema)) {
    filled.push(path);
    // The items of a list may have to differ.
    return awkward + (position || '');
  }
  if (textPaths(schema).length === 0) return value;
  if (branchesOf(schema).length > 0) {
    return branchesOf(schema).reduce((result, branch) => fill(branch, result, path, options), value);
  }
  if (schema.items) {
    const invented = schema.items.properties?.url ? { url: awkwardLink } : example(schema.items);
    const items = grow && !value?.length ? [invented] : value;
    return items?.map((item, position) => fill(schema.items, item, `${path}.*`, { ...options, position }));
  }
  if (schema.propertyNames) {
    return Object.fromEntries(imageIds.map((id) => [id, fill(schema.additionalProperties, '', `${path}.*`, options)]));
  }
  const forParts = { ...options, imageIds: value?.imageIds ?? ['none'] };
  const parts = Object.entries(value ? schema.properties : {});
  return (
    value && {
      ...value,
      ...Object.fromEntries(parts.map(([key, part]) => [key, fill(part, value[key], `${path}.${key}`, forParts)])),
    }
  );
}

/**
 * Until the test ends, every request to the server leaves with the text in all its text fields, whichever helper sends
 * it. Gives the fields that were accepted, and every answer.
 */
export function typeAwkwardly(world) {
  const accepted = new Set();
  const answers = [];
  const send = globalThis.fetch;

  async function sendFilled(url, request, { endpoint, schema }, grow) {
    const filled = [];
    const body = fill(schema, JSON.parse(request.body), nameOf(endpoint), { filled, grow });
    const response = await send(url, { ...request, body: JSON.stringify(body) });
    if (response.ok) for (const field of filled) accepted.add(field);
    return response.ok || !grow ? response : sendFilled(url, request, { endpoint, schema }, false);
  }

  const spy = vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
    const { origin, pathname } = new URL(url);
    if (origin !== world.url) return send(url, request);
    const writer = writers.find(
      ({ endpoint, address }) => endpoint.method === request?.method && address.test(pathname),
    );
    const response = await (writer && request.body ? sendFilled(url, request, writer, true) : send(url, request));
    const type = response.headers.get('content-type')?.split(';')[0];
    answers.push({ path: pathname, status: response.status, type, text: await response.clone().text() });
    return response;
  });
  onTestFinished(() => spy.mockRestore());
  return { accepted, answers };
}
