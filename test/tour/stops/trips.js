// Trips, the driver's screens, money and the yard map.
import { createDeal, findCityId, SEEDED, signInByApi, takeSteps } from '../../e2e/support/api';
import { deliverTrip, payAdvance, submitInvoice } from '../../e2e/support/deals';
import { capturePod, takeDriverSteps } from '../../e2e/support/steps';
import { findRecord, withRecordId } from './findRecord';

const states = ['content', 'empty'];
const withTrip = (predicate) => withRecordId('tripId', '/trips?limit=100', predicate);
const withTripIn = (status) => withTrip((trip) => trip.status === status);
const withInvoiceIn = (status) => withTrip((trip) => trip.invoiceStatus === status);
const tapInOrder =
  (...labels) =>
  async (phone) => {
    for (const label of labels) await phone.tap(label);
  };

/** A new deal, as its `party`. `advanceDeal` may return more route params. */
function withDeal(party, advanceDeal) {
  return async () => {
    const deal = await createDeal({ haltingRate: 150_000 });
    return { account: deal[party], tripId: deal.trip.id, ...(await advanceDeal?.(deal)) };
  };
}

async function withMultimodalDeal() {
  const account = await signInByApi(SEEDED.shipper);
  const [port, depot, plant] = await Promise.all(
    ['Nhava Sheva', 'Vadodara', 'Pithampur'].map((name) => findCityId(account, name)),
  );
  const legs = [
    { mode: 'road', fromCityId: port, toCityId: depot },
    { mode: 'rail', fromCityId: depot, toCityId: plant },
  ];
  const { fleet, trip } = await createDeal({ mode: 'multimodal', legs });
  return { account: fleet, tripId: trip.id };
}

const startTrip = (deal) => takeSteps(deal, 'at_pickup', 'loaded', 'in_transit');

async function cancelPaidTrip(deal) {
  await payAdvance(deal, 'captured');
  await deal.shipper.call('POST', `/trips/${deal.trip.id}/cancel`, { reason: 'Cargo not ready' });
}

async function disputeInvoice(deal) {
  const { id } = await submitInvoice(deal, { haltingDays: 2, freight: 4_200_000 });
  await deal.shipper.call('POST', `/invoices/${id}/dispute`, { reason: 'The truck waited one day.' });
}

async function startTransfer(deal) {
  return { paymentId: (await payAdvance(deal, 'pending')).id };
}

async function reportTransfer(deal) {
  const { paymentId } = await startTransfer(deal);
  await deal.shipper.call('POST', `/payments/${paymentId}/reference`, { bankReference: 'HDFC2601123456' });
  return { paymentId };
}

async function failPayment(deal) {
  await payAdvance(deal, 'failed');
  return { paymentId: (await findRecord(deal.shipper, '/payments')).id };
}

async function deliverOffline(phone) {
  await phone.expectText('Pick up from');
  await phone.page.context().setOffline(true);
  await takeDriverSteps(phone, 'Arrived at pickup', 'Loaded', 'Start trip');
  await phone.tap('Delivered');
  await capturePod(phone, 'Stores gate');
  await phone.tap('View');
}

async function takeRefusedStep(phone, { tripId }) {
  await phone.page.route(`**/trips/${tripId}/events`, (route) =>
    route.fulfill({
      status: 404,
      json: { code: 'not_found' },
      headers: { 'access-control-allow-origin': '*' },
    }),
  );
  await takeDriverSteps(phone, 'Arrived at pickup');
  await phone.tap('View');
}

async function colorByLine(phone) {
  await phone.tap(/^Stack height/);
  await phone.tap(/line/i, 'radio');
}

async function showSecondBay(phone) {
  await phone.tap('All bays');
  await phone.tap('Bay 2', 'radio');
}

const movingTrip = { screen: 'Trip', login: 'shipper', prepare: withTripIn('in_transit') };
const driverHome = { screen: 'DriverHome', login: 'driver' };
const podCapture = { screen: 'PodCapture', prepare: withDeal('driver', startTrip) };
const wallet = { screen: 'Wallet', login: 'fleet', states };
const submittedInvoice = { screen: 'Invoice', login: 'shipper', prepare: withInvoiceIn('submitted') };

/** @type {import('../tour.spec').Stop[]} */
export const tripStops = [
  { screen: 'Trips', login: 'fleet', states },
  { screen: 'Trips', variant: 'delivered', login: 'fleet', act: (phone) => phone.tap('Delivered', 'tab') },
  movingTrip,
  { ...movingTrip, variant: 'no-map', storage: { hidesMap: 'true' }, act: tapInOrder() },
  { ...movingTrip, variant: 'share', act: tapInOrder('Share tracking') },
  { ...movingTrip, variant: 'pdfs', act: tapInOrder(/^Share a PDF/) },
  {
    screen: 'Trip',
    variant: 'records',
    prepare: withDeal('fleet', deliverTrip),
    act: tapInOrder('Show more details'),
  },
  { screen: 'Trip', variant: 'menu', prepare: withDeal('fleet'), act: tapInOrder('More actions') },
  {
    screen: 'Trip',
    variant: 'cancel',
    prepare: withDeal('shipper'),
    act: tapInOrder('More actions', 'Cancel trip'),
  },
  { screen: 'Trip', variant: 'cancelled', prepare: withDeal('fleet', cancelPaidTrip), act: tapInOrder() },
  {
    screen: 'Trip',
    variant: 'legs',
    prepare: withMultimodalDeal,
    act: tapInOrder('Show more details'),
  },
  { screen: 'TripDocuments', login: 'fleet', prepare: withTripIn('at_pickup') },
  { screen: 'AssignTruck', login: 'fleet', prepare: withTripIn('at_pickup') },
  { screen: 'LiveMap', login: 'fleet', states },
  { screen: 'Pod', login: 'shipper', prepare: withTripIn('delivered') },

  { ...driverHome, states },
  { ...driverHome, variant: 'step', act: tapInOrder('Loaded') },
  { ...driverHome, variant: 'delay', act: tapInOrder('Report a delay') },
  { ...driverHome, variant: 'expense', act: tapInOrder(/^Add expense/) },
  {
    ...driverHome,
    variant: 'moving',
    states: ['content', 'refused'],
    prepare: withDeal('driver', startTrip),
    act: tapInOrder(),
  },
  {
    ...driverHome,
    variant: 'battery',
    prepare: withDeal('driver', startTrip),
    act: tapInOrder('Keep it on'),
  },
  { ...driverHome, variant: 'delivered', prepare: withDeal('driver', deliverTrip), act: tapInOrder() },
  { ...driverHome, variant: 'outbox', prepare: withDeal('driver'), act: deliverOffline },
  { ...driverHome, variant: 'refusal', prepare: withDeal('driver'), act: takeRefusedStep },
  { screen: 'DriverTrip', prepare: withDeal('driver', deliverTrip) },
  podCapture,
  { ...podCapture, variant: 'errors', act: tapInOrder('Confirm delivery') },
  { ...podCapture, variant: 'camera', states: ['content', 'refused'], act: tapInOrder('Add photo') },
  { ...podCapture, variant: 'signature', act: tapInOrder('Tap to sign') },
  { screen: 'Outbox', login: 'driver' },

  wallet,
  { ...wallet, variant: 'parties', act: (phone) => phone.tap('Parties', 'tab') },
  { ...wallet, variant: 'payments', act: (phone) => phone.tap('Payments', 'tab') },
  { ...wallet, variant: 'report', act: (phone) => phone.tap('Report', 'tab') },
  { screen: 'Wallet', variant: 'broker', login: 'broker', act: tapInOrder() },
  { screen: 'Billing', login: 'fleet', states },
  { screen: 'Commissions', login: 'broker', states },
  {
    screen: 'Counterparty',
    login: 'shipper',
    prepare: async (shipper) => ({
      orgId: (await findRecord(shipper, '/wallet/dues', ({ kind }) => kind === 'balance')).counterparty.id,
    }),
  },
  submittedInvoice,
  { ...submittedInvoice, variant: 'dispute', act: tapInOrder('Dispute') },
  {
    screen: 'Invoice',
    variant: 'editor',
    prepare: withDeal('fleet', deliverTrip),
    act: tapInOrder('Increase: Halting days'),
  },
  { screen: 'Invoice', variant: 'disputed', prepare: withDeal('fleet', disputeInvoice), act: tapInOrder() },
  { screen: 'Invoice', variant: 'paid', login: 'fleet', prepare: withInvoiceIn('paid'), act: tapInOrder() },
  { screen: 'Invoice', variant: 'none', prepare: withDeal('shipper'), act: tapInOrder() },
  { screen: 'Pay', login: 'shipper', prepare: withInvoiceIn('approved') },
  { screen: 'Payment', login: 'fleet', prepare: withRecordId('paymentId', '/payments') },
  { screen: 'Payment', variant: 'transfer', prepare: withDeal('shipper', startTransfer), act: tapInOrder() },
  { screen: 'Payment', variant: 'decision', prepare: withDeal('fleet', reportTransfer), act: tapInOrder() },
  { screen: 'Payment', variant: 'failed', prepare: withDeal('shipper', failPayment), act: tapInOrder() },
  { screen: 'PayoutAccount', login: 'fleet', states },
  {
    screen: 'PayoutAccount',
    variant: 'form',
    prepare: withDeal('fleet'),
    act: tapInOrder('Add bank account'),
  },
  { screen: 'Statement', login: 'fleet' },

  { screen: 'Yard', variant: 'color-modes', login: 'yard', act: tapInOrder(/^Stack height/) },
  { screen: 'Yard', variant: 'by-line', login: 'yard', act: colorByLine },
  { screen: 'Yard', variant: 'bays', login: 'yard', act: tapInOrder('All bays') },
  { screen: 'Yard', variant: 'one-bay', login: 'yard', act: showSecondBay },
  { screen: 'Yard', variant: 'zoomed', login: 'yard', act: tapInOrder(/^Zoom in/) },
];
