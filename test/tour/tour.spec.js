// `npm run screenshots`: saves each stop in each of its states, and checks it with axe.
import { expect, test } from '../e2e/support/fixtures';
import { StopRecorder } from './StopRecorder';
import { signInForState } from './accounts';
import { captureNetworkStates } from './networkStates';
import { accountStops } from './stops/account';
import { adminStops } from './stops/admin';
import { carrierStops } from './stops/carriers';
import { gateStops } from './stops/gate';
import { marketplaceStops } from './stops/marketplace';
import { tripStops } from './stops/trips';
import { yardStops } from './stops/yard';

/**
 * @typedef {object} Stop
 * @property {string} screen The route name.
 * @property {string} [variant] Distinguishes the stops of one screen.
 * @property {keyof import('../e2e/support/api').SEEDED} [login] Absent for a visitor who is signed out.
 * @property {('content' | 'empty' | 'refused')[]} [states] `content` by default. `empty` uses a new account of
 *   the login's role, and `refused` denies the camera, location and alerts.
 * @property {(account: object) => Promise<object>} [prepare] Finds or creates records, and returns the route's
 *   params. An `account` among them replaces the login.
 * @property {object} [storage] Entries for localStorage.
 * @property {(phone: import('../e2e/support/Phone').Phone, params: object) => Promise<void>} [act] Taps and types
 *   in English before the capture; a dialog that it opens stays in English. A `content` stop without it is also
 *   captured loading, offline and failing.
 */

/** @type {Record<string, Stop[]>} */
const STOPS_BY_AREA = {
  account: accountStops,
  admin: adminStops,
  carriers: carrierStops,
  gate: gateStops,
  marketplace: marketplaceStops,
  trips: tripStops,
  yard: yardStops,
};
const SHEET_ANIMATION_MS = 350;
const NHAVA_SHEVA = { latitude: 18.95, longitude: 72.95 };

function toKebabCase(name) {
  return name.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase();
}

/** @param {Stop} stop */
async function openStop(openPhone, stop, state) {
  const login = stop.login && (await signInForState(stop.login, state));
  const { account = login, ...params } = (await stop.prepare?.(login)) ?? {};
  const isRefused = state === 'refused';
  const phone = await openPhone({
    account,
    path: `/${toKebabCase(stop.screen)}?${new URLSearchParams(params)}`,
    permissions: isRefused ? [] : ['camera', 'geolocation'],
    geolocation: NHAVA_SHEVA,
    storage: {
      preferences: JSON.stringify({ state: { locationConsentUserId: account?.user.id }, version: 0 }),
      ...(isRefused && { refusesAlerts: 'true' }),
      ...stop.storage,
    },
  });
  await expect(phone.page.getByRole('button').first()).toBeVisible();
  if (stop.act) {
    await stop.act(phone, params);
    await phone.page.waitForTimeout(SHEET_ANIMATION_MS);
  }
  return phone;
}

for (const [area, stops] of Object.entries(STOPS_BY_AREA)) {
  for (const stop of stops) {
    const name = [toKebabCase(stop.screen), stop.variant].filter(Boolean).join('-');
    for (const state of stop.states ?? ['content']) {
      test(`${area}/${name} ${state}`, async ({ openPhone }) => {
        const phone = await openStop(openPhone, stop, state);
        const recorder = new StopRecorder(phone.page, { area, name });
        await recorder.waitForQueries();
        await expect.soft(phone.getText('Couldn’t load this')).toHaveCount(0, { timeout: 1 });
        await recorder.captureState(state);
        if (state !== 'content') return;
        await recorder.captureLargeText();
        if (!stop.act) await captureNetworkStates(phone, recorder);
      });
    }
  }
}
