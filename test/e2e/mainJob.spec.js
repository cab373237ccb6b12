import { generatePhone } from './support/api';
import { expect, test } from './support/fixtures';
import { capturePod, signInOnScreen, takeDriverSteps } from './support/steps';

async function createProfile(phone, type, name) {
  await signInOnScreen(phone, generatePhone());
  await phone.tap(new RegExp(`^${type}`), 'radio');
  await phone.fill('Your name', 'Kavita Desai');
  await phone.fill('Company name', name);
  await phone.fill('GSTIN or PAN', '27aapfu0939f1zv');
  await phone.capture('profile-setup');
  await phone.takePhoto();
  await phone.tap('Create profile');
  await phone.expectText('No active trips');
}

async function postTwoContainers(shipper) {
  await shipper.tap('Post load');
  await shipper.chooseCity('From', 'Hazira');
  await shipper.chooseCity('To', 'Ujjain');
  await shipper.tap('Increase: How many');
  await shipper.fill('Cargo', 'Cotton yarn');
  await shipper.fill('Weight each', '22');
  await shipper.fill('Target price per container', '₹ 42,000');
  await shipper.capture('post-load');
  await shipper.tap('Post load');
  await shipper.expectText('No bids yet');
}

async function addTruckAndDriver(fleet, driverNumber) {
  await fleet.tap(/^Add your first truck/);
  await fleet.fill('Number plate', 'gj5 bx 123');
  await fleet.fill('Capacity', '30');
  await fleet.tap('Add a driver');
  await fleet.fill('Driver’s name', 'Hari Om');
  await fleet.fill('Mobile number', driverNumber);
  await fleet.fill('Driving licence number', 'GJ05 20110012345');
  await fleet.tap('Add and invite');
  await expect(fleet.getControl('Usual driver: Hari Om')).toBeVisible();
  await fleet.capture('vehicle');
  await fleet.tap('Save truck');
  await fleet.expectText('GJ 05 BX 0123 saved');
}

async function placeBid(fleet) {
  await fleet.openTab('Market');
  await fleet.chooseCity(/^To:/, 'Ujjain');
  await fleet.tap(/^Hazira.*Ujjain/);
  await fleet.capture('load-for-bidder');
  await fleet.tap('Bid');
  await fleet.fill('Your price per container', '40,000');
  await fleet.capture('bid');
  await fleet.tap('Place bid');
  await fleet.expectText('Bid of ₹40,000 placed');
}

async function deliverContainer({ shipper, driver }) {
  await takeDriverSteps(driver, 'Arrived at pickup', 'Loaded');
  await shipper.page.goto('/home');
  await shipper.tap(/^Confirm the loading/);
  await shipper.tap('Confirm loading');
  await shipper.confirm('Confirm');
  await shipper.tap('Pay advance ₹28,000');
  await shipper.capture('pay');
  await shipper.tap('Pay ₹28,000');
  await shipper.expectText('has received this payment');

  await takeDriverSteps(driver, 'Start trip');
  await driver.confirm('Not now');
  await driver.tap('Delivered');
  await capturePod(driver, 'Manoj Tiwari');
}

async function settleInvoice({ shipper, fleet }) {
  await fleet.page.goto('/home');
  await fleet.tap(/^Send the invoice/);
  await fleet.fill('Loading', '1000');
  await fleet.tap('Add expense');
  await fleet.tap('Weighbridge', 'radio');
  await fleet.fill('Amount', '500');
  await fleet.takePhoto();
  await fleet.capture('expense');
  await fleet.tap('Save expense');
  await fleet.expectText('₹41,500 total, less ₹28,000 paid');
  await fleet.capture('invoice-editor');
  await fleet.tap('Send for payment');
  await fleet.confirm('Send');

  await shipper.page.goto('/home');
  await shipper.tap(/^Review the invoice/);
  await shipper.capture('invoice');
  await shipper.tap(/^Received by Manoj Tiwari/);
  await expect(shipper.page.getByRole('img', { name: 'Receiver’s signature' })).toHaveJSProperty(
    'naturalHeight',
    238,
  );
  await shipper.capture('pod');
  await shipper.tap('Back');
  await shipper.tap('Approve invoice');
  await shipper.confirm('Approve');
  await shipper.tap('Pay ₹13,500');
  await shipper.expectText('You can pay part now');
  await shipper.tap('Pay ₹13,500');
  await fleet.expectText('Paid in full');
}

test('a two-container load goes from a new number’s sign-in to two closed trips', async ({ openPhone }) => {
  const [shipper, fleet, driver] = [await openPhone(), await openPhone(), await openPhone()];
  const driverNumber = generatePhone();

  await shipper.capture('sign-in');
  await createProfile(shipper, 'Shipper', 'Kshipra Spinners');
  await shipper.capture('home-empty');
  await postTwoContainers(shipper);
  await createProfile(fleet, 'Fleet owner', 'Tapi Trailers');
  await addTruckAndDriver(fleet, driverNumber);
  await placeBid(fleet);

  await shipper.tap('Accept ₹40,000');
  await shipper.capture('booking-confirm');
  await shipper.tap('Confirm booking');
  await shipper.expectText('Trips (2)');

  await signInOnScreen(driver, driverNumber);
  await driver.capture('driver-invitation');
  await driver.tap('Accept invitation');
  await driver.expectText('Hazira → Ujjain');
  await deliverContainer({ shipper, driver });
  await settleInvoice({ shipper, fleet });

  await fleet.page.goto('/home');
  await fleet.tap(/^Assign a truck and driver/);
  await fleet.capture('assign-truck');
  await fleet.tap('Assign');
  await deliverContainer({ shipper, driver });
  await settleInvoice({ shipper, fleet });

  await shipper.page.goto('/trips');
  await shipper.tap('Closed', 'tab');
  await expect(shipper.page.getByRole('button', { name: /Closed.*Hazira → Ujjain/i })).toHaveCount(2);
});
