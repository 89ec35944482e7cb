import * as z from 'zod';
import type { UnsentStorage } from '@/platform/session/account-storage';

/** The stored format. A later release must go on reading every version, since people's text waits in it. */
const stored = z.object({
  version: z.literal(1),
  id: z.string(),
  conversationId: z.string(),
  text: z.string(),
  /** Epoch milliseconds, raised when needed so that it also gives the order of typing. */
  typedAt: z.number(),
  state: z.enum(['pending', 'failed']),
  failures: z.number(),
  /** Why the server will never take it. */
  refusal: z.string().optional(),
});

export type Unsent = z.infer<typeof stored>;

/** An entry that this release cannot read is left where it is. */
export async function readUnsent(storage: UnsentStorage): Promise<Unsent[]> {
  const entries = (await storage.values()).flatMap((value) => {
    try {
      return stored.parse(JSON.parse(value));
    } catch {
      return [];
    }
  });
  return entries.sort((a, b) => a.typedAt - b.typedAt);
}
