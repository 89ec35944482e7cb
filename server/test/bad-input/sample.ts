import { inspect } from 'node:util';
import { crc32 } from 'node:zlib';
import * as fc from 'fast-check';

const seed = Number(process.env.BAD_INPUT_SEED ?? 1);
/** What stops at a schema all takes one path, so a few are enough. `npm run test:faults` sends all that gets past. */
const sizes = process.env.BAD_INPUT_ALL
  ? { stopped: 15, passing: Number.POSITIVE_INFINITY }
  : { stopped: 4, passing: 16 };

export const inBrief = (value) =>
  inspect(value, { depth: 4, maxStringLength: 40, maxArrayLength: 3, breakLength: 400 });

/** Some of the inputs that `stopsAtSchema`, then some of the others. The choice depends on the seed and `name` alone. */
export async function seededSample(name, inputs, stopsAtSchema) {
  const groups = Object.groupBy(inputs, (input) => (stopsAtSchema(input) ? 'stopped' : 'passing'));
  const samples = Object.entries(sizes).map(([group, most]) => {
    const items = groups[group] ?? [];
    const size = Math.min(most, items.length);
    return fc.sample(fc.subarray(items, { minLength: size, maxLength: size }), {
      seed: seed + crc32(name),
      numRuns: 1,
    });
  });
  return (await Promise.all(samples)).flat(2);
}
