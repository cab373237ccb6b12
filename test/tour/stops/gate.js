import { callApi, createOrg, findCityId } from '../../e2e/support/api';
import { LONG_ORG_NAME } from '../accounts';
import { findRecord, withRecordId } from './findRecord';
import { tapInTurn, withYardRecordId } from './operationSteps';

// Appointments, gate passes and the gate.

const states = ['content', 'empty'];
const withBookedDrop = withYardRecordId(
  'appointmentId',
  'appointments',
  (item) => item.containerNo === 'CSQU3054383',
);
const withEntry = async (account) => ({ ...(await withBookedDrop(account)), direction: 'entry' });

async function createIdleGate() {
  const account = await createOrg('yard_operator', LONG_ORG_NAME);
  await account.call('POST', '/yards', {
    name: 'Uran Depot',
    cityId: await findCityId(account, 'Nhava Sheva'),
  });
  return { account };
}

/** A truck that has come for any empty, so the check lists the lines' open releases. */
async function recordEmptyPickup(account) {
  const yard = await findRecord(account, '/yards');
  const walkIn = { plate: 'GJ06Y7317', driverName: 'Hari Om', appointmentType: 'pickup' };
  const { id } = await account.call('POST', `/yards/${yard.id}/walk-ins`, walkIn);
  return { appointmentId: id, direction: 'entry' };
}

/** A stop's `act` that scans a plate, and a container if `readings` has one, then waits for `expectedText`. */
function scanTruck(readings, expectedText) {
  return async (phone) => {
    await callApi('PUT', '/dev/recognition', readings);
    await phone.tap('Scan plate');
    await phone.pressShutter();
    if (readings.containerNumbers) {
      await phone.getControl('Container', 'dialog').waitFor();
      await phone.pressShutter();
    }
    await phone.expectText(expectedText);
    await callApi('PUT', '/dev/recognition', {});
  };
}

async function recordTwoWalkIns(account) {
  await recordEmptyPickup(account);
  await recordEmptyPickup(account);
}

/** @type {import('../tour.spec').Stop[]} */
export const gateStops = [
  { screen: 'Gate', login: 'gate', states },
  { screen: 'Gate', variant: 'idle', prepare: createIdleGate, states: ['empty'] },
  {
    screen: 'Gate',
    variant: 'camera',
    login: 'gate',
    states: ['content', 'refused'],
    act: tapInTurn('Scan plate'),
  },
  { screen: 'GateCheck', login: 'gate', prepare: withEntry },
  {
    screen: 'GateCheck',
    variant: 'camera',
    login: 'gate',
    states: ['content', 'refused'],
    prepare: withEntry,
    act: tapInTurn('Scan plate'),
  },
  { screen: 'GateCheck', variant: 'typing', login: 'gate', prepare: withEntry, act: tapInTurn('Type it') },
  { screen: 'GateCheck', variant: 'deny', login: 'gate', prepare: withEntry, act: tapInTurn('Deny') },
  {
    screen: 'GateCheck',
    variant: 'override',
    login: 'gate',
    prepare: withEntry,
    act: tapInTurn(/^Seal and damage/, /^Skip the photos/),
  },
  { screen: 'GateCheck', variant: 'orders', login: 'gate', prepare: recordEmptyPickup },
  {
    screen: 'GateCheck',
    variant: 'reason',
    login: 'gate',
    prepare: withEntry,
    act: tapInTurn(/^Skip the photos/, 'Allow with reason'),
  },
  {
    screen: 'GateCheck',
    variant: 'mismatch',
    login: 'gate',
    prepare: withEntry,
    act: scanTruck({ plates: ['MH04KF1187'], containerNumbers: ['ABCU1234560'] }, 'Allow with reason'),
  },
  {
    screen: 'Gate',
    variant: 'unreadable',
    login: 'gate',
    act: scanTruck({ plates: [] }, 'Couldn’t read the plate'),
  },
  {
    screen: 'Gate',
    variant: 'matches',
    login: 'gate',
    prepare: recordTwoWalkIns,
    act: scanTruck({ plates: ['GJ06Y7317'] }, 'Which appointment?'),
  },
  { screen: 'GateLog', login: 'gate' },
  { screen: 'GateLog', variant: 'idle', prepare: createIdleGate, states: ['empty'] },
  { screen: 'WalkIn', login: 'gate' },
  { screen: 'GatePass', login: 'driver', states },
  { screen: 'Appointments', login: 'fleet', states },
  { screen: 'Appointment', login: 'fleet', prepare: withRecordId('appointmentId', '/appointments') },
  {
    screen: 'Appointment',
    variant: 'inside',
    login: 'gate',
    prepare: withYardRecordId('appointmentId', 'appointments?isInside=true'),
  },
  { screen: 'BookAppointment', login: 'fleet', states },
  { screen: 'BookAppointment', variant: 'yards', login: 'fleet', act: tapInTurn('Yard') },
  { screen: 'BookAppointment', variant: 'slots', login: 'fleet', act: tapInTurn('Yard', /^Dronagiri/) },
  { screen: 'Face', login: 'fleet', prepare: withRecordId('driverId', '/drivers') },
];
