import type { Config } from '../config.ts';

export type PushGateway = object;

export function createPushGateway(_config: Config): PushGateway {
  return {};
}
