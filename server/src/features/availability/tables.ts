declare module '../../platform/db/database.ts' {
  interface Tables {
    /** Those who chose to be found by date. */
    findablePeople: { userId: string };
    /** A person's periods never overlap or touch. */
    busyPeriods: { userId: string; from: string; to: string };
  }
}

export {};
