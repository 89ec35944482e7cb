import type { FastifyInstance } from 'fastify';
import type { Reading, Transaction } from './db/database.ts';
import type { Route } from './http/route.ts';
import type { Job } from './jobs/job.ts';
import type { Services } from './services.ts';

/** What a feature gives the server. */
export interface Feature {
  routes?: Route[];
  jobs?: Job[];
  /** Adds what is served outside the contract: images, pages, sockets. */
  mount?(server: FastifyInstance, services: Services): void | Promise<void>;
}

/** What a feature stores about a person, and about the organisations and projects that people run. */
export interface PersonalData {
  /** Removes it, in the transaction that deletes the account. It may refuse. */
  erase(tx: Transaction, userId: string): Promise<void>;
  /** Anything that JSON can hold. A list with no cap on its length is given as `inBatches(…)`. */
  export(read: Reading, userId: string): Promise<unknown>;
  /** Removes what it stores for an organisation that is being deleted. It may refuse. */
  eraseOrganisation?(tx: Transaction, orgId: string): Promise<void>;
  /** Lets go of a project that is being deleted. */
  eraseProject?(tx: Transaction, projectId: string): Promise<void>;
}
