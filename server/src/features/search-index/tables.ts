import type { Generated, GeneratedAlways } from 'kysely';

declare module '../../platform/db/database.ts' {
  interface Tables {
    searchEntries: {
      seq: Generated<number>;
      id: string;
      /** The entry whose name this one borrows. */
      ownerId: string | null;
      /** Equal matches are listed by this, highest first. From 0 to 31. */
      standing: Generated<number>;
      position: GeneratedAlways<number>;
      /** When it last became news: created, published, or given another trade or city. */
      listedAt: number;
      /** Its city, on a sphere of radius 1. */
      x: number | null;
      y: number | null;
      z: number | null;
      tokens: string;
      /** Tokens that other things supply: a person's credits, the name of an opportunity's organisation. */
      borrowed: Generated<string>;
    };
    /** The words and cities in use. A word's count is split in shares, so that writers seldom wait for one row. */
    searchWords: { word: string; share: number; uses: number };
  }
}
