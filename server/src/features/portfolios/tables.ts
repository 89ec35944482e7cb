export interface PortfolioRow {
  /** Its person's, or its organisation's. */
  id: string;
  name: string;
  isPublic: 0 | 1;
  /** Typed for the page and the CV. The address that one signs in with is never shown. */
  contactEmail: string | null;
}

declare module '../../platform/db/database.ts' {
  interface Tables {
    portfolios: PortfolioRow;
  }
}
