import type { Server } from 'node:http';
import { Refusal } from '@dive/core/contract';
import cors from 'cors';
import express, { type RequestHandler } from 'express';
import type { Context, Feature } from '../context';
import { apiRouter, type Authenticate } from './api-router';
import { answerErrors } from './errors';
import { openApiRouter } from './openapi';
import { serverFor } from './server-for';
import { pageHeaders, webAppRouter } from './web-app';

const notFound: RequestHandler = () => {
  throw new Refusal(404, 'not_found');
};

export async function createHttpServer(
  { config, log }: Context,
  {
    features,
    authenticate,
    servesWeb,
  }: { features: Feature[]; authenticate: Authenticate; servesWeb: boolean },
): Promise<Server> {
  const app = express().disable('x-powered-by').set('trust proxy', config.TRUST_PROXY);
  const server = serverFor(app);
  const endpoints = features.flatMap((feature) => feature.endpoints);

  // Any origin may call the API: a session travels in a header, never in a cookie.
  app.use('/api', cors({ maxAge: 7200 }), apiRouter(endpoints, authenticate));
  app.use(pageHeaders(config));
  for (const feature of features) await feature.mount?.(app, server);
  app.use('/api', openApiRouter(endpoints.map(({ route }) => route)), notFound);
  if (servesWeb) app.use(webAppRouter());
  app.use(notFound, answerErrors(log));
  return server;
}
