import { API_URL } from './support/addresses';
import { callApi, createDeal, createOrg, SEEDED, signInByApi, takeSteps } from './support/api';
import { expect, test } from './support/fixtures';
import { drawPaperPhoto, measurePhoto, pickFromGallery } from './support/paperPhoto';
import { capturePod, takeDriverSteps } from './support/steps';

const NEAR_PANVEL = {
  permissions: ['camera', 'geolocation'],
  geolocation: { latitude: 18.99, longitude: 73.11 },
};

/** Runs in the page. Chromium's offline mode alone lets a request that meets a reload reach the server. */
function failRequestsWhileOffline() {
  const { open } = XMLHttpRequest.prototype;
  XMLHttpRequest.prototype.open = function openUnlessOffline(method, url) {
    open.call(this, method, localStorage.getItem('isOffline') === 'true' ? 'offline:' : url);
  };
}

async function setOffline({ page }, isOffline) {
  await page.evaluate((value) => localStorage.setItem('isOffline', value), String(isOffline));
  await page.context().setOffline(isOffline);
}

async function goOfflineAndReload(phone) {
  await expect
    .poll(() => phone.page.evaluate(() => localStorage.getItem('queryCache')))
    .toContain('Nhava Sheva');
  await phone.page.waitForTimeout(1500);
  await phone.page.addInitScript(failRequestsWhileOffline);
  await setOffline(phone, true);
  await phone.page.reload();
}

test('check 7: steps and a POD taken offline survive a reload and land with their original times', async ({
  openPhone,
}) => {
  const deal = await createDeal();
  await takeSteps(deal, 'at_pickup');
  const fetchTrip = () => deal.shipper.call('GET', `/trips/${deal.trip.id}`);
  const driver = await openPhone({ account: deal.driver, ...NEAR_PANVEL });
  await driver.expectText('Pick up from');
  await goOfflineAndReload(driver);

  const beforeTap = Date.now();
  await takeDriverSteps(driver, 'Loaded');
  await driver.expectText('1 update is saved on this phone');
  const afterTap = Date.now();
  await takeDriverSteps(driver, 'Start trip');
  await driver.confirm('Share location');
  await driver.expectText('Location is on');
  await driver.page.reload();
  await driver.expectText('2 updates are saved on this phone');
  await driver.capture('driver-offline');
  await driver.tap('Delivered');
  await capturePod(driver, 'Stores gate');
  // The browser's address follows the screen a moment later, and a reload opens that address.
  await expect(driver.page).toHaveURL(/driver-home/);
  await driver.page.reload();
  await driver.tap('View');
  await driver.expectText('Received by Stores gate');
  await driver.capture('outbox');
  expect((await fetchTrip()).status).toBe('at_pickup');

  await setOffline(driver, false);
  await driver.expectText('Everything is sent');
  await expect.poll(async () => (await fetchTrip()).lastPos?.lat).toBe(18.99);
  const { events, pods } = await fetchTrip();
  expect(events.map((event) => event.status)).toEqual([
    'assigned',
    'at_pickup',
    'loaded',
    'in_transit',
    'delivered',
  ]);
  expect(Date.parse(events[2].occurredAt)).toBeGreaterThanOrEqual(beforeTap);
  expect(Date.parse(events[2].occurredAt)).toBeLessThanOrEqual(afterTap);
  expect(pods).toMatchObject([{ receiverName: 'Stores gate', lat: 18.99 }]);
});

test('the marketplace shows cached loads with "Last updated" after an offline reload', async ({
  openPhone,
}) => {
  const fleet = await openPhone({ account: await signInByApi(SEEDED.fleet), path: '/market' });
  await fleet.expectText('Malwa Polymers');
  await goOfflineAndReload(fleet);
  await fleet.expectText('Last updated');
  await fleet.expectText('Malwa Polymers');
  await fleet.capture('market-offline');
});

test('the shipper sees "Not tracking", then the truck once the driver agrees', async ({ openPhone }) => {
  const deal = await createDeal();
  await takeSteps(deal, 'at_pickup', 'loaded', 'in_transit');
  const shipper = await openPhone({
    account: deal.shipper,
    path: `/trip?tripId=${deal.trip.id}`,
    storage: { hidesMap: 'true' },
  });
  const driver = await openPhone({ account: deal.driver, ...NEAR_PANVEL });
  await shipper.expectText('Not tracking');
  await shipper.capture('trip-plain-card');
  await driver.tap('Turn on');
  await driver.capture('location-consent');
  await driver.confirm('Share location');
  await shipper.expectText('Near Panvel · just now');
  await driver.tap('Keep it on');
  await driver.capture('battery-help');
});

test('a consignee follows a shared link until it is revoked', async ({ openPhone }) => {
  const account = await signInByApi(SEEDED.fleet);
  const fleet = await openPhone({
    account,
    path: '/trips',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await fleet.tap('Live map');
  await fleet.expectText('Signal lost');
  await fleet.capture('live-map');
  await fleet.tap('MH 46 BF 2214');
  await fleet.expectText(/^Near /);
  await fleet.capture('trip-live');
  await fleet.tap('Share tracking');
  await fleet.tap('Share link');
  await fleet.expectText('Shared until');
  await fleet.capture('share-sheet');

  const [sharedPath] = (await fleet.page.evaluate(() => navigator.clipboard.readText())).match(
    /\/share\/\S+/,
  );
  const consignee = await openPhone({ path: API_URL + sharedPath });
  await consignee.expectText('Last seen near');
  await consignee.capture('shared-page');
  await fleet.tap('Stop sharing');
  await fleet.expectText('The link no longer works');
  await consignee.page.reload();
  await consignee.expectText('This link has ended');
});

test('with the camera refused, a 12-megapixel photo from the gallery is shrunk below 400 KB', async ({
  openPhone,
}) => {
  const deal = await createDeal();
  const driver = await openPhone({ account: deal.driver, permissions: [] });
  const photo = await drawPaperPhoto(driver.page);
  await driver.tap(/^Add expense/);
  await driver.tap('Toll', 'radio');
  await driver.fill('Amount', '350');
  await driver.tap('Add photo');
  await driver.expectText('The camera is off');
  await driver.capture('camera-refused');
  await pickFromGallery(driver, photo);
  await expect(driver.getControl('Remove photo')).toBeVisible();

  expect(await measurePhoto(driver)).toBeLessThanOrEqual(400_000);
  await driver.tap('Photo 1');
  await driver.capture('shrunk-photo');
  await driver.tap('Close');
  await driver.tap('Save expense');
  await driver.expectText('1 recorded, ₹350 in all');
});

test('choosing email for urgent alerts confirms the address first', async ({ openPhone }) => {
  const account = await createOrg('shipper', 'Tapti Textiles');
  const shipper = await openPhone({ account, path: '/alert-settings' });
  await shipper.tap(/^Email/, 'radio');
  await shipper.fill('Email address', 'Desk@Example.com');
  await shipper.tap('Send code');
  await shipper.expectText('Sent to Desk@Example.com');
  const { items } = await callApi('GET', '/dev/emails?address=desk@example.com');
  await shipper.fill('6-digit code', items[0].text.slice(0, 6));
  await shipper.tap('Confirm');
  await expect(shipper.getControl(/^Email desk@example.com/, 'radio')).toBeChecked();
  await shipper.capture('alert-settings');
});
