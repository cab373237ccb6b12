import { readFileSync } from 'node:fs';
import { API_URL } from './addresses';
import { callApi, takeSteps } from './api';

/** Steps through the API that bring a deal from `createDeal` to a later stage. */

export function setPaymentOutcome(outcome) {
  return callApi('PUT', '/dev/payment-outcome', { outcome });
}

/** Drives the trip to delivery, with a POD and a ₹500 expense. */
export async function deliverTrip(deal) {
  const { driver, trip } = deal;
  const body = new FormData();
  body.append('file', new Blob([readFileSync('assets/images/icon.png')]));
  const headers = { authorization: `Bearer ${driver.token}` };
  const { url } = await (await fetch(`${API_URL}/uploads`, { method: 'POST', headers, body })).json();
  const now = new Date().toISOString();
  await takeSteps(deal, 'at_pickup', 'loaded', 'in_transit');
  await driver.call('POST', `/trips/${trip.id}/expenses`, {
    kind: 'Weighbridge',
    amount: 50_000,
    receiptUrl: url,
    occurredAt: now,
  });
  await driver.call('POST', `/trips/${trip.id}/pod`, {
    photoUrl: url,
    signatureUrl: url,
    receiverName: 'Stores gate',
    capturedAt: now,
  });
  await takeSteps(deal, 'delivered');
}

/** Delivers the trip, and sends its invoice with `charges`. Returns the invoice. */
export async function submitInvoice(deal, charges = {}) {
  await deliverTrip(deal);
  const { id } = await deal.fleet.call('PUT', `/trips/${deal.trip.id}/invoice`, charges);
  return deal.fleet.call('POST', `/invoices/${id}/submit`);
}

/** Starts paying the advance, which the gateway answers with `outcome`. Returns the payment. */
export async function payAdvance({ shipper, trip }, outcome) {
  await setPaymentOutcome(outcome);
  return shipper.call('POST', `/trips/${trip.id}/payments`).finally(() => setPaymentOutcome('captured'));
}
