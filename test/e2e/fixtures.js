import { test as baseTest, expect } from '@playwright/test';
import { openApp } from '../../scripts/preview/openApp.js';

/**
 * Every journey starts in the empty app and gets the dev controls as `dev`. It fails on an uncaught
 * error, and on a request outside the preview's origin, which is also blocked.
 */
export const test = baseTest.extend({
  dev: [
    async ({ context, page }, runTest) => {
      const { origin } = new URL(process.env.PREVIEW_URL);
      const externalUrls = [];
      const pageErrors = [];
      await context.route(
        (url) => url.origin !== origin,
        (route) => {
          externalUrls.push(route.request().url());
          return route.abort();
        },
      );
      page.on('websocket', (webSocket) => externalUrls.push(webSocket.url()));
      page.on('pageerror', (error) => pageErrors.push(error.stack));

      await runTest(await openApp(page, process.env.PREVIEW_URL));

      expect({ externalUrls, pageErrors }).toEqual({ externalUrls: [], pageErrors: [] });
    },
    { auto: true },
  ],
});

export async function createCatalog(page, name) {
  await page.getByRole('button', { name: 'New catalog' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByText('No monuments — tap Add').waitFor();
}
