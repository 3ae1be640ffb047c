import type * as z from 'zod';

/** One HTTP route. Server validation, the typed client and the OpenAPI page all read this. */
export interface Route {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Below `/api`, with `:name` parameters. */
  path: string;
  summary: string;
  /** `anyone` serves guests too; `user` refuses them with 401. */
  access: 'anyone' | 'user';
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  /** The body is multipart, with the bytes in the field `file`. */
  upload?: true;
  /** The JSON reply. Keys that it does not name are dropped. With none, the reply is 204. */
  response?: z.ZodType;
  /** The media type of a reply that is not JSON. */
  produces?: string;
  status?: 201;
}

export function route<const R extends Route>(declaration: R): R {
  return declaration;
}

type Part = 'params' | 'query' | 'body';
type DeclaredParts<R extends Route> = Extract<keyof R, Part>;

/** What a client sends. */
export type RouteInput<R extends Route> = { [P in DeclaredParts<R>]: z.input<R[P]> };

/** What a handler receives, validated and with defaults filled in. */
export type RouteRequest<R extends Route> = { [P in DeclaredParts<R>]: z.output<R[P]> };

export type RouteReply<R extends Route> = R extends { response: z.ZodType }
  ? z.output<R['response']>
  : void;

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}
