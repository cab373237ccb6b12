import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { get } from 'node:http';

const PHOTO = readFileSync('assets/images/splash-icon.png');

class User {
  constructor(deployment, phone) {
    Object.assign(this, { deployment, phone });
  }

  send(method, path, body, headers) {
    return fetch(this.deployment.url + path, {
      method,
      headers: { authorization: `Bearer ${this.token}`, ...headers },
      body: body instanceof FormData ? body : JSON.stringify(body),
      signal: AbortSignal.timeout(15_000),
    });
  }

  async call(method, path, body) {
    const response = await this.send(method, path, body);
    const reply = await response.json();
    assert.ok(response.ok, `${method} ${path}: ${JSON.stringify(reply)}`);
    return reply;
  }

  /** Opens a WebSocket on the server at `url`. Returns a function that reads what has arrived, as text. */
  async openSocket(url) {
    const headers = {
      authorization: `Bearer ${this.token}`,
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    };
    const [, socket] = await once(get(`${url}/ws`, { headers }), 'upgrade');
    let received = '';
    socket.on('data', (chunk) => (received += chunk)).on('error', () => {});
    return () => received;
  }

  getLatestCode() {
    return this.deployment.textsByPhone
      .get(this.phone)
      .find((text) => /^\d{6} /.test(text))
      .slice(0, 6);
  }

  async upload(bytes) {
    const form = new FormData();
    form.append('file', new Blob([bytes]));
    return (await this.call('POST', '/uploads', form)).url;
  }
}

async function signIn(deployment, phone) {
  const user = new User(deployment, phone);
  await user.call('POST', '/auth/otp/request', { phone });
  user.token = (await user.call('POST', '/auth/otp/verify', { phone, code: user.getLatestCode() })).token;
  return user;
}

/** A shipper, and a fleet whose owner drives its one truck. */
export async function createParties(deployment) {
  const [shipper, fleet] = [
    await signIn(deployment, '+919000000001'),
    await signIn(deployment, '+919000000002'),
  ];
  await shipper.call('POST', '/orgs', { type: 'shipper', name: 'Shipper', taxId: '27AAPFU0939F1ZV' });
  await fleet.call('POST', '/orgs', { type: 'fleet_owner', name: 'Fleet', taxId: 'AAPFU0939F' });
  const driver = await fleet.call('POST', '/drivers', {
    name: 'Driver',
    phone: fleet.phone,
    licenseNo: 'L1',
  });
  const { items } = await fleet.call('GET', '/invitations');
  await fleet.call('POST', `/invitations/${items[0].id}/accept`);
  const vehicle = await fleet.call('POST', '/vehicles', {
    plate: 'MH01A1',
    kind: 'trailer_40',
    capacityT: 30,
    driverId: driver.id,
  });
  return { shipper, fleet, vehicleId: vehicle.id };
}

export function postLoad(shipper, count) {
  const pickupDate = new Date(Date.now() + 2 * 86_400_000).toISOString().slice(0, 10);
  const terms = {
    containerSize: 40,
    containerType: 'dry',
    cargoType: 'Rice',
    weightT: 20,
    mode: 'road',
    broadcast: true,
  };
  return shipper.call('POST', '/loads', {
    ...terms,
    originCityId: 1,
    destinationCityId: 9,
    count,
    pickupDate,
    targetPrice: 4_000_000,
  });
}

/** Books a load and delivers it. Returns the trip's path. */
export async function deliverLoad({ shipper, fleet, vehicleId }) {
  const load = await postLoad(shipper, 1);
  const { trips } = await fleet.call('POST', `/loads/${load.id}/bookings`, { expectedVersion: 1, vehicleId });
  const tripPath = `/trips/${trips[0].id}`;
  const takeStep = (status) => fleet.call('POST', `${tripPath}/events`, { status, occurredAt: new Date() });
  for (const status of ['at_pickup', 'loaded', 'in_transit']) await takeStep(status);
  const photoUrl = await fleet.upload(PHOTO);
  await fleet.call('POST', `${tripPath}/pod`, {
    photoUrl,
    signatureUrl: photoUrl,
    receiverName: 'Stores',
    capturedAt: new Date(),
  });
  await takeStep('delivered');
  return tripPath;
}
