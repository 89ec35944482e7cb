export interface PostRow {
  id: string;
  /** The person or the organisation that signs it. */
  authorId: string;
  authorType: 'user' | 'org';
  /** Who typed it, which no reply shows. Null when they have left and an organisation keeps the post. */
  writerId: string | null;
  projectId: string | null;
  /** Changed only in bravos.ts, with the rows that it counts. */
  bravoCount: number;
  createdAt: number;
  editedAt: number | null;
  text: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    posts: PostRow;
    /** The id orders the list of who gave one. */
    bravos: { id: string; postId: string; userId: string };
  }
}
