import { readFileSync } from 'node:fs';
import { addTruck, createDeal, createOrg, postLoad, SEEDED, signInByApi } from './support/api';
import { deliverTrip, setPaymentOutcome, submitInvoice } from './support/deals';
import { expect, test } from './support/fixtures';
import { readLatestCode } from './support/steps';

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

test('a new fleet adds its bank account from the wallet', async ({ openPhone }) => {
  const account = await createOrg('fleet_owner', 'Vindhya Carriers');
  const fleet = await openPhone({ account, path: '/wallet' });
  await fleet.tap('Add');
  await fleet.tap('Add bank account');
  await fleet.fill('Account number', '5010 0123 456789');
  await fleet.fill('IFSC', 'hdfc0001234');
  await fleet.fill('6-digit code', await readLatestCode(account.phone));
  await fleet.tap('Save account');
  await fleet.expectText('HDFC0001234');
  await fleet.tap('Back');
  await fleet.expectText('Nothing is due');
  await expect(fleet.getText('Add a bank account so that')).toHaveCount(0);
});

test('a shipper pays again after a failed payment', async ({ openPhone }) => {
  const deal = await createDeal();
  await submitInvoice(deal);
  const shipper = await openPhone({ account: deal.shipper, path: '/trips' });
  await shipper.tap('Delivered', 'tab');
  await shipper.tap(/Invoice sent/i);
  await shipper.tap('Open the invoice');
  await shipper.tap('Approve invoice');
  await shipper.confirm('Approve');
  await setPaymentOutcome('failed');
  await shipper.tap('Pay ₹40,000');
  await shipper.expectText('You can pay part now');
  await shipper.tap('Pay ₹40,000');
  await shipper.expectText('no money was taken');
  await setPaymentOutcome('captured');
  await shipper.tap('Try paying again');
  await shipper.tap('Pay ₹40,000');
  await shipper.tap('Done');
  await shipper.expectText('Paid in full');
});

test('a broker bills a trip that it carried, and collects its commission in the wallet', async ({
  openPhone,
}) => {
  const [account, payer] = [
    await createOrg('agent_broker', 'Sagar Freight'),
    await createOrg('shipper', 'Tapti Textiles'),
  ];
  const { vehicleId, driver } = await addTruck(account, 'RJ 14 GH 5566', 'Gopal Meena');
  const client = await account.call('POST', '/clients', { name: 'Meena Transport' });
  const booking = { expectedVersion: 1, vehicleId, brokerage: { clientId: client.id, percent: 2.5 } };
  const [trip] = (await account.call('POST', `/loads/${(await postLoad(payer)).id}/bookings`, booking)).trips;
  await deliverTrip({ driver, trip });

  const broker = await openPhone({ account });
  await broker.tap(/^Send the invoice/);
  await broker.tap('Send for payment');
  await broker.confirm('Send');
  await broker.expectText('Waiting for Tapti Textiles');
  const invoice = await payer.call('GET', `/trips/${trip.id}/invoice`);
  await payer.call('POST', `/invoices/${invoice.id}/approve`);
  await payer.call('POST', `/invoices/${invoice.id}/payments`);
  await broker.expectText('Paid in full');

  await broker.tap('Back');
  await broker.openTab('Wallet');
  await broker.tap(/^Commissions ₹1,000 due/);
  await broker.tap('Mark as received');
  await broker.confirm('Yes');
  await broker.expectText('₹0');
  await broker.tap('Back');
  await broker.expectText('₹0 due from your clients');
});
