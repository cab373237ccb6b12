import { addTruck, createDeal, createOrg, placeBid, postLoad } from './support/api';
import { expect, test } from './support/fixtures';

async function createFleet(name) {
  const account = await createOrg('fleet_owner', name);
  const { vehicleId } = await addTruck(account, 'MH 12 QW 4321', 'Arjun Singh');
  return { account, vehicleId };
}

test('a bid from the marketplace takes three taps', async ({ openPhone }) => {
  await postLoad(await createOrg('shipper', 'Betwa Glass'));
  const { account } = await createFleet('Chambal Trailers');
  const fleet = await openPhone({ account, path: '/market' });
  await fleet.tap(/Betwa Glass/);
  await fleet.tap('Bid');
  await fleet.tap('Place bid');
  await fleet.expectText('Bid of ₹40,000 placed');
  expect(fleet.tapCount).toBe(3);
});

test('accepting a bid from its notification takes three taps, though another is lower', async ({
  openPhone,
}) => {
  const account = await createOrg('shipper', 'Kosi Jute');
  const load = await postLoad(account);
  for (const [name, amount] of [
    ['Gandak Carriers', 3_800_000],
    ['Son Roadways', 4_100_000],
  ]) {
    const fleet = await createFleet(name);
    await placeBid(fleet.account, load, { amount, vehicleId: fleet.vehicleId });
  }
  const shipper = await openPhone({ account, path: '/notifications' });
  await shipper.tap(/^Son Roadways bid ₹41,000/);
  await shipper.tap('Accept ₹41,000');
  await shipper.tap('Confirm booking');
  await shipper.expectText('Pay advance');
  expect(shipper.tapCount).toBe(3);
});

test('reposting a past load from Home takes three taps', async ({ openPhone }) => {
  const shipper = await openPhone({ account: (await createDeal()).shipper });
  await shipper.openTab('Market');
  await shipper.tap('Repost');
  await shipper.tap('Post load');
  await shipper.expectText('No bids yet');
  expect(shipper.tapCount).toBe(3);
});
