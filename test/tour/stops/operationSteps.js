// What the stops of the yard, gate, accounts and administration share.
import { API_URL } from '../../e2e/support/addresses';
import { findRecord } from './findRecord';

/** A stop's `act` that taps each control in turn. An entry is a button's name, or `[name, role]`. */
export function tapInTurn(...controls) {
  return async (phone) => {
    for (const control of controls) await phone.tap(...[control].flat());
  };
}

/** A stop's `act` that answers `GET path` with `items`, for a platform-wide list that a test cannot arrange. */
export function replaceList(path, items) {
  return async ({ page }) => {
    await page.route(`${API_URL}${path}*`, (route) =>
      route.fulfill({ headers: { 'access-control-allow-origin': '*' }, json: { items, nextCursor: null } }),
    );
    await page.evaluate(() => window.preview.queryClient.resetQueries());
  };
}

/** Like `withRecordId`, for a list under the account's yard. */
export function withYardRecordId(paramName, path, predicate) {
  return async (account) => {
    const yard = await findRecord(account, '/yards');
    return { [paramName]: (await findRecord(account, `/yards/${yard.id}/${path}`, predicate)).id };
  };
}
