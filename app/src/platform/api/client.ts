import type { Endpoint, Reply, RequestArguments } from '@coulisses/contract/core/endpoint';
import { newId } from '../new-id';
import { currentSession, type Session } from '../session/session';
import { type AnyRequest, createHttp, refusalIn, send } from './http';

declare module 'axios' {
  interface AxiosRequestConfig {
    /** Set on the first try, so that a replay never goes out as whoever has signed in since. */
    session?: Session;
    replayed?: boolean;
  }
}

const anonymous = createHttp();
const authorised = createHttp();

authorised.interceptors.request.use(async (config) => {
  config.session ??= currentSession();
  config.headers.setAuthorization(`Bearer ${await config.session.accessToken()}`);
  return config;
});

authorised.interceptors.response.use(undefined, (error) => {
  const config = error.config;
  if (refusalIn(error)?.status !== 401 || config.replayed) throw error;
  // Only the refresh route decides that a session is over.
  config.session.discard(config.headers.getAuthorization().replace('Bearer ', ''));
  return authorised.request({ ...config, replayed: true });
});

export type CallOptions = Omit<AnyRequest, 'params' | 'query' | 'body'>;

/** Calls an endpoint of the contract. Screens use the hooks built on this. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[request]: RequestArguments<E, CallOptions>
): Promise<Reply<E>> {
  return callUntyped(endpoint, request ?? {});
}

export function callUntyped<E extends Endpoint>(endpoint: E, request: AnyRequest): Promise<Reply<E>> {
  const idempotencyKey = endpoint.creates && (request.idempotencyKey ?? newId());
  return send(endpoint.audience === 'public' ? anonymous : authorised, endpoint, { ...request, idempotencyKey });
}
