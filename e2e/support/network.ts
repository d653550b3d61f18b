import type { Page, Route } from '@playwright/test';

/** The server handles the request, and the app never gets the response. */
export async function discardResponse(route: Route) {
  await route.fetch();
  await route.abort();
}

/** Discards the response to the first `method` request for `url`. */
export async function loseResponse(page: Page, method: string, url: string) {
  let isLost = false;
  await page.route(url, route => {
    if (isLost || route.request().method() !== method) {
      return route.fallback();
    }
    isLost = true;
    return discardResponse(route);
  });
}

/** Leaves every write unanswered and unsent, until the returned function is called. */
export async function stallWrites(page: Page) {
  const stallWrite = (route: Route) =>
    route.request().method() === 'GET' ? route.fallback() : undefined;
  await page.route('**/api/**', stallWrite);
  return () => page.unroute('**/api/**', stallWrite);
}
