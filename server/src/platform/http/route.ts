import type { Readable } from 'node:stream';
import type { Body, Endpoint, Params, Query, Reply } from '@coulisses/contract/core/endpoint';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Reading, Transaction } from '../db/database.ts';
import type { Services } from '../services.ts';

/** Whoever is signed in. */
export interface Viewer {
  id: string;
  sessionId: string;
}

export interface Call<E extends Endpoint> {
  params: Params<E>;
  query: Query<E>;
  body: Body<E>;
  viewer: E['audience'] extends 'public' ? undefined : Viewer;
  read: Reading;
  /** Opens a transaction, during which the viewer's account cannot be deleted. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /**
   * Like `write`, for work that returns the id of what it made. A repeat of the request under the same
   * `Idempotency-Key` gives that id again without the work. `content` stands for a body that is not JSON.
   */
  create(work: (tx: Transaction) => Promise<string>, content?: string): Promise<string>;
  services: Services;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Download {
  name: string;
  stream: Readable;
  size?: number;
}

type Answer<E extends Endpoint> = E['reply'] extends string ? Download : E['reply'] extends object ? Reply<E> : unknown;

export interface Route {
  endpoint: Endpoint;
  handle(call: Call<Endpoint>): Promise<unknown>;
}

export function route<E extends Endpoint>(endpoint: E, handle: (call: Call<E>) => Promise<Answer<E>>): Route {
  return { endpoint, handle: handle as unknown as Route['handle'] };
}
