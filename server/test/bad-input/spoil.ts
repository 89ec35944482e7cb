import * as z from 'zod';

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));

// None of these reads as a web address, so that no feature is led to fetch one.
export const badText = [
  '',
  ' \r\n\t',
  'a\u0000b',
  'a\ud800',
  '\udc00a',
  '__proto__',
  'constructor',
  `"';%_*\\:^(`,
  '<b>{name}</b>',
  `e${'\u0301'.repeat(1000)}`,
  '0000-01-01',
  '9999-12-31',
  '2027-02-30',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-23:59',
  '2027-03-28T02:30',
];

const badNumbers = [0, -1, 0.5, 2 ** 31, Number.MAX_SAFE_INTEGER, -1e308, JSON.rawJSON('1e999')];
const wrongTypes = [undefined, null, true, [], {}, [null], { toString: 1 }, nested(2000)];
const longText = ['a', '\u0301', ' a', '\n'].map((piece) => `a${piece.repeat(200_000 / piece.length)}a`);

function limitsOf({ minimum, maximum, maxLength }) {
  const longest = maxLength > 0 ? ['a', 'ﷺ', '👩‍🎨'].map((character) => character.repeat(maxLength)) : [];
  return [minimum, maximum, ...longest].filter((value) => value !== undefined);
}

const formatExamples = { date: '2099-03-15', 'date-time': '2099-03-15T10:00:00Z' };

/** A value likely to pass, for a part that the good request leaves out. */
export function example(schema) {
  const branch = (schema.anyOf ?? schema.oneOf)?.[0];
  if (branch) return example(branch);
  if ('const' in schema || schema.enum) return schema.const ?? schema.enum[0];
  switch (schema.type) {
    case 'object':
      return Object.fromEntries((schema.required ?? []).map((key) => [key, example(schema.properties?.[key] ?? {})]));
    case 'array':
      return [example(schema.items ?? {})];
    case 'string':
      return formatExamples[schema.format] ?? 'a'.repeat(schema.minLength || 1);
    case 'boolean':
      return true;
    default:
      return Math.max(schema.minimum ?? 1, 1);
  }
}

function* spoilValue(schema, good, extras) {
  for (const bad of [...badText, ...badNumbers, ...wrongTypes, ...longText, ...extras]) yield bad;
  yield* spoilParts(schema, good, extras);
}

function* spoilParts(schema, good, extras) {
  yield* limitsOf(schema);
  for (const branch of schema.anyOf ?? schema.oneOf ?? schema.allOf ?? []) yield* spoilParts(branch, good, extras);
  if (schema.items) {
    const item = good?.[0] ?? example(schema.items);
    for (const count of [2, schema.maxItems ?? 1000]) yield Array(count).fill(item);
    for (const bad of spoilValue(schema.items, item, extras)) yield [bad];
  }
  if (schema.propertyNames) {
    for (const key of badText) yield { [key]: example(schema.additionalProperties) };
    for (const bad of spoilValue(schema.additionalProperties, undefined, extras)) yield { key: bad };
  }
  const properties = Object.entries(schema.properties ?? {});
  const tags = properties.filter(([, part]) => 'const' in part).map(([key, part]) => [key, part.const]);
  for (const [key, part] of properties) {
    const whole = { ...example(schema), ...good, ...Object.fromEntries(tags) };
    for (const bad of spoilValue(part, whole[key], extras)) yield { ...whole, [key]: bad };
  }
}

const described = new Map();

/**
 * Copies of a good value, each with one part made bad: every part that the schema knows, at any depth.
 * They come in the same order for any good value of the same shape. `extras` are tried in each place too.
 */
export function spoil(schema, good, extras = []) {
  if (!described.has(schema)) described.set(schema, z.toJSONSchema(schema, { io: 'input' }));
  return [...spoilValue(described.get(schema), good, extras)];
}
