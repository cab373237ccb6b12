// `npm run screenshots`: saves each stop in each state, language and size, and checks it with axe.
import AxeBuilder from '@axe-core/playwright';
import { API_URL } from '../e2e/support/addresses';
import { callApi, signInByApi } from '../e2e/support/api';
import { expect, test } from '../e2e/support/fixtures';
import { STOPS } from './stops';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
];
const ANIMATION_MS = 500;
const ERROR_TITLE = /Couldn’t load this|यह खुल नहीं सका/;

/** How the API answers in each state. */
const API_HANDLERS = {
  content: (route) => route.continue(),
  loading: () => {},
  offline: (route) => route.abort('internetdisconnected'),
  error: (route) => route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' }, json: {} }),
};

async function resolvePath(account, stop) {
  const route = stop.match(/\{(.+)\}/)?.[1];
  if (!route) return `/${stop}`;
  const { items } = await account.call('GET', route);
  return `/${stop.replace(`{${route}}`, items[0].id)}`;
}

async function listSeriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`);
}

async function captureStop(page, { path, state, filePrefix }) {
  await page.goto(path);
  await expect(page.getByRole('button').first()).toBeVisible();
  if (state !== 'loading')
    await expect.soft(page.getByRole('progressbar', { name: /Loading|लोड हो/ })).toHaveCount(0);
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    await page.waitForTimeout(ANIMATION_MS);
    await page.screenshot({ path: `${filePrefix}-${viewport.width}.png` });
  }
  if (state === 'content') await expect.soft(page.getByText(ERROR_TITLE), path).toHaveCount(0);
  expect.soft(await listSeriousFindings(page), path).toEqual([]);
}

for (const [login, stops] of Object.entries(STOPS)) {
  for (const language of ['en', 'hi']) {
    for (const [state, handleRequest] of Object.entries(API_HANDLERS)) {
      test(`${login} ${language} ${state}`, async ({ openPhone }) => {
        const { items: logins } = await callApi('GET', '/dev/logins');
        const account = await signInByApi(logins.find(({ label }) => label === login).phone);
        const { page } = await openPhone({ account, language, path: 'about:blank' });
        await page.route(`${API_URL}/**`, handleRequest);
        for (const stop of stops) {
          const name = `${login.split(' ')[0].toLowerCase()}-${stop.split('?')[0]}`;
          const filePrefix = `build/tour/${language}-${state}/${name}`;
          await captureStop(page, { path: await resolvePath(account, stop), state, filePrefix });
        }
      });
    }
  }
}
