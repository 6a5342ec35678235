import type { Page, WebSocketRoute } from '@playwright/test';

import { API_URL } from './addresses';

/** `slow` never answers, which shows loading states; `failing` answers 503. */
export type NetworkMode = 'online' | 'offline' | 'slow' | 'failing';

/** Intercepts the page's API traffic and returns the function that sets the mode. Call it before `openApp`. */
export async function interceptNetwork(page: Page) {
  let mode: NetworkMode = 'online';
  const sockets: WebSocketRoute[] = [];

  await page.route(`${API_URL}/**`, async (route) => {
    if (mode === 'offline') {
      await route.abort('internetdisconnected');
    } else if (mode === 'online' || route.request().url().endsWith('/health')) {
      await route.fallback();
    } else if (mode === 'failing') {
      await route.fulfill({
        status: 503,
        json: { reason: 'service_unavailable', message: 'The database is unavailable' },
      });
    }
  });

  await page.routeWebSocket(/\/chat\?/, async (socket) => {
    if (mode === 'offline') {
      await socket.close();
    } else {
      sockets.push(socket, socket.connectToServer());
    }
  });

  return async function setNetworkMode(nextMode: NetworkMode) {
    mode = nextMode;
    if (mode === 'offline') {
      await Promise.all(sockets.splice(0).map((socket) => socket.close()));
    }
    // NetInfo probes the server again on this event, as it does when a phone's network changes.
    await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
  };
}

/** Lets the server process the page's next write to `pathname`, and drops the response. */
export async function loseNextResponse(page: Page, pathname: string) {
  let isLost = false;
  await page.route(
    (url) => url.origin === API_URL && url.pathname === pathname,
    async (route) => {
      if (isLost || route.request().method() === 'GET') {
        return route.fallback();
      }
      isLost = true;
      await route.fetch();
      await route.abort('connectionreset');
    },
  );
}
