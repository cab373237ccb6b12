import { SEEDED, signInByApi } from './support/api';
import { test } from './support/fixtures';

test('a test login opens the fleet’s week in one tap', async ({ openPhone }) => {
  const fleet = await openPhone();
  await fleet.tap('Fleet owner');
  await fleet.expectText('Send the invoice for ₹29,000');
  await fleet.capture('home-fleet');
  for (const [tab, text] of [
    ['Market', 'Malwa Polymers'],
    ['Trips', 'km left'],
    ['Wallet', 'Deccan Agro'],
    ['Account', 'Trucks and drivers'],
  ]) {
    await fleet.openTab(tab);
    await fleet.expectText(text);
    await fleet.capture(`${tab.toLowerCase()}-fleet`);
  }
  await fleet.tap('Trucks and drivers');
  await fleet.expectText('MH 46 BF 2210');
  await fleet.capture('fleet');
});

test('the shipper follows a trip in transit', async ({ openPhone }) => {
  const shipper = await openPhone({ account: await signInByApi(SEEDED.shipper), path: '/trips' });
  await shipper.tap(/^MH 46 BF 2214/);
  await shipper.expectText('Confirmed by the shipper');
  await shipper.capture('trip');
});

test('the driver’s trip reads in Hindi', async ({ openPhone }) => {
  const driver = await openPhone({ account: await signInByApi(SEEDED.driver), language: 'hi' });
  await driver.expectText('न्हावा शेवा → पीथमपुर');
  await driver.capture('driver-hindi');
});
