import * as z from 'zod';
import { instant } from './core/values.ts';

export const message = z.object({
  /** Chosen by the sender's device, and unique for that sender alone. */
  id: z.string(),
  conversationId: z.string(),
  /** Null once the sender has deleted their account. */
  senderId: z.string().nullable(),
  text: z.string(),
  /** Its place in the conversation: 1, 2, 3, with no gap. */
  seq: z.number(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;
