// Bundled on its own, into /service-worker.js, so that the web app opens with no connection.
import { clientsClaim } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { PrecacheFallbackPlugin, precacheAndRoute } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { NetworkOnly, StaleWhileRevalidate } from 'workbox-strategies';

/** What a start needs, filled in by the build. A new release changes it, which replaces the cache. */
declare const APP_SHELL: { url: string; revision: string | null }[];
declare const self: { skipWaiting(): Promise<void> };

const PAGE_WAIT_SECONDS = 2;

void self.skipWaiting();
clientsClaim();

// The server's page comes first, so that a new release shows at once.
const page = new NetworkOnly({
  networkTimeoutSeconds: PAGE_WAIT_SECONDS,
  plugins: [
    {
      fetchDidSucceed: ({ response }) =>
        response.status < 500
          ? Promise.resolve(response)
          : Promise.reject(new Error('The server is down.')),
    },
    new PrecacheFallbackPlugin({ fallbackURL: '/index.html' }),
  ],
});
registerRoute(new NavigationRoute(page, { denylist: [/^\/api\//] }));

precacheAndRoute(APP_SHELL);

// Code that loads on demand, such as the map, is kept once it has been used.
registerRoute(
  ({ sameOrigin, url }) => sameOrigin && /^(?!\/api\/).*\.(m?js|css|woff2)$/.test(url.pathname),
  new StaleWhileRevalidate({
    cacheName: 'on-demand',
    plugins: [new ExpirationPlugin({ maxEntries: 16 })],
  }),
);
