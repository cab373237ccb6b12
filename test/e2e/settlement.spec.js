import { readFileSync } from 'node:fs';
import { createDeal, SEEDED, signInByApi } from './support/api';
import { deliverTrip, setPaymentOutcome } from './support/deals';
import { expect, test } from './support/fixtures';

test.afterEach(() => setPaymentOutcome('captured'));

async function downloadFile(phone, label) {
  const download = phone.page.waitForEvent('download');
  await phone.tap(label);
  return readFileSync(await (await download).path(), 'utf8');
}

test('a disputed invoice is corrected and settled by direct transfer', async ({ openPhone }) => {
  const deal = await createDeal({ haltingRate: 150_000 });
  await deal.shipper.call('POST', `/trips/${deal.trip.id}/payments`);
  await deliverTrip(deal);
  const path = `/invoice?tripId=${deal.trip.id}`;

  const fleet = await openPhone({ account: deal.fleet, path });
  await fleet.tap('Increase: Halting days');
  await fleet.tap('Increase: Halting days');
  await fleet.fill('Loading', '1000');
  await fleet.expectText('₹44,500 total, less ₹28,000 paid');
  await fleet.getControl('Loading', 'textbox').blur();
  await fleet.capture('invoice-draft');
  await fleet.tap('Send for payment');
  await fleet.confirm('Send');
  await fleet.expectText('Waiting for Tapti Textiles');

  const shipper = await openPhone({ account: deal.shipper, path });
  await shipper.tap('Dispute');
  await shipper.fill('Reason', 'The truck waited one day.');
  await shipper.takePhoto();
  await shipper.capture('dispute');
  await shipper.tap('Send');

  await fleet.expectText('The truck waited one day.');
  await fleet.capture('invoice-disputed');
  await fleet.tap('Correct invoice');
  await fleet.tap('Decrease: Halting days');
  await fleet.tap('Send again');
  await fleet.confirm('Send');

  await shipper.tap('2%', 'radio');
  await shipper.capture('invoice-approval');
  await shipper.tap('Approve invoice');
  await shipper.confirm('Approve');
  await setPaymentOutcome('pending');
  await shipper.tap('Pay ₹14,140');
  await shipper.expectText('You can pay part now');
  await shipper.tap('Pay ₹14,140');
  await shipper.fill('Bank reference (UTR)', 'hdfc 2601 1234 56');
  await shipper.tap('I have paid');

  await fleet.page.goto('/wallet');
  await fleet.tap(/Tapti Textiles Balance/);
  await fleet.tap('Money received');
  await fleet.confirm('Yes');
  await shipper.expectText('has received this payment');
  await fleet.page.goto(path);
  await fleet.expectText('Paid in full');
  expect(await downloadFile(fleet, 'Share the PDF')).toMatch(/^%PDF/);
});

test('a fleet refunds the advance of a cancelled trip', async ({ openPhone }) => {
  const { shipper, trip, ...deal } = await createDeal();
  await shipper.call('POST', `/trips/${trip.id}/payments`);
  await shipper.call('POST', `/trips/${trip.id}/cancel`, { reason: 'Cargo not ready' });
  const fleet = await openPhone({ account: deal.fleet, path: '/wallet' });
  await fleet.tap(/Tapti Textiles.*Refund/);
  await fleet.tap('Refund ₹28,000');
  await fleet.expectText('You can pay part now');
  await fleet.tap('Refund ₹28,000');
  await fleet.expectText('Tapti Textiles has received this payment');
});

test('a shipper pays two invoices with one transfer', async ({ openPhone }) => {
  await setPaymentOutcome('pending');
  const shipper = await openPhone({ account: await signInByApi(SEEDED.shipper), path: '/wallet' });
  await shipper.tap('Parties', 'tab');
  await shipper.tap(/Konkan Carriers/);
  await shipper.capture('counterparty');
  await shipper.tap('Pay 2 invoices, ₹37,950');
  await shipper.expectText('One transfer for');
  await shipper.capture('transfer');
  await shipper.tap('Cancel');
  await shipper.confirm('Cancel payment');
  await shipper.expectText('This payment was cancelled');
});

test('a fleet reads its report and shares a statement', async ({ openPhone }) => {
  const fleet = await openPhone({ account: await signInByApi(SEEDED.fleet), path: '/wallet' });
  await fleet.expectText('Overdue');
  await fleet.capture('wallet-dues');
  await fleet.tap('Report', 'tab');
  await fleet.expectText('31 to 60 days');
  await fleet.capture('wallet-report');
  await fleet.tap('Statement');
  await fleet.tap('This financial year', 'radio');
  await fleet.capture('statement');
  expect(await downloadFile(fleet, 'Share the statement')).toContain('opening balance');
  await fleet.page.goto('/billing');
  await fleet.expectText('Forward charge, GST 18%');
  await fleet.capture('billing');
});
