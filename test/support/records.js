/** API records for tests. Each builder takes the fields that matter to the test. */

export const NHAVA_SHEVA = {
  id: 10001,
  name: 'Nhava Sheva',
  state: 'Maharashtra',
  stateCode: 'MH',
  lat: 18.95,
  lng: 72.95,
  kind: 'port',
};
export const PITHAMPUR = {
  id: 649,
  name: 'Pithampur',
  state: 'Madhya Pradesh',
  stateCode: 'MP',
  lat: 22.6,
  lng: 75.7,
  kind: 'city',
};

/** What a booking copies from its load to its trip. */
const SHIPMENT_TERMS = {
  origin: NHAVA_SHEVA,
  destination: PITHAMPUR,
  route: [NHAVA_SHEVA, PITHAMPUR],
  legs: [{ seq: 1, mode: 'road', from: NHAVA_SHEVA, to: PITHAMPUR }],
  distanceKm: 620,
  mode: 'road',
  containerSize: 40,
  containerType: 'dry',
  cargoType: 'Cotton yarn',
  weightT: 24,
  pickupDate: '2099-01-01',
};

export function buildPage(items = []) {
  return { items, nextCursor: null };
}

export function buildOrg(overrides) {
  return {
    id: 'org',
    type: 'shipper',
    name: 'Tapti Textiles',
    verifyStatus: 'verified',
    ratingAvg: 0,
    ratingCount: 0,
    ...overrides,
  };
}

/** @returns {import('../../src/api/generated/client').User} */
export function buildUser(roles, overrides) {
  const org = roles.some((role) => !['driver', 'admin'].includes(role)) ? buildOrg() : null;
  return {
    id: 'user',
    phone: '+919876543210',
    name: 'Asha',
    language: 'en',
    alertChannel: 'sms',
    roles,
    org,
    orgId: org?.id ?? null,
    ...overrides,
  };
}

/** @returns {import('../../src/api/generated/client').Load} */
export function buildLoad(overrides) {
  return {
    id: 'load',
    reference: 'L-10001',
    posterOrgId: 'org',
    poster: buildOrg(),
    status: 'open',
    version: 1,
    ...SHIPMENT_TERMS,
    count: 1,
    bookedCount: 0,
    targetPrice: 4_000_000,
    advancePercent: 70,
    haltingRate: 150_000,
    movement: 'domestic',
    broadcast: true,
    ...overrides,
  };
}

/**
 * A trip as its driver sees it.
 * @returns {import('../../src/api/generated/client').Trip}
 */
export function buildTrip(overrides) {
  return {
    ...SHIPMENT_TERMS,
    id: 'trip',
    reference: 'T-20001',
    status: 'assigned',
    viewer: { isDriver: true },
    shipper: buildOrg(),
    provider: buildOrg({ id: 'fleet', name: 'Vindhya Carriers' }),
    currentLegSeq: 1,
    pickup: {},
    delivery: {},
    events: [],
    pods: [],
    expenses: [],
    invoiceStatus: null,
    ...overrides,
  };
}
