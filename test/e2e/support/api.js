import { API_URL } from './addresses';

/** The numbers of the seeded test logins. */
export const SEEDED = {
  fleet: '9820000001',
  shipper: '9820000002',
  driver: '9820000003',
  broker: '9820000004',
  transporter: '9820000005',
  yard: '9820000031',
  gate: '9820000032',
  admin: '9820000099',
};

let serial = Date.now() % 10_000_000;

export function generatePhone() {
  serial += 1;
  return String(8_000_000_000 + serial);
}

/** Calls the dev server and returns the reply's JSON. A status other than 2xx throws. */
export async function callApi(method, path, body, token) {
  const headers = { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) };
  const response = await fetch(API_URL + path, { method, headers, body: body && JSON.stringify(body) });
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${await response.text()}`);
  return response.json();
}

/** A session with `call(method, path, body)`, for the steps that a journey is not about. */
export async function signInByApi(phone) {
  const { token, user } = await callApi('POST', '/dev/logins', { phone });
  return { phone, token, user, call: (method, path, body) => callApi(method, path, body, token) };
}

export async function createOrg(type, name) {
  const account = await signInByApi(generatePhone());
  const org = await account.call('POST', '/orgs', {
    type,
    name,
    taxId: 'AAPFU0939F',
    userName: 'Test Owner',
  });
  await callApi('POST', `/dev/orgs/${org.id}/verify`);
  return signInByApi(account.phone);
}

export async function addTruck(fleet, plate, driverName) {
  const phone = generatePhone();
  const { id: driverId } = await fleet.call('POST', '/drivers', {
    name: driverName,
    phone,
    licenseNo: 'MH4620150001',
  });
  const { id: vehicleId } = await fleet.call('POST', '/vehicles', {
    plate,
    kind: 'trailer_40',
    capacityT: 32,
    driverId,
  });
  const invitee = await signInByApi(phone);
  const { items } = await invitee.call('GET', '/invitations');
  await invitee.call('POST', `/invitations/${items[0].id}/accept`);
  return { vehicleId, driverId, driver: await signInByApi(phone) };
}

export async function findCityId(account, name) {
  return (await account.call('GET', `/cities?search=${encodeURIComponent(name)}`)).items[0].id;
}

export async function postLoad(shipper, overrides) {
  return shipper.call('POST', '/loads', {
    originCityId: await findCityId(shipper, 'Nhava Sheva'),
    destinationCityId: await findCityId(shipper, 'Pithampur'),
    containerSize: 40,
    containerType: 'dry',
    count: 1,
    cargoType: 'Plastic granules',
    weightT: 24,
    pickupDate: new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10),
    targetPrice: 4_000_000,
    mode: 'road',
    broadcast: true,
    ...overrides,
  });
}

export function placeBid(fleet, load, { amount, vehicleId }) {
  const validUntil = new Date(Date.now() + 86_400_000).toISOString();
  return fleet.call('POST', `/loads/${load.id}/bids`, {
    amount,
    vehicleId,
    validUntil,
    expectedVersion: load.version,
  });
}

/** A booked trip between a new shipper and a new fleet. */
export async function createDeal(loadOverrides) {
  const [shipper, fleet] = [
    await createOrg('shipper', 'Tapti Textiles'),
    await createOrg('fleet_owner', 'Vindhya Carriers'),
  ];
  const truck = await addTruck(fleet, 'MH 12 QW 4321', 'Arjun Singh');
  const load = await postLoad(shipper, loadOverrides);
  const { trips } = await fleet.call('POST', `/loads/${load.id}/bookings`, {
    expectedVersion: 1,
    vehicleId: truck.vehicleId,
  });
  return { shipper, fleet, ...truck, load, trip: trips[0] };
}

export async function takeSteps({ driver, trip }, ...statuses) {
  for (const status of statuses)
    await driver.call('POST', `/trips/${trip.id}/events`, { status, occurredAt: new Date().toISOString() });
}
