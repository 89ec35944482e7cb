import type { Problem } from '@coulisses/contract/core/problem';
import {
  importTooLarge,
  maxImportBytes,
  privateAddress,
  siteRefused,
  siteTooSlow,
  siteUnreachable,
  tooManyRedirects,
} from '@coulisses/contract/imports';
import axios, { type AxiosError } from 'axios';
import { RequestFilteringHttpAgent, RequestFilteringHttpsAgent } from 'request-filtering-agent';
import { second } from './clock.ts';
import { Refusal } from './refusal.ts';

/** What lets a site answer "not modified". */
export interface Validators {
  etag?: string;
  lastModified?: string;
}

interface Fetched {
  bytes: Uint8Array;
  charset: string | undefined;
  /** After redirects. */
  url: string;
  validators: Validators;
}

/** Fetches an address that a user gave. It gives nothing when the document has not changed, and throws a `Refusal`. */
export type Fetcher = (url: string, validators?: Validators) => Promise<Fetched | undefined>;

export class SiteRefusal extends Refusal {
  /** The site's `Retry-After` header: seconds, or a date. */
  readonly retryAfter: string | undefined;

  constructor(status: number, retryAfter: string | undefined) {
    super(siteRefused, { values: { status: String(status) } });
    this.retryAfter = retryAfter;
  }
}

interface Options {
  /** Private addresses to allow, for a test's own server. No setting reaches this. */
  allowed?: string[];
  /** For the whole exchange. The default leaves time to answer before the app gives up. */
  timeoutMs?: number;
}

export function createFetcher({ allowed = [], timeoutMs = 8 * second }: Options = {}): Fetcher {
  const client = axios.create({
    adapter: 'http',
    // The agents judge each connection once its name is resolved, so redirects too. A proxy would hide it from them.
    httpAgent: new RequestFilteringHttpAgent({ allowIPAddressList: allowed }),
    httpsAgent: new RequestFilteringHttpsAgent({ allowIPAddressList: allowed }),
    proxy: false,
    maxRedirects: 5,
    // Counted after decompression.
    maxContentLength: maxImportBytes,
    responseType: 'arraybuffer',
    validateStatus: null,
    headers: {
      'user-agent': 'Coulisses (job listings reader)',
      accept: 'application/rss+xml, application/atom+xml, text/html;q=0.9, */*;q=0.8',
    },
  });

  return async (url, { etag, lastModified } = {}) => {
    const { status, headers, data, request } = await client
      .get<Buffer>(url, {
        signal: AbortSignal.timeout(timeoutMs),
        headers: { 'if-none-match': etag, 'if-modified-since': lastModified },
      })
      .catch((error: AxiosError) => {
        throw new Refusal(problemOf(error));
      });
    if (status === 304 && (etag || lastModified)) return undefined;
    if (status !== 200) throw new SiteRefusal(status, headers['retry-after']);
    return {
      bytes: data,
      charset: /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1],
      url: request.res.responseUrl ?? url,
      validators: { etag: headers.etag, lastModified: headers['last-modified'] },
    };
  };
}

function problemOf({ code, message }: AxiosError): Problem {
  if (code === 'ERR_CANCELED') return siteTooSlow;
  if (code === 'ERR_FR_TOO_MANY_REDIRECTS') return tooManyRedirects;
  // Neither of these two errors has a code of its own.
  if (message.startsWith('maxContentLength')) return importTooLarge;
  return /^DNS lookup .* is not allowed/.test(message) ? privateAddress : siteUnreachable;
}
