import {
  addTruck,
  createDeal,
  createOrg,
  findCityId,
  placeBid,
  postLoad,
  SEEDED,
  signInByApi,
  takeSteps,
} from './support/api';
import { test } from './support/fixtures';
import { capturePod, takeDriverSteps } from './support/steps';

async function fillCargo(phone) {
  await phone.fill('Cargo', 'Cotton yarn');
  await phone.fill('Weight each', '22');
}

test('a posted trailer is matched, invited and booked', async ({ openPhone }) => {
  const [shipperAccount, fleetAccount] = [
    await createOrg('shipper', 'Kaveri Mills'),
    await createOrg('fleet_owner', 'Nilgiri Trailers'),
  ];
  await addTruck(fleetAccount, 'TN 04 AX 7788', 'Murugan K');
  const lane = {
    originCityId: await findCityId(shipperAccount, 'Salem'),
    destinationCityId: await findCityId(shipperAccount, 'Madurai'),
  };
  const load = await postLoad(shipperAccount, lane);

  const fleet = await openPhone({ account: fleetAccount });
  await fleet.tap('Post trailer');
  await fleet.chooseCity('Where it will be', 'Erode');
  await fleet.fill('Asking rate per km', '110');
  await fleet.capture('post-fleet');
  await fleet.tap('Post trailer');
  await fleet.expectText('Kaveri Mills');
  await fleet.capture('fleet-matches');

  const shipper = await openPhone({ account: shipperAccount, path: '/notifications' });
  await shipper.tap(/^Nilgiri Trailers has a trailer/);
  await shipper.page.getByRole('button', { name: 'Invite to bid' }).first().click();
  await shipper.expectText('Nilgiri Trailers has been invited');

  await fleet.page.goto('/notifications');
  await fleet.tap(new RegExp(`^Kaveri Mills invites you to carry ${load.reference}`));
  await fleet.tap('Book now ₹40,000');
  await fleet.tap('Confirm booking');
  await shipper.expectText('Trips (1)');
});

test('a bidder who is looking at the load sees the bid accepted', async ({ openPhone }) => {
  const [shipper, account] = [
    await createOrg('shipper', 'Luni Salts'),
    await createOrg('fleet_owner', 'Thar Trailers'),
  ];
  const { vehicleId } = await addTruck(account, 'RJ 19 GA 4455', 'Bhanwar Lal');
  const load = await postLoad(shipper);
  const bid = await placeBid(account, load, { amount: 3_900_000, vehicleId });
  const fleet = await openPhone({ account, path: `/load?loadId=${load.id}` });
  await fleet.expectText('Change bid');
  await shipper.call('POST', `/bids/${bid.id}/accept`);
  await fleet.expectText('Accepted');
});

test('a contract is proposed, accepted and booked with no bids', async ({ openPhone }) => {
  const fleet = await openPhone({ account: await createOrg('fleet_owner', 'Satpura Haulage') });
  const shipper = await openPhone({ account: await createOrg('shipper', 'Tawa Foods'), path: '/contracts' });
  await shipper.tap('Propose contract');
  await shipper.tap('Transporter');
  await shipper.fill('Search by company name', 'satpura');
  await shipper.tap(/^Satpura Haulage/);
  await shipper.chooseCity('From', 'Hazira');
  await shipper.chooseCity('To', 'Bhopal');
  await shipper.fill('Rate per container', '52,000');
  await shipper.capture('propose-contract');
  await shipper.tap('Send proposal');

  await fleet.tap(/^Answer a contract at ₹52,000/);
  await fleet.capture('contract');
  await fleet.tap('Accept');
  await fleet.confirm('Accept');

  await shipper.tap('Book a load');
  await fillCargo(shipper);
  await shipper.capture('contract-booking');
  await shipper.tap('Book at ₹52,000');
  await shipper.expectText('Trips (1)');
  await fleet.page.goto('/contracts');
  await fleet.expectText('1 trip');
  await fleet.capture('contracts');
});

test('a broker earns a commission when the trip closes', async ({ openPhone }) => {
  const [account, fleet] = [
    await createOrg('agent_broker', 'Sagar Freight'),
    await createOrg('fleet_owner', 'Aravali Lines'),
  ];
  const truck = await addTruck(fleet, 'RJ 14 GH 5566', 'Gopal Meena');
  const broker = await openPhone({ account, path: '/post-load' });
  await broker.chooseCity('From', 'Hazira');
  await broker.chooseCity('To', 'Ajmer');
  await fillCargo(broker);
  await broker.fill('Target price per container', '60000');
  await broker.tap('Add a client');
  await broker.fill('Client’s name', 'Pushkar Marbles');
  await broker.tap('Save client');
  await broker.fill('Of the agreed price', '2.5');
  await broker.capture('brokerage');
  await broker.tap('Post load');
  await broker.expectText('No bids yet');

  const [load] = (await account.call('GET', '/me/loads')).items;
  const [trip] = (
    await fleet.call('POST', `/loads/${load.id}/bookings`, { expectedVersion: 1, vehicleId: truck.vehicleId })
  ).trips;
  await takeSteps({ ...truck, trip }, 'at_pickup', 'loaded', 'in_transit');
  const driver = await openPhone({ account: truck.driver });
  await driver.tap('Delivered');
  await capturePod(driver, 'Stores gate');
  await broker.page.goto(`/trip?tripId=${trip.id}`);
  await broker.tap(/^Rate Aravali Lines/);
  await broker.tap('4 stars', 'radio');
  await broker.capture('review');
  await broker.tap('Post review');
  await broker.expectText('Review posted');

  const invoice = await fleet.call('PUT', `/trips/${trip.id}/invoice`, {});
  await fleet.call('POST', `/invoices/${invoice.id}/submit`);
  await account.call('POST', `/invoices/${invoice.id}/approve`);
  await account.call('POST', `/invoices/${invoice.id}/payments`);
  await broker.page.goto('/clients');
  await broker.tap(/^Pushkar Marbles.*₹1,500 due/i);
  await broker.capture('client');
  await broker.tap('Mark as received');
  await broker.confirm('Yes');
  await broker.expectText('Commission marked as received');
});

test('a road, rail and road shipment changes truck for the last mile', async ({ openPhone }) => {
  const [account, fleet] = [
    await createOrg('shipper', 'Doaba Tools'),
    await createOrg('fleet_owner', 'Sutlej Multimodal'),
  ];
  const [firstTruck, lastTruck] = [
    await addTruck(fleet, 'PB 10 HA 1122', 'Gurpreet Singh'),
    await addTruck(fleet, 'GJ 12 BV 3344', 'Naran Ahir'),
  ];
  const shipper = await openPhone({ account, path: '/post-load' });
  await shipper.chooseCity('From', 'Jalandhar');
  await shipper.chooseCity('To', 'Bhuj');
  await shipper.tap('Mixed', 'tab');
  await fillCargo(shipper);
  await shipper.fill('Target price per container', '98000');
  await shipper.chooseCity('Leg 1 ends at', 'Ludhiana');
  await shipper.tap('Post load');
  await shipper.expectText('Choose where each leg ends.');
  await shipper.chooseCity('Leg 2 ends at', 'Gandhidham');
  await shipper.capture('leg-editor');
  await shipper.tap('Post load');
  await shipper.expectText('No bids yet');

  const [load] = (await account.call('GET', '/me/loads')).items;
  const [trip] = (
    await fleet.call('POST', `/loads/${load.id}/bookings`, {
      expectedVersion: 1,
      vehicleId: firstTruck.vehicleId,
    })
  ).trips;
  const firstDriver = await openPhone({ account: firstTruck.driver });
  await takeDriverSteps(firstDriver, 'Arrived at pickup', 'Loaded', 'Start trip');
  await firstDriver.confirm('Not now');
  await firstDriver.capture('hand-over');
  await firstDriver.page.context().setOffline(true);
  await takeDriverSteps(firstDriver, 'Handed over at Ludhiana');
  await firstDriver.expectText('No trip just now');
  await firstDriver.page.context().setOffline(false);

  const office = await openPhone({ account: fleet, path: `/trip?tripId=${trip.id}` });
  await takeDriverSteps(office, 'Left Ludhiana');
  await office.tap(/^Ludhiana → Gandhidham/);
  await office.fill('Railway receipt number', 'RR 262004417');
  await office.tap('Save');
  await office.tap('Show more details');
  await office.capture('trip-legs');
  await takeDriverSteps(office, 'Handed over at Gandhidham');
  await office.tap('Assign truck and driver');
  await office.tap(/^Truck/);
  await office.tap(/^GJ 12 BV 3344/, 'radio');
  await office.tap('Assign');

  const lastDriver = await openPhone({ account: lastTruck.driver });
  await takeDriverSteps(lastDriver, 'Left Gandhidham');
  await lastDriver.confirm('Not now');
  await lastDriver.tap('Delivered');
  await capturePod(lastDriver, 'Site store');
  await office.expectText('Make the invoice');
});

test('a fleet finds a load for the way back', async ({ openPhone }) => {
  const { shipper, fleet, load, trip } = await createDeal();
  await postLoad(shipper, {
    originCityId: load.destination.id,
    destinationCityId: load.origin.id,
    pickupDate: new Date(Date.now() + 3 * 86_400_000).toISOString().slice(0, 10),
  });
  const phone = await openPhone({ account: fleet, path: `/trip?tripId=${trip.id}` });
  await phone.tap(/return loads? from Pithampur/);
  await phone.expectText(`Saves ${load.distanceKm} km`);
  await phone.capture('return-loads');
});

test('the seeded shipper sees trailers, a profile and the lane’s usual rate', async ({ openPhone }) => {
  const shipper = await openPhone({
    account: await signInByApi(SEEDED.shipper),
    path: '/market?view=fleets',
  });
  await shipper.expectText('Konkan Carriers');
  await shipper.capture('trailers');
  await shipper.page.goto('/home');
  await shipper.tap(/^Review bids from ₹56,500/);
  await shipper.tap(/^Matches/, 'tab');
  await shipper.capture('load-matches');
  await shipper.tap(/^Konkan Carriers/);
  await shipper.expectText('Recommended by');
  await shipper.capture('profile');
  await shipper.page.goto('/post-load');
  await shipper.chooseCity('From', 'Nhava Sheva');
  await shipper.chooseCity('To', 'Pithampur');
  await shipper.fill('Target price per container', '58000');
  await shipper.expectText('Usual rate on this lane');
  await shipper.capture('lane-rate');
});

test('an importer sees an export that could reuse its container', async ({ openPhone }) => {
  const account = await signInByApi('9820000013');
  const load = (await account.call('GET', '/me/loads')).items.find(
    ({ cargoType }) => cargoType === 'Machinery',
  );
  const importer = await openPhone({ account, path: `/load?loadId=${load.id}` });
  await importer.getText('Maersk must approve').scrollIntoViewIfNeeded();
  await importer.expectText('Deccan Agro');
  await importer.capture('container-reuse');
});
