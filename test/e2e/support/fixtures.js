import { existsSync } from 'node:fs';
import path from 'node:path';
import { test as base, expect } from '@playwright/test';
import { Phone } from './Phone';
import { API_URL, APP_URL } from './addresses';

const PREVIEW_DIRECTORY = path.resolve('dev/build');

function servePreview(route) {
  const file = path.join(PREVIEW_DIRECTORY, decodeURIComponent(new URL(route.request().url()).pathname));
  return route.fulfill({
    path: path.extname(file) && existsSync(file) ? file : path.join(PREVIEW_DIRECTORY, 'index.html'),
  });
}

function buildStorage({ account, language, storage }) {
  return {
    apiUrl: API_URL,
    ...(account && { 'session.token': account.token, 'session.user': JSON.stringify(account.user) }),
    ...(language && { preferences: JSON.stringify({ state: { language }, version: 0 }) }),
    ...storage,
  };
}

export const test = base.extend({
  /**
   * `openPhone({ account, path, language, storage, ...contextOptions })` opens the app in a window of its own,
   * signed in if `account` is given. An uncaught error in any window fails the test.
   */
  async openPhone({ browser }, provide, testInfo) {
    const phones = [];
    const errors = [];
    await provide(async ({ account, path: appPath = '/', language, storage, ...contextOptions } = {}) => {
      const localStorage = Object.entries(buildStorage({ account, language, storage })).map(
        ([name, value]) => ({ name, value }),
      );
      const context = await browser.newContext({
        baseURL: APP_URL,
        viewport: { width: 390, height: 844 },
        permissions: ['camera'],
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
        ...contextOptions,
      });
      await context.route(`${APP_URL}/**`, servePreview);
      // expo-camera's web build loads a barcode reader from a CDN, which the app does not use.
      await context.route(/^https:/, (route) => route.fulfill({ contentType: 'text/javascript', body: '' }));
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
      await page.goto(appPath);
      phones.push(new Phone(page));
      return phones.at(-1);
    });

    for (const [index, { page }] of phones.entries()) {
      if (testInfo.status !== 'passed')
        await page.screenshot({ path: testInfo.outputPath(`phone-${index}.png`) });
      await page.context().close();
    }
    expect(errors).toEqual([]);
  },
});

export { expect };
