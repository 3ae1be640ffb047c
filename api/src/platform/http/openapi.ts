import { refusalBody, type Route } from '@dive/core/contract';
import { Router } from 'express';
import swagger from 'swagger-ui-express';
import * as z from 'zod';
import {
  createDocument,
  type ZodOpenApiOperationObject,
  type ZodOpenApiPathsObject,
} from 'zod-openapi';

const upload = z.object({ file: z.string().meta({ format: 'binary' }) });

function operation(route: Route): ZodOpenApiOperationObject {
  const sent = route.upload
    ? { 'multipart/form-data': { schema: upload } }
    : route.body && { 'application/json': { schema: route.body } };
  const given = route.produces
    ? { [route.produces]: {} }
    : route.response && { 'application/json': { schema: route.response } };
  return {
    summary: route.summary,
    tags: route.path.split('/').slice(1, 2),
    security: route.access === 'user' ? [{ session: [] }] : [{}, { session: [] }],
    requestParams: {
      ...(route.params && { path: route.params }),
      ...(route.query && { query: route.query }),
    },
    requestBody: sent && { content: sent },
    responses: {
      [route.status ?? (given ? 200 : 204)]: { description: 'Done', content: given },
      default: { description: 'Refused', content: { 'application/json': { schema: refusalBody } } },
    },
  };
}

function describeApi(routes: Route[]): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const route of routes) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method]: operation(route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Dive Community API', version: '1' },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}

/** Serves /openapi.json and the page at /docs. */
export function openApiRouter(routes: Route[]): Router {
  const page = {
    customSiteTitle: 'Dive Community API',
    swaggerOptions: { url: '/api/openapi.json', validatorUrl: null },
  };
  let description: object | undefined;
  return Router()
    .get(
      '/openapi.json',
      (_, response) => void response.json((description ??= describeApi(routes))),
    )
    .use('/docs', swagger.serveFiles(undefined, page), swagger.setup(undefined, page));
}
