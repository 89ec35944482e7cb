export interface BlockRow {
  id: string;
  blockerId: string;
  blockedId: string;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    blocks: BlockRow;
    /** Suspended people and things that a moderator took down, by their own ids. */
    removals: { id: string };
  }
}
