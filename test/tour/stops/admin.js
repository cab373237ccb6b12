// The admin's queues and tools.
import { SEEDED, signInByApi } from '../../e2e/support/api';
import { findRecord, withRecordId } from './findRecord';
import { replaceList, tapInTurn } from './operationSteps';

const withView = (view) => async () => ({ view });
const withDuplicateOrg = withRecordId('orgId', '/admin/orgs', (org) => org.duplicates.length > 0);
const FAILED_JOB = {
  id: 'job',
  kind: 'send_sms',
  failedAt: new Date().toISOString(),
  lastError: 'the SMS gateway returned 503 Service Unavailable',
};

async function findDispute(admin) {
  return { tripId: (await findRecord(admin, '/admin/disputes')).tripId };
}

/** @type {import('../tour.spec').Stop[]} */
export const adminStops = [
  { screen: 'AdminHome', login: 'admin' },
  { screen: 'AdminHome', variant: 'unlock', login: 'admin', act: tapInTurn('Unlock an unused account') },
  { screen: 'Review', login: 'admin' },
  { screen: 'Review', variant: 'none', login: 'admin', act: replaceList('/admin/orgs', []) },
  { screen: 'Review', variant: 'reports', login: 'admin', prepare: withView('reports') },
  { screen: 'OrgFile', login: 'admin', prepare: withDuplicateOrg },
  {
    screen: 'OrgFile',
    variant: 'reject',
    login: 'admin',
    prepare: withDuplicateOrg,
    act: tapInTurn('Reject'),
  },
  {
    screen: 'OrgFile',
    variant: 'suspend',
    login: 'admin',
    prepare: withDuplicateOrg,
    act: tapInTurn('Suspend'),
  },
  { screen: 'AdminMoney', login: 'admin' },
  { screen: 'AdminMoney', variant: 'transfers', login: 'admin', prepare: withView('payments') },
  {
    screen: 'Dispute',
    login: 'admin',
    prepare: findDispute,
  },
  {
    screen: 'Dispute',
    variant: 'decision',
    login: 'admin',
    prepare: findDispute,
    act: tapInTurn(/^Decide at/),
  },
  { screen: 'Inbox', login: 'admin' },
  { screen: 'Inbox', variant: 'none', login: 'admin', act: replaceList('/admin/conversations', []) },
  {
    screen: 'Conversation',
    login: 'admin',
    prepare: async () => ({ userId: (await signInByApi(SEEDED.fleet)).user.id }),
  },
  { screen: 'AuditLog', login: 'admin' },
  { screen: 'FailedJobs', login: 'admin' },
  {
    screen: 'FailedJobs',
    variant: 'sms',
    login: 'admin',
    act: replaceList('/admin/failed-jobs', [FAILED_JOB]),
  },
  { screen: 'FindTrip', login: 'admin' },
  {
    screen: 'FindTrip',
    variant: 'found',
    login: 'admin',
    async act(phone) {
      const { reference } = await findRecord(await signInByApi(SEEDED.fleet), '/trips');
      await phone.fill('Trip or container number', reference);
      await phone.expectText(reference);
    },
  },
];
