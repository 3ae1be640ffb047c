import type { Route, RouteReply, RouteRequest } from '@dive/core/contract';
import type { Request, Response } from 'express';

/** The signed-in user behind a request. */
export interface Viewer {
  id: string;
  sessionId: string;
}

export type Call<R extends Route> = RouteRequest<R> & {
  viewer: R['access'] extends 'user' ? Viewer : Viewer | null;
  request: Request;
  /** A route that `produces` something other than JSON sends it through this. */
  response: Response;
};

/** A reply that is JSON already. No schema trims it, so it must hold just what the route declares. */
export class WrittenReply {
  constructor(readonly json: string) {}
}

export interface Endpoint {
  route: Route;
  handle(call: Call<Route>): unknown;
}

/** Joins a route declared in core to its handler. */
export function endpoint<R extends Route>(
  route: R,
  handle: (call: Call<R>) => Promise<RouteReply<R> | WrittenReply> | RouteReply<R>,
): Endpoint {
  return { route, handle: handle as Endpoint['handle'] };
}
