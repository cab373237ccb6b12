// `npm run test:faults`: the production binary under the failures that are too slow for `npm test`.
import assert from 'node:assert/strict';
import { cpSync, rmSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { Deployment, waitUntil } from './deployment.mjs';
import { createParties, deliverLoad, postLoad } from './users.mjs';

const OPTIONS = { timeout: 300_000 };
const BOOKING_COUNT = 1000;
const MAX_ATTEMPT_COUNT = 300;
/** The server's default. */
const CODES_PER_RECIPIENT = 6;

test(
  'the binary carries a load from sign-in to a paid invoice, then shuts down cleanly',
  OPTIONS,
  async (context) => {
    const deployment = await Deployment.start(context);
    const parties = await createParties(deployment);
    const { shipper, fleet } = parties;
    const tripPath = await deliverLoad(parties);
    await fleet.call('POST', '/payout-account/code');
    await fleet.call('PUT', '/payout-account', {
      holderName: 'Fleet',
      accountNumber: '123456789',
      ifsc: 'TEST0000001',
      code: fleet.getLatestCode(),
    });
    const invoice = await fleet.call('PUT', `${tripPath}/invoice`, {});
    await fleet.call('POST', `/invoices/${invoice.id}/submit`);
    await shipper.call('POST', `/invoices/${invoice.id}/approve`);
    const payment = await shipper.call('POST', `/invoices/${invoice.id}/payments`);
    await shipper.call('POST', `/payments/${payment.id}/reference`, { bankReference: '123456789012' });
    await fleet.call('POST', `/payments/${payment.id}/confirm`);

    assert.equal((await shipper.call('GET', `${tripPath}/invoice`)).status, 'paid');
    assert.equal(await deployment.stopServer('SIGTERM'), 0);
  },
);

test(
  '1,000 bookings with retries survive a killed server and a crashed database',
  OPTIONS,
  async (context) => {
    const deployment = await Deployment.start(context);
    const { shipper, fleet, vehicleId } = await createParties(deployment);
    deployment.runSql("UPDATE orgs SET verify_status = 'verified'");
    const loads = await Promise.all(
      Array.from({ length: BOOKING_COUNT / 100 }, () => postLoad(shipper, 100)),
    );
    const tripIds = [];
    const statuses = new Set();

    async function bookContainer(load, index) {
      const body = { expectedVersion: 1, vehicleId, containerCount: 1 };
      for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
        const response = await fleet
          .send('POST', `/loads/${load.id}/bookings`, body, { 'idempotency-key': `${load.id}-${index}` })
          .catch(() => null);
        const reply = await response?.json().catch(() => null);
        if (response) statuses.add(response.status);
        if (response?.ok && reply) return tripIds.push(reply.trips[0].id);
        await sleep(200);
      }
      throw new Error(`booking ${index} of load ${load.id} never succeeded`);
    }

    async function injectFaults() {
      await waitUntil(async () => tripIds.length > 250);
      await deployment.stopServer('SIGKILL');
      await deployment.startServer();
      await waitUntil(async () => tripIds.length > 600);
      deployment.crashDatabase();
      await sleep(2000);
      deployment.startDatabase();
    }

    async function bookLoad(load) {
      for (let index = 0; index < load.count; index += 1) await bookContainer(load, index);
    }
    await Promise.all([injectFaults(), ...loads.map(bookLoad)]);

    assert.deepEqual(deployment.runSql('SELECT id FROM trips ORDER BY id').split('\n'), tripIds.sort());
    assert.equal(deployment.runSql('SELECT sum(agreed_price) FROM trips'), String(BOOKING_COUNT * 4_000_000));
    assert.deepEqual([...statuses].sort(), [201, 503]);
  },
);

test('an event reaches a socket on the other server', OPTIONS, async (context) => {
  const deployment = await Deployment.start(context);
  const { shipper } = await createParties(deployment);
  const readEvents = await shipper.openSocket(await deployment.startSecondServer());
  const load = await postLoad(shipper, 1);
  await assert.doesNotReject(waitUntil(async () => readEvents().includes(load.id)));
});

test('two servers send each SMS once', OPTIONS, async (context) => {
  const deployment = await Deployment.start(context);
  await deployment.startSecondServer();
  const { shipper } = await createParties(deployment);
  const phones = Array.from({ length: 200 }, (_, index) => `+91${9_100_000_000 + index}`);
  await Promise.all(
    phones.map((phone) => shipper.call('POST', '/invitations', { phone, roles: ['shipper'] })),
  );
  await waitUntil(async () => deployment.runSql('SELECT count(*) FROM jobs') === '0');
  assert.deepEqual(
    phones.filter((phone) => deployment.textsByPhone.get(phone)?.length !== 1),
    [],
  );
});

test('two servers share a rate limit', OPTIONS, async (context) => {
  const deployment = await Deployment.start(context);
  const urls = [deployment.url, await deployment.startSecondServer()];
  const request = { method: 'POST', body: JSON.stringify({ phone: '+919000000001' }) };
  const responses = await Promise.all(
    Array.from({ length: 10 }, (_, index) => fetch(`${urls[index % 2]}/auth/otp/request`, request)),
  );
  assert.equal(responses.filter((response) => response.ok).length, CODES_PER_RECIPIENT);
});

test('a backup restores every record and file', OPTIONS, async (context) => {
  const deployment = await Deployment.start(context);
  const parties = await createParties(deployment);
  const tripPath = await deliverLoad(parties);
  async function readTripAndPhoto() {
    const trip = await parties.shipper.call('GET', tripPath);
    return [trip, await (await parties.shipper.send('GET', trip.pods[0].photoUrl)).arrayBuffer()];
  }
  const expected = await readTripAndPhoto();
  deployment.runPostgres('pg_dump', '--format=custom', '--file=haulyard.dump', deployment.databaseUrl);
  cpSync(deployment.fileDirectory, `${deployment.fileDirectory}-backup`, { recursive: true });

  await deployment.stopServer('SIGTERM');
  rmSync(deployment.fileDirectory, { recursive: true });
  deployment.runSql('CREATE DATABASE restored');
  deployment.databaseUrl = deployment.databaseUrl.replace(/postgres$/, 'restored');
  deployment.runPostgres(
    'pg_restore',
    '--exit-on-error',
    '--no-owner',
    `--dbname=${deployment.databaseUrl}`,
    'haulyard.dump',
  );
  cpSync(`${deployment.fileDirectory}-backup`, deployment.fileDirectory, { recursive: true });
  await deployment.startServer();

  assert.deepEqual(await readTripAndPhoto(), expected);
});
