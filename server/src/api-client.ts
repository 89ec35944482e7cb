import { type Endpoint, fillPath, type Reply, type RequestArguments } from '@coulisses/contract/core/endpoint';

interface Options {
  file?: File;
  headers?: Record<string, string>;
}

interface AnyRequest extends Options {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

export interface Answer {
  status: number;
  headers: Headers;
  /** JSON, or the bytes of a file. */
  body: unknown;
}

/** The API as another program sees it. The demo, the tests and the benchmarks all come through here. */
export interface ApiClient {
  /** Gives whatever the server answers. */
  send(endpoint: Endpoint, request?: AnyRequest): Promise<Answer>;
  /** Gives the reply, and throws on a refusal. */
  call<E extends Endpoint>(endpoint: E, ...request: RequestArguments<E, Options>): Promise<Reply<E>>;
}

export function apiClient(
  origin: string,
  headers: () => Promise<Record<string, string>> = async () => ({}),
): ApiClient {
  async function send(endpoint: Endpoint, request: AnyRequest = {}): Promise<Answer> {
    const url = new URL(`/api${fillPath(endpoint.path, request.params)}`, origin);
    for (const [name, value] of Object.entries(request.query ?? {})) {
      if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
    }
    const response = await fetch(url, {
      method: endpoint.method,
      headers: {
        ...(request.body !== undefined && { 'content-type': 'application/json' }),
        ...(await headers()),
        ...request.headers,
      },
      body: request.file ? formWith(request.file) : JSON.stringify(request.body),
    });
    const isJson = response.headers.get('content-type')?.includes('json');
    const body = isJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body };
  }

  return {
    send,
    async call<E extends Endpoint>(endpoint: E, ...[request]: unknown[]) {
      const { status, body } = await send(endpoint, request as AnyRequest);
      if (status >= 400) throw new Error(`${endpoint.method} ${endpoint.path} gave ${status}: ${JSON.stringify(body)}`);
      return body as Reply<E>;
    },
  };
}

function formWith(file: File): FormData {
  const form = new FormData();
  form.set('file', file);
  return form;
}
