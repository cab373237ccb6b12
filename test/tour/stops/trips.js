// Trips, the driver's screens and money.
import { findRecord, withRecordId } from './findRecord';

const states = ['content', 'empty'];
const withTrip = (predicate) => withRecordId('tripId', '/trips?limit=100', predicate);
const withTripIn = (status) => withTrip((trip) => trip.status === status);
const withInvoiceIn = (status) => withTrip((trip) => trip.invoiceStatus === status);

/** @type {import('../tour.spec').Stop[]} */
export const tripStops = [
  { screen: 'Trips', login: 'fleet', states },
  { screen: 'Trip', login: 'shipper', prepare: withTripIn('in_transit') },
  { screen: 'TripDocuments', login: 'fleet', prepare: withTripIn('at_pickup') },
  { screen: 'AssignTruck', login: 'fleet', prepare: withTripIn('at_pickup') },
  { screen: 'LiveMap', login: 'fleet', states },
  { screen: 'Pod', login: 'shipper', prepare: withTripIn('delivered') },

  { screen: 'DriverHome', login: 'driver', states },
  { screen: 'DriverTrip', login: 'driver', prepare: withTripIn('at_pickup') },
  { screen: 'PodCapture', login: 'fleet', prepare: withTripIn('in_transit') },
  {
    screen: 'PodCapture',
    variant: 'camera',
    login: 'fleet',
    states: ['content', 'refused'],
    prepare: withTripIn('in_transit'),
    act: (phone) => phone.tap('Add photo'),
  },
  { screen: 'Outbox', login: 'driver' },

  { screen: 'Wallet', login: 'fleet', states },
  { screen: 'Billing', login: 'fleet', states },
  { screen: 'Commissions', login: 'broker', states },
  {
    screen: 'Counterparty',
    login: 'fleet',
    prepare: async (fleet) => ({ orgId: (await findRecord(fleet, '/wallet/dues')).counterparty.id }),
  },
  { screen: 'Invoice', login: 'shipper', prepare: withInvoiceIn('submitted') },
  { screen: 'Pay', login: 'shipper', prepare: withInvoiceIn('approved') },
  { screen: 'Payment', login: 'fleet', prepare: withRecordId('paymentId', '/payments') },
  { screen: 'PayoutAccount', login: 'fleet', states },
  { screen: 'Statement', login: 'fleet' },
];
