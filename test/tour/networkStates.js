import { API_URL } from '../e2e/support/addresses';

const API_PATTERN = `${API_URL}/**`;
const SERVER_FAILURE = { status: 503, headers: { 'access-control-allow-origin': '*' } };

/** Drops the cached data and refetches. It does not wait for the replies. */
function resetQueries(page) {
  return page.evaluate(async () => {
    window.preview.queryClient.resetQueries();
    for (let frameCount = 0; frameCount < 3; frameCount += 1) await new Promise(requestAnimationFrame);
  });
}

/** Holds the replies back while it captures the skeleton. Returns whether the screen has one. */
async function captureLoading(page, recorder) {
  await page.route(API_PATTERN, () => {});
  await resetQueries(page);
  const hasSkeleton = (await page.getByRole('progressbar', { name: 'Loading' }).count()) > 0;
  if (hasSkeleton) await recorder.captureState('loading');
  await page.unroute(API_PATTERN);
  return hasSkeleton;
}

/** Captures an open screen loading, offline with and without cached data, and failing, if it fetches anything. */
export async function captureNetworkStates({ page }, recorder) {
  async function captureSettled(state) {
    await recorder.waitForQueries();
    await recorder.captureState(state);
  }

  if (!(await captureLoading(page, recorder))) return;
  await resetQueries(page);
  await recorder.waitForQueries();

  await page.context().setOffline(true);
  await page.evaluate(() => window.preview.queryClient.invalidateQueries());
  await captureSettled('offline');
  await resetQueries(page);
  await captureSettled('offline-uncached');

  await page.route(API_PATTERN, (route) => route.fulfill(SERVER_FAILURE));
  await page.context().setOffline(false);
  await resetQueries(page);
  await captureSettled('error');
}
