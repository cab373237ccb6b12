import { API_URL } from './support/addresses';
import { callApi, createOrg, SEEDED, signInByApi } from './support/api';
import { expect, test } from './support/fixtures';

async function searchReference(phone, reference) {
  await phone.fill('Container or bill of lading', reference);
  await phone.tap('Track it');
}

test('a shipper follows a late container and books its trailer', async ({ openPhone }) => {
  const shipper = await openPhone({ account: await signInByApi(SEEDED.shipper) });
  await shipper.tap('Track');
  await shipper.expectText('Watch list');
  await shipper.capture('watch-list');
  await shipper.tap(/^CSQU 305438 3/);
  await shipper.expectText('Arrives Nhava Sheva');
  await shipper.expectText('2 days late');
  await shipper.capture('track-container');
  await shipper.tap('Book a trailer');
  await expect(shipper.getControl(/^From: Nhava Sheva/)).toBeVisible();
  await shipper.tap('Back');

  await searchReference(shipper, 'maeu 260455120');
  await shipper.expectText('3 containers');
  await searchReference(shipper, 'CSQU3054384');
  await shipper.expectText('Check the number');
  await searchReference(shipper, 'EGLV142600001');
  await shipper.expectText('Evergreen Line is not connected');
  await shipper.capture('track-not-connected');
});

test('a subscriber sees a new ETA arrive', async ({ openPhone }) => {
  const reportEta = (dayCount) => {
    const eta = new Date(Date.now() + dayCount * 86_400_000).toISOString();
    return callApi('POST', '/dev/tracking-events', {
      containerNo: 'ABCU1234560',
      event: 'DEPARTED',
      port: 'SGSIN',
      eta,
    });
  };
  await reportEta(6);
  const account = await createOrg('shipper', 'Ujjain Imports');
  const shipper = await openPhone({ account, path: '/track-container?reference=ABCU1234560' });
  await shipper.tap('Get alerts');
  await shipper.fill('Free days', '7');
  await shipper.capture('track-alerts');
  await shipper.tap('Turn on alerts');
  await shipper.expectText('Last free day');
  await reportEta(9);
  await shipper.expectText('3 days late');
  await shipper.page.goto('/notifications');
  await shipper.expectText('ABCU1234560 is now expected');
});

test('an admin connects a line, and its order reaches the yard', async ({ openPhone }) => {
  const admin = await openPhone({ account: await signInByApi(SEEDED.admin), path: '/carrier-links' });
  await admin.expectText('Hapag-Lloyd');
  await admin.capture('carrier-links');
  await admin.tap('Add a link');
  await admin.fill('Search lines', 'wan');
  await admin.tap(/^Wan Hai/);
  await admin.capture('carrier-link-form');
  await admin.tap('EDI', 'radio');
  await admin.tap('Add yard');
  await admin.tap(/^Dronagiri/);
  await admin.fill(/^Code for Dronagiri/, 'WHDRN');
  await admin.tap('Save link');
  await admin.tap('New secret');
  const secret = await admin.getText(/^[\w-]{43}$/).innerText();
  const inboundUrl = await admin.getText(/\/edi\//).innerText();

  const order = "UNH+1+COPARN:D:95B:UN'BGM+12+1+9'RFF+BN:WH771'EQD+CN++22G1+++4'EQN+2'UNT+6+1'";
  const body = `UNB+UNOA:2+WHLC+WHDRN+260615:0900+1'${order}UNH+2+COPARN:D:95B:UN'BGM+12`;
  await fetch(API_URL + new URL(inboundUrl).pathname, {
    method: 'POST',
    headers: { authorization: `Bearer ${secret}` },
    body,
  });
  await admin.tap(/^Failures/, 'tab');
  await admin.expectText('segment 9 (BGM)');
  await admin.tap('Replay');
  await admin.expectText('Failures (1)');
  await admin.capture('carrier-link');

  const yard = await openPhone({ account: await signInByApi(SEEDED.yard), path: '/line-orders' });
  await yard.expectText('Wan Hai Lines · WH771');
  await yard.capture('line-orders');
  await yard.tap('Gate reports', 'tab');
  const download = yard.page.waitForEvent('download');
  await yard.tap('Download');
  expect((await download).suggestedFilename()).toMatch(/^codeco-/);
  await yard.capture('gate-reports');
});

test('a shipper shares a container’s ETA', async ({ openPhone }) => {
  const shipper = await openPhone({
    account: await signInByApi(SEEDED.shipper),
    path: '/track-container?reference=CSQU3054383',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await shipper.tap('Share the ETA');
  await expect
    .poll(() => shipper.page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^CSQU 305438 3 · Due at Nhava Sheva: /);
});
