import * as z from 'zod';

/** `account` is anyone signed in; `member` has also completed their profile, and is not suspended. */
type Audience = 'public' | 'account' | 'member';

/** One HTTP route. The server's routes, the app's client, its forms and the OpenAPI page all derive from it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`. Each `:name` is a string parameter. */
  path: string;
  summary: string;
  audience: Audience;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The request is a multipart form with one part named `file`. */
  takesFile?: true;
  /** Answers 201 and honours `Idempotency-Key`. */
  creates?: true;
  /** How many things one account can create with it in 24 hours. */
  perDay?: number;
  /** A schema for JSON, or the media type of a file. Without one the answer is 204. */
  reply?: z.ZodType | `${string}/${string}`;
}

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type Output<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;
type Input<Schema> = Schema extends z.ZodType ? z.input<Schema> : undefined;

export type Params<E extends Endpoint> = Record<ParamNames<E['path']>, string>;
export type Query<E extends Endpoint> = Output<E['query']>;
export type QueryInput<E extends Endpoint> = Input<E['query']>;
export type Body<E extends Endpoint> = Output<E['body']>;
export type BodyInput<E extends Endpoint> = Input<E['body']>;
export type Reply<E extends Endpoint> = Output<E['reply']>;

/** What a client passes for an endpoint. Only the parts that the endpoint has are asked for. */
export type Request<E extends Endpoint> = ([ParamNames<E['path']>] extends [never] ? unknown : { params: Params<E> }) &
  (E['query'] extends z.ZodType ? { query?: QueryInput<E> } : unknown) &
  (E['body'] extends z.ZodType ? { body: BodyInput<E> } : unknown);

/** A client's arguments after the endpoint: the request can be left out when nothing in it is required. */
export type RequestArguments<E extends Endpoint, Options> =
  Record<never, never> extends Request<E> ? [request?: Request<E> & Options] : [request: Request<E> & Options];

export function fillPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

export const pageSize = 20;

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(item: Item): z.ZodType<Page<z.output<Item>>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
