import { type Endpoint, fillPath, type Reply } from '@coulisses/contract/core/endpoint';
import { problemReply } from '@coulisses/contract/core/problem';
import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse, isAxiosError } from 'axios';
import { currentLanguage } from '../language';
import { serverOrigin } from '../native/server-origin';
import { Refused } from './api-error';

export interface AnyRequest
  extends Pick<AxiosRequestConfig, 'signal' | 'timeout' | 'responseType' | 'onUploadProgress'> {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
  idempotencyKey?: string;
}

export function createHttp(): AxiosInstance {
  return axios.create({ baseURL: `${serverOrigin}/api`, timeout: 10_000 });
}

export async function send<E extends Endpoint>(
  http: AxiosInstance,
  endpoint: E,
  { params, query, body, idempotencyKey, ...options }: AnyRequest,
): Promise<Reply<E>> {
  const { data } = await http
    .request({
      ...options,
      method: endpoint.method,
      url: fillPath(endpoint.path, params),
      params: query,
      data: body,
      headers: { 'Accept-Language': currentLanguage(), 'Idempotency-Key': idempotencyKey },
    })
    .catch((error) => {
      throw refusalIn(error) ?? error;
    });
  // A captive portal answers 200 with a page of its own.
  if (endpoint.reply ? typeof data !== 'object' : data) throw new Error('The reply did not come from the API');
  return data;
}

export function refusalIn(error: unknown): Refused | undefined {
  if (!isAxiosError(error) || !error.response || error.response.status >= 500) return undefined;
  const reply = problemReply.safeParse(jsonOf(error.response)).data;
  return reply && new Refused(error.response.status, reply);
}

/** A request for a file gets its refusal as bytes too. */
function jsonOf({ config, data, headers }: AxiosResponse): unknown {
  const encoded = config.responseType === 'arraybuffer' && String(headers['content-type']).includes('json');
  return encoded ? JSON.parse(new TextDecoder().decode(data)) : data;
}
