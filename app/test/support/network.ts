import axios, { AxiosError } from 'axios';

const deliver = axios.getAdapter('http');
const faults = [];

/** The path of every request that the app has sent. */
export const sent = [];

axios.defaults.adapter = (config) => {
  sent.push(config.url);
  const at = faults.findIndex(({ path }) => path === config.url);
  return at < 0 ? deliver(config) : faults.splice(at, 1)[0].fault(config);
};

/** Spoils the next request to a path. Import this file before the app, whose clients copy the adapter. */
export const spoilNext = (path, fault) => faults.push({ path, fault });

export const timeout = async (config) => {
  throw new AxiosError('timeout', AxiosError.ECONNABORTED, config);
};

export const lostReply = (config) => deliver(config).then(() => timeout(config));

export const answer = (status, data) => async (config) => {
  const response = { status, data, config, headers: {} };
  if (status >= 400) throw new AxiosError('failed', undefined, config, undefined, response);
  return response;
};
