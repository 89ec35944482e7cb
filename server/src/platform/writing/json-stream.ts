import { Readable } from 'node:stream';

/** Indented JSON, in which an async iterable of batches is written as one list, and never held whole. */
export function jsonStream(value: unknown): Readable {
  return Readable.from(textOf(value, '\n'), { objectMode: false });
}

const isRecord = (value: unknown): value is object => typeof value === 'object' && value !== null;
const isBatched = (value: unknown): value is AsyncIterable<unknown[]> =>
  isRecord(value) && Symbol.asyncIterator in value;
const holdsBatches = (value: unknown): boolean =>
  isRecord(value) && Object.values(value).some((part) => isBatched(part) || holdsBatches(part));

const whole = (value: unknown, margin: string): string =>
  JSON.stringify(value ?? null, null, 2).replaceAll('\n', margin);

async function* textOf(value: unknown, margin: string): AsyncGenerator<string> {
  if (isBatched(value)) yield* listText(value, margin);
  else if (!holdsBatches(value)) yield whole(value, margin);
  else if (Array.isArray(value)) yield* listText([value], margin);
  else yield* recordText(value as object, margin);
}

async function* recordText(record: object, margin: string): AsyncGenerator<string> {
  const inner = `${margin}  `;
  let separator = '{';
  for (const [name, part] of Object.entries(record)) {
    if (part === undefined) continue;
    yield `${separator}${inner}${JSON.stringify(name)}: `;
    yield* textOf(part, inner);
    separator = ',';
  }
  yield `${margin}}`;
}

async function* listText(batches: AsyncIterable<unknown[]> | unknown[][], margin: string): AsyncGenerator<string> {
  const inner = `${margin}  `;
  let separator = '[';
  for await (const batch of batches) {
    if (holdsBatches(batch)) {
      for (const item of batch) {
        yield separator + inner;
        yield* textOf(item, inner);
        separator = ',';
      }
    } else if (batch.length > 0) {
      yield separator + batch.map((item) => inner + whole(item, inner)).join(',');
      separator = ',';
    }
  }
  yield separator === '[' ? '[]' : `${margin}]`;
}
