export interface FollowRow {
  /** Orders the lists. */
  id: string;
  followerId: string;
  /** A person, an organisation or a project. */
  targetId: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    follows: FollowRow;
    /** By target. Counting 50,000 rows at each visit to a profile would take 5 ms. */
    followerCounts: { id: string; count: number };
  }
}
