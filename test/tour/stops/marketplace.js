// Sign-in, Home, loads, bids, trailers, contracts, brokers, the community and the fleet.
import {
  addTruck,
  createOrg,
  findCityId,
  generatePhone,
  placeBid,
  postLoad,
  signInByApi,
} from '../../e2e/support/api';
import { LONG_ORG_NAME } from '../accounts';
import { withRecordId } from './findRecord';

const states = ['content', 'empty'];
const withView = (view) => async () => ({ view });
const hasBids = (load) => load.activeBidCount > 0;
const withBidLoad = withRecordId('loadId', '/me/loads', hasBids);
const withListedLoad = (cargo) =>
  withRecordId('loadId', '/loads?limit=100', (load) => load.cargoType === cargo);
const withProfile = (name) => withRecordId('orgId', `/profiles?search=${name}`);

/** A load with a bid, between two orgs with long names, on a lane with long names. */
async function createLongNamedBid() {
  const shipper = await createOrg('shipper', LONG_ORG_NAME);
  const fleet = await createOrg('fleet_owner', LONG_ORG_NAME);
  const { vehicleId } = await addTruck(fleet, 'AP 31 TH 9087', 'Venkata Satyanarayana Murthy');
  const load = await postLoad(shipper, {
    originCityId: await findCityId(shipper, 'Visakhapatnam Port'),
    destinationCityId: await findCityId(shipper, 'Thiruvananthapuram'),
    count: 12,
    targetPrice: 18_450_000,
  });
  const bid = await placeBid(fleet, load, { amount: 17_275_000, vehicleId });
  return { account: shipper, loadId: load.id, bidId: bid.id };
}

async function createUnverifiedFleet() {
  const account = await signInByApi(generatePhone());
  const profile = { type: 'fleet_owner', name: 'Tapi Trailers', taxId: 'AAPFU0939F', userName: 'Test Owner' };
  await account.call('POST', '/orgs', profile);
  return { account: await signInByApi(account.phone) };
}

async function saveLanes() {
  const account = await createOrg('fleet_owner', 'Tapi Trailers');
  const originCityId = await findCityId(account, 'Nhava Sheva');
  await account.call('POST', '/saved-lanes', { originCityId });
  await account.call('POST', '/saved-lanes', {
    originCityId,
    destinationCityId: await findCityId(account, 'Vapi'),
  });
  return { account };
}

/** @type {import('../tour.spec').Stop[]} */
export const marketplaceStops = [
  { screen: 'SignIn' },
  {
    screen: 'SignIn',
    variant: 'code',
    async act(phone) {
      await phone.fill('Mobile number', generatePhone());
      await phone.tap('Send code');
      await phone.expectText('Enter your code');
    },
  },

  { screen: 'Home', variant: 'fleet', login: 'fleet', states },
  { screen: 'Home', variant: 'shipper', login: 'shipper', states },
  { screen: 'Home', variant: 'broker', login: 'broker', states },
  { screen: 'Home', variant: 'unverified', states: ['empty'], prepare: createUnverifiedFleet },

  { screen: 'Market', variant: 'loads', login: 'fleet' },
  {
    screen: 'Market',
    variant: 'long-names',
    prepare: async () => ({ account: (await createLongNamedBid()).account, view: 'loads' }),
  },
  { screen: 'Market', variant: 'trailers', login: 'shipper', prepare: withView('fleets') },
  { screen: 'Market', variant: 'posted', login: 'shipper', states },
  { screen: 'Market', variant: 'bids', login: 'broker', states, prepare: withView('bids') },
  { screen: 'Market', variant: 'city', login: 'fleet', act: (phone) => phone.tap(/^From:/) },
  { screen: 'Market', variant: 'size', login: 'fleet', act: (phone) => phone.tap('Size') },
  { screen: 'Market', variant: 'date', login: 'fleet', act: (phone) => phone.tap('Date') },
  { screen: 'Market', variant: 'price', login: 'fleet', act: (phone) => phone.tap('Price') },
  {
    screen: 'Market',
    variant: 'rate',
    login: 'shipper',
    prepare: withView('fleets'),
    act: (phone) => phone.tap('Rate'),
  },
  {
    screen: 'Market',
    variant: 'filtered',
    login: 'fleet',
    states: ['empty'],
    act: (phone) => phone.chooseCity(/^From:/, 'Shimla'),
  },

  { screen: 'PostLoad', login: 'shipper' },
  { screen: 'PostLoad', variant: 'edit', login: 'shipper', prepare: withBidLoad },
  { screen: 'PostLoad', variant: 'errors', login: 'broker', act: (phone) => phone.tap('Post load') },
  { screen: 'PostLoad', variant: 'legs', login: 'shipper', act: (phone) => phone.tap('Mixed', 'tab') },
  {
    screen: 'PostLoad',
    variant: 'details',
    login: 'shipper',
    async act(phone) {
      for (const title of [/^Advance and halting/, /^Shipping line and empty/]) await phone.tap(title);
      await phone.getControl('High cube', 'switch').scrollIntoViewIfNeeded();
    },
  },
  {
    screen: 'PostLoad',
    variant: 'contract',
    login: 'shipper',
    prepare: withRecordId('contractId', '/contracts?status=active'),
  },

  { screen: 'Load', variant: 'bids', login: 'shipper', prepare: withBidLoad },
  {
    screen: 'Load',
    variant: 'bids',
    login: 'shipper',
    states: ['empty'],
    prepare: async (shipper) => ({ loadId: (await postLoad(shipper)).id }),
  },
  { screen: 'Load', variant: 'long-names', prepare: createLongNamedBid },
  {
    screen: 'Load',
    variant: 'matches',
    login: 'shipper',
    prepare: withBidLoad,
    act: (phone) => phone.tap(/^Matches/, 'tab'),
  },
  {
    screen: 'Load',
    variant: 'charges-no-map',
    login: 'shipper',
    prepare: withBidLoad,
    storage: { hidesMap: 'true' },
    act: (phone) => phone.tap('Charges', 'tab'),
  },
  {
    screen: 'Load',
    variant: 'menu',
    login: 'shipper',
    prepare: withBidLoad,
    act: (phone) => phone.tap('More actions'),
  },
  {
    screen: 'Load',
    variant: 'booked',
    login: 'shipper',
    prepare: withRecordId('loadId', '/me/loads', (load) => load.status === 'booked'),
  },
  {
    screen: 'Load',
    variant: 'cancel',
    login: 'shipper',
    prepare: withBidLoad,
    async act(phone) {
      await phone.tap('More actions');
      await phone.tap('Cancel load');
    },
  },
  { screen: 'Load', variant: 'bidder', login: 'fleet', prepare: withListedLoad('Waste paper') },
  { screen: 'Load', variant: 'legs', login: 'fleet', prepare: withListedLoad('Tractor parts') },
  {
    screen: 'Load',
    variant: 'report',
    login: 'fleet',
    prepare: withListedLoad('Waste paper'),
    act: (phone) => phone.tap('Report this load'),
  },
  { screen: 'Bid', login: 'fleet', states, prepare: withListedLoad('Machinery') },
  {
    screen: 'Bid',
    variant: 'trucks',
    login: 'fleet',
    prepare: withListedLoad('Machinery'),
    act: (phone) => phone.tap(/^Truck:/),
  },
  { screen: 'Bid', variant: 'broker', login: 'broker', prepare: withListedLoad('Waste paper') },
  { screen: 'Bid', variant: 'change', login: 'fleet', prepare: withListedLoad('Waste paper') },
  { screen: 'BookNow', login: 'fleet', prepare: withListedLoad('Waste paper') },
  { screen: 'AcceptBid', prepare: createLongNamedBid },

  { screen: 'PostFleet', login: 'fleet', states },
  { screen: 'FleetPosts', login: 'fleet', states },
  { screen: 'FleetPost', variant: 'own', login: 'fleet', prepare: withRecordId('postId', '/me/fleets') },
  {
    screen: 'FleetPost',
    variant: 'invite',
    login: 'shipper',
    states,
    prepare: withRecordId('postId', '/fleets'),
  },
  { screen: 'FleetPost', variant: 'other-fleet', login: 'fleet', prepare: withRecordId('postId', '/fleets') },
  { screen: 'ReturnLoads', variant: 'trips', login: 'fleet', states },
  { screen: 'ReturnLoads', login: 'fleet', prepare: withRecordId('tripId', '/trips?phase=active') },
  { screen: 'SavedLanes', prepare: saveLanes },
  { screen: 'SavedLanes', login: 'fleet', states: ['empty'] },
  { screen: 'SavedLanes', variant: 'add', login: 'fleet', act: (phone) => phone.tap('Add a lane') },

  { screen: 'Contracts', login: 'shipper', states },
  { screen: 'Contract', login: 'shipper', prepare: withRecordId('contractId', '/contracts') },
  {
    screen: 'Contract',
    variant: 'proposed',
    login: 'transporter',
    prepare: withRecordId('contractId', '/contracts?status=proposed'),
  },
  { screen: 'ProposeContract', login: 'transporter', prepare: withProfile('Narmada') },
  {
    screen: 'ProposeContract',
    variant: 'search',
    login: 'shipper',
    act: (phone) => phone.tap('Transporter'),
  },

  { screen: 'Clients', login: 'broker', states },
  {
    screen: 'Client',
    login: 'broker',
    prepare: withRecordId('clientId', '/clients', (client) => client.dueAmount),
  },
  { screen: 'EditClient', login: 'broker' },

  { screen: 'Directory', login: 'shipper' },
  { screen: 'Profile', login: 'shipper', prepare: withProfile('Konkan') },
  { screen: 'Profile', login: 'transporter', states: ['empty'] },
  {
    screen: 'Trip',
    variant: 'review',
    login: 'shipper',
    prepare: withRecordId('tripId', '/trips?limit=100', (trip) => trip.status === 'delivered'),
    act: (phone) => phone.tap(/^Rate /),
  },

  { screen: 'Fleet', login: 'fleet', states },
  {
    screen: 'Fleet',
    variant: 'drivers',
    login: 'fleet',
    states,
    act: (phone) => phone.tap('Drivers', 'tab'),
  },
  { screen: 'Vehicle', login: 'fleet', prepare: withRecordId('vehicleId', '/vehicles') },
  { screen: 'Vehicle', login: 'broker', states: ['empty'] },
  { screen: 'Driver', login: 'fleet', prepare: withRecordId('driverId', '/drivers') },
  { screen: 'Driver', login: 'fleet', states: ['empty'] },
];
