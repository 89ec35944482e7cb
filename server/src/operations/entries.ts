import * as z from 'zod';

/**
 * An installation travels as entries, the same for both engines: `manifest.json`, then `tables/<name>/<n>.json`,
 * each an array of rows, then `files/<key>`.
 */
export interface Entry {
  name: string;
  bytes: Buffer;
}

export const manifestName = 'manifest.json';

export const manifest = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  /** They say which tables there are, so that a later release can load them as they were, and then upgrade. */
  migrations: z.array(z.string()),
  /** When it was a setting. Otherwise the key is among the rows. */
  secretKey: z.string().optional(),
});
export type Manifest = z.infer<typeof manifest>;

export function jsonEntry(name: string, value: unknown): Entry {
  return { name, bytes: Buffer.from(JSON.stringify(value)) };
}
