import { addTruck, createOrg, SEEDED, signInByApi } from '../e2e/support/api';

/** Long enough to wrap or truncate wherever a name is shown. */
export const LONG_ORG_NAME = 'Shree Siddhivinayak Container Logistics and Warehousing Private Limited';

const ORG_TYPES = {
  shipper: 'shipper',
  fleet: 'fleet_owner',
  broker: 'agent_broker',
  transporter: 'transport_company',
  yard: 'yard_operator',
  gate: 'yard_operator',
};

async function createEmptyAccount(login) {
  if (login !== 'driver') return createOrg(ORG_TYPES[login], LONG_ORG_NAME);
  const { driver } = await addTruck(await createEmptyAccount('fleet'), 'MH 12 QW 4321', 'Arjun Singh');
  return driver;
}

/** The seeded account of `login`, or for the `empty` state a new one of the same role. */
export function signInForState(login, state) {
  return state === 'empty' ? createEmptyAccount(login) : signInByApi(SEEDED[login]);
}
