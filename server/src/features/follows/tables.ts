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
  }
}
