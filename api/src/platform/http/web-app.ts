import { readFile } from 'node:fs/promises';
import { extname, join } from 'node:path';
import { Router, type RequestHandler } from 'express';
import staticCompressed from 'express-static-gzip';
import helmet from 'helmet';
import type { Config } from '../config';
import { packagePath } from '../paths';

const WEB_FOLDER = packagePath('dist/web');
const CONTENT_HASH = /[-.][0-9a-f]{32}[.@]/;

/** The page that every screen's address is answered with. */
export function readAppPage(): Promise<string> {
  return readFile(join(WEB_FOLDER, 'index.html'), 'utf8');
}

export function pageHeaders(config: Config): RequestHandler {
  const mapHost = config.MAP_STYLE_URL ? [new URL(config.MAP_STYLE_URL).origin] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: ["'self'", 'blob:', 'data:', ...mapHost],
        imgSrc: ["'self'", 'blob:', 'data:', ...mapHost],
        // The HEIC and PDF readers are WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        fontSrc: ["'self'", 'data:'],
        // React Native for Web writes its styles inline.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A club's server on its own network is plain HTTP.
        upgradeInsecureRequests: null,
      },
    },
    // The OAuth window hands its result to the page that opened it.
    crossOriginOpenerPolicy: false,
    strictTransportSecurity: config.PUBLIC_URL?.startsWith('https:')
      ? { includeSubDomains: false }
      : false,
  });
}

export function webAppRouter(): Router {
  const assets = staticCompressed(WEB_FOLDER, {
    enableBrotli: true,
    orderPreference: ['br'],
    index: false,
    serveStatic: {
      index: false,
      setHeaders: (response, path) =>
        response.setHeader(
          'Cache-Control',
          CONTENT_HASH.test(path) ? 'max-age=31536000, immutable' : 'no-cache',
        ),
    },
  });
  return Router()
    .use(assets as RequestHandler)
    .get('/{*screen}', async (request, response, next) => {
      const isMissingAsset =
        extname(request.path) !== '' && !request.headers.accept?.includes('text/html');
      if (isMissingAsset) return next();
      response.set('Cache-Control', 'no-cache').send(await readAppPage());
    });
}
