import { Refusal, type Route } from '@dive/core/contract';
import express, { Router, type Request, type RequestHandler } from 'express';
import * as z from 'zod';
import { WrittenReply, type Endpoint, type Viewer } from './endpoint';
import { JSON_BODY_LIMIT } from './errors';
import { validated } from './validate';

export type Authenticate = (token: string) => Promise<Viewer | null>;

function readParams(route: Route, request: Request): unknown {
  const parsed = route.params?.safeParse(request.params);
  if (parsed?.error) throw new Refusal(404, 'not_found');
  return parsed?.data;
}

// `?q=&type=` means that neither is set.
function readQuery(route: Route, request: Request): unknown {
  if (!route.query) return undefined;
  const given = Object.entries(request.query).filter(([, value]) => value !== '');
  return validated(route.query, Object.fromEntries(given));
}

/** The route with its query and reply schemas turned into plain functions, which run faster. */
function compiled(route: Route): Route {
  const { query, response } = route;
  return { ...route, query: query && z.compile(query), response: response && z.compile(response) };
}

function serve({ route: declared, handle }: Endpoint, authenticate: Authenticate): RequestHandler {
  let route: Route | undefined;
  return async (request, response) => {
    route ??= compiled(declared);
    const token = /^bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const viewer = token ? await authenticate(token) : null;
    if (!viewer && route.access === 'user') throw new Refusal(401, 'sign_in_required');

    const call = {
      viewer,
      request,
      response,
      params: readParams(route, request),
      query: readQuery(route, request),
      body: route.body && validated(route.body, request.body ?? {}),
    };
    const reply = await handle(call);
    if (route.produces) return;
    if (!route.response) return void response.status(204).end();

    // Written directly: `json()` would also hash every reply for an ETag that no client reuses.
    const json = Buffer.from(
      reply instanceof WrittenReply ? reply.json : JSON.stringify(route.response.parse(reply)),
    );
    response.writeHead(route.status ?? 200, {
      'Content-Type': 'application/json; charset=utf-8',
      'Content-Length': json.length,
      'Cache-Control': 'no-store',
    });
    response.end(json);
  };
}

const parameterCount = ({ route }: Endpoint): number => route.path.split(':').length;

const sectionOf = (path: string): string | undefined => path.split('/', 2)[1]?.toLowerCase();

/** Express tries a router's routes one by one, so each first segment of a path has a router of its own. */
export function apiRouter(endpoints: Endpoint[], authenticate: Authenticate): RequestHandler {
  const routers = new Map<string | undefined, Router>();
  // Whatever its declared type: a body that went unread would make a PATCH succeed and change nothing.
  const readJson = express.json({ limit: JSON_BODY_LIMIT, type: () => true });
  // So that /activities/count is tried before /activities/:id.
  for (const one of endpoints.toSorted((a, b) => parameterCount(a) - parameterCount(b))) {
    const { method, path, body } = one.route;
    const router = routers.get(sectionOf(path)) ?? Router();
    routers.set(sectionOf(path), router);
    router[method](path, body ? [readJson] : [], serve(one, authenticate));
  }
  return (request, response, next) => {
    const router = routers.get(sectionOf(request.path));
    return router ? router(request, response, next) : next();
  };
}
