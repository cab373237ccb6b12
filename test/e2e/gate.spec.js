import { API_URL } from './support/addresses';
import { callApi, createDeal, createOrg, findCityId, SEEDED, signInByApi, takeSteps } from './support/api';
import { expect, test } from './support/fixtures';

const PLATE = 'MH12QW4321';
const CONTAINER_NUMBER = 'CSQU3054383';

const scriptReadings = (readings) => callApi('PUT', '/dev/recognition', readings);

test.afterEach(() => scriptReadings({}));

async function createYard() {
  const operator = await createOrg('yard_operator', 'Kalamboli Logistics');
  const block = { name: 'A', rowCount: 2, bayCount: 2, maxTier: 4, containerSize: 40 };
  const yard = await operator.call('POST', '/yards', {
    name: 'Kalamboli CFS',
    cityId: await findCityId(operator, 'Panvel'),
    blocks: [block],
  });
  return { operator, yard };
}

async function bookDropFromTrip(fleet) {
  await fleet.tap('More actions');
  await fleet.tap('Book a gate slot');
  await fleet.tap('Yard');
  await fleet.fill('Search by yard or city', 'kalamboli');
  await fleet.tap(/^Kalamboli CFS/);
  await fleet.page.getByRole('radiogroup', { name: 'Free slots' }).getByRole('radio').first().click();
  await fleet.fill('Container number', 'csqu 305438-3');
  await fleet.capture('gate-booking');
  await fleet.tap('Book slot');
  await fleet.expectText('Entry from');
  await fleet.capture('gate-appointment');
}

async function enrolFaceAndShowPassOffline(driver) {
  await driver.openTab('Gate pass');
  await driver.tap('Add');
  await driver.tap(/^I agree/, 'switch');
  await driver.capture('gate-face');
  await driver.tap('Add face photo');
  await driver.pressShutter();
  await driver.expectText('Face photo saved');
  await driver.tap('Back');
  await expect
    .poll(() => driver.page.evaluate(() => localStorage.getItem('queryCache')))
    .toContain('"isFaceEnrolled":true');

  await driver.page.route(`${API_URL}/**`, (route) => route.abort());
  await driver.page.reload();
  await driver.expectText('CSQU 305438 3');
  await driver.capture('gate-pass');
}

async function takePhotos(gate, ...titles) {
  await gate.tap('Scan plate');
  for (const title of titles) {
    await expect(gate.getControl(title, 'dialog')).toBeVisible();
    await gate.pressShutter();
  }
}

async function admitDrop(gate) {
  await takePhotos(gate, 'Number plate', 'Container', 'Driver’s face');
  await gate.expectText('93% match');
  await gate.capture('gate-check');
  await gate.tap('Allow');
  await gate.expectText('Suggested slot');
  expect(gate.tapCount, 'three photos and 2 taps').toBe(3 + 2);
  await gate.capture('gate-admitted');
  await gate.tap('Place here');
  await gate.expectText('Placed at A · Row 1 · Bay 1 · Tier 1');
  const download = gate.page.waitForEvent('download');
  await gate.tap('Interchange receipt (PDF)');
  await (await download).saveAs('build/e2e/interchange-receipt.pdf');
  await gate.tap('Truck has left');
  await gate.expectText('Departure recorded');
}

test('a truck goes from its appointment through gate-in to a slot, and the container out again', async ({
  openPhone,
}) => {
  const [deal, { operator, yard }] = [await createDeal({ shippingLine: 'MSC' }), await createYard()];
  await takeSteps(deal, 'at_pickup', 'loaded');
  await scriptReadings({ plates: [PLATE], containerNumbers: [CONTAINER_NUMBER], faceMatch: 0.93 });
  const fleet = await openPhone({ account: deal.fleet, path: `/trip?tripId=${deal.trip.id}` });
  await bookDropFromTrip(fleet);
  await enrolFaceAndShowPassOffline(await openPhone({ account: deal.driver }));
  const gate = await openPhone({ account: operator, path: '/gate' });
  await admitDrop(gate);
  await fleet.tap('View the trip');
  await fleet.expectText('Left the yard');

  const { vehicleId, driverId } = deal;
  const pickup = {
    appointmentType: 'pickup',
    containerNo: CONTAINER_NUMBER,
    slotStart: new Date().toISOString(),
  };
  await deal.fleet.call('POST', '/appointments', { yardId: yard.id, vehicleId, driverId, ...pickup });
  await takePhotos(gate, 'Number plate', 'Driver’s face');
  await gate.tap('Allow');
  await gate.tap('Next truck');
  await takePhotos(gate, 'Number plate', 'Container');
  await gate.expectText('Free to leave');
  await gate.tap(/^Seal and damage/);
  await gate.fill('Seal number', 'IN448120');
  await gate.takePhoto();
  await gate.tap('Allow');
  await expect(gate.getControl('Interchange receipt (PDF)')).toBeVisible();
  expect((await operator.call('GET', `/yards/${yard.id}`)).counts.teu).toBe(0);
});

test('unreadable photos fall back to typing, and an unchecked face to an override', async ({ openPhone }) => {
  await scriptReadings({ plates: [], containerNumbers: [] });
  const gate = await openPhone({ account: await signInByApi(SEEDED.gate) });
  await gate.expectText('Next at the gate');
  await gate.capture('gate-home');
  await gate.openTab('Gate');
  await gate.capture('gate-list');
  await takePhotos(gate, 'Number plate');
  await gate.expectText('Couldn’t read the plate');
  await gate.fill('Plate, container or pass', 'kf 1187');
  await gate.tap(/^MH 04 KF 1187/);

  const typeReading = async (label, text) => {
    await gate.getControl(label, 'group').getByRole('button', { name: 'Type it' }).click();
    await gate.fill(label, text);
    await gate.tap('Done');
  };
  await typeReading('Number plate', 'mh4 kf 1187');
  await typeReading('Container', 'ABCU1234561');
  await gate.expectText('The last digit doesn’t match');
  await gate.fill('Container', 'abcu 123456 0');
  await gate.tap('Done');
  await gate.expectText('Booked: CSQU 305438 3');
  await gate.capture('gate-override');
  await gate.tap('Allow with reason');
  await gate.tap('Container changed', 'radio');
  await gate.tap('Allow');
  await gate.tap('Next truck');
  await gate.tap('Gate log');
  await gate.expectText('“Container changed”');
  await gate.capture('gate-log');
});

test('a walk-in can be turned away', async ({ openPhone }) => {
  await scriptReadings({ plates: ['GJ06Y7317'] });
  const gate = await openPhone({ account: await signInByApi(SEEDED.gate), path: '/gate' });
  await takePhotos(gate, 'Number plate');
  await gate.expectText('No appointment for GJ 06 Y 7317');
  await gate.fill('Driver’s name', 'Hari Om');
  await gate.tap('Pick up', 'radio');
  await gate.capture('gate-walk-in');
  await gate.tap('Continue to checks');
  await gate.tap('Deny');
  await gate.tap('Papers missing', 'radio');
  await gate.getControl('Turn this truck away?', 'dialog').getByRole('button', { name: 'Deny' }).click();
  await gate.expectText('“Papers missing”');
});

test('the plate camera gives way to the search field', async ({ openPhone }) => {
  const gate = await openPhone({ account: await signInByApi(SEEDED.gate), path: '/gate' });
  await gate.tap('Scan plate');
  await gate.tap('Type it');
  await expect(gate.page.getByLabel('Plate, container or pass')).toBeFocused();
});
