import type { Reading } from '../../platform/db/database.ts';

export interface UnreadConversation {
  userId: string;
  conversationId: string;
  otherId: string | null;
  unread: number;
  oldestAt: number;
  newestAt: number;
}
export async function unreadConversations(_read: Reading, _userIds: string[]): Promise<UnreadConversation[]> {
  return [];
}
