import { createDeal, createOrg, generatePhone, postLoad } from './support/api';
import { expect, test } from './support/fixtures';
import { capturePod, signInOnScreen, takeDriverSteps } from './support/steps';

/** A fleet books a load for a driver whose number has never signed in. */
async function bookTripFor(number) {
  const fleet = await createOrg('fleet_owner', 'Vindhya Carriers');
  const { id: driverId } = await fleet.call('POST', '/drivers', {
    name: 'Hari Om',
    phone: number,
    licenseNo: 'MH4620150001',
  });
  const { id: vehicleId } = await fleet.call('POST', '/vehicles', {
    plate: 'MH 12 QW 4321',
    kind: 'trailer_40',
    capacityT: 32,
    driverId,
  });
  const load = await postLoad(await createOrg('shipper', 'Tapti Textiles'));
  const { trips } = await fleet.call('POST', `/loads/${load.id}/bookings`, { expectedVersion: 1, vehicleId });
  return { fleet, trip: trips[0] };
}

async function addExpense(driver, kind, amount) {
  await driver.tap(/^Add expense/);
  await driver.tap(kind, 'radio');
  await driver.fill('Amount', amount);
  await driver.tap('Save expense');
  await driver.expectText(`₹${amount}`);
}

test('a driver’s next step takes two taps from launch', async ({ openPhone }) => {
  const { driver: account, shipper, trip } = await createDeal();
  const driver = await openPhone({ account });
  await driver.tap('Arrived at pickup');
  await driver.tap('Yes');
  await expect.poll(async () => (await shipper.call('GET', `/trips/${trip.id}`)).status).toBe('at_pickup');
  expect(driver.tapCount).toBe(2);
});

test('a driver works a day from a new number, and the fleet sees all of it', async ({ openPhone }) => {
  const number = generatePhone();
  const { fleet, trip } = await bookTripFor(number);
  const driver = await openPhone({
    permissions: ['camera', 'geolocation'],
    geolocation: { latitude: 18.99, longitude: 73.11 },
  });
  await signInOnScreen(driver, number);
  await driver.tap('Accept invitation');
  await takeDriverSteps(driver, 'Arrived at pickup', 'Loaded');
  await driver.capture('driver-loaded');
  await driver.tap(/^Container and papers/);
  await driver.fill('Container number', 'csqu 305438-3');
  await driver.tap('Save');
  await driver.expectText('CSQU 305438 3');

  await takeDriverSteps(driver, 'Start trip');
  await driver.confirm('Share location');
  await addExpense(driver, 'Toll', '350');
  await driver.tap(/^Share a PDF/);
  const download = driver.page.waitForEvent('download');
  await driver.tap('Lorry receipt');
  expect((await download).suggestedFilename()).toBe(`lorry-receipt-${trip.reference}.pdf`);
  await driver.tap('Report a delay');
  await driver.tap('Traffic jam', 'radio');
  await driver.tap('Send');

  await takeDriverSteps(driver, 'I have reached the destination');
  await driver.tap('Delivered');
  await capturePod(driver, 'Stores gate');
  await driver.tap(/Delivered.*Nhava Sheva → Pithampur/i);
  await addExpense(driver, 'Labour', '600');

  const office = await openPhone({ account: fleet, path: `/trip?tripId=${trip.id}` });
  for (const text of ['Traffic jam', 'Reached the destination', 'Received by Stores gate', '₹350', '₹600'])
    await office.expectText(text);
});
