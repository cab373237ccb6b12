// Accounts, the yard, the gate, sea tracking, imports, support and administration.
import { createOrg, generatePhone, signInByApi } from '../../e2e/support/api';
import { findRecord, withRecordId } from './findRecord';

const states = ['content', 'empty'];

/** Like `withRecordId`, for a list under the account's yard. */
function withYardRecordId(paramName, path, predicate) {
  return async (account) => {
    const yard = await findRecord(account, '/yards');
    return withRecordId(paramName, `/yards/${yard.id}/${path}`, predicate)(account);
  };
}

async function findFirstBlock(account) {
  return { blockId: (await findRecord(account, '/yards')).blocks[0].id };
}

/** @type {import('../tour.spec').Stop[]} */
export const operationStops = [
  { screen: 'Onboarding', prepare: async () => ({ account: await signInByApi(generatePhone()) }) },
  {
    screen: 'Restore',
    async prepare() {
      const account = await createOrg('shipper', 'Tapti Textiles');
      await account.call('POST', '/me/deletion', {});
      return { account: await signInByApi(account.phone) };
    },
  },
  {
    screen: 'Suspended',
    login: 'admin',
    async prepare(admin) {
      const { user, phone } = await createOrg('shipper', 'Tapti Textiles');
      await admin.call('POST', `/admin/orgs/${user.orgId}/suspend`, {
        reason: 'Reported for unpaid freight.',
      });
      return { account: await signInByApi(phone) };
    },
  },
  { screen: 'Account', login: 'fleet' },
  { screen: 'ProfileSetup', login: 'driver' },
  { screen: 'Company', login: 'fleet' },
  { screen: 'Team', login: 'yard', states },
  { screen: 'Settings', login: 'fleet' },
  { screen: 'Devices', login: 'fleet' },
  { screen: 'DeleteAccount', login: 'fleet', states },
  { screen: 'Notifications', login: 'fleet', states },
  { screen: 'AlertSettings', login: 'fleet', states: ['content', 'refused'] },
  { screen: 'PartnerAccess', login: 'fleet' },
  {
    screen: 'Webhook',
    async prepare() {
      const account = await createOrg('shipper', 'Tapti Textiles');
      await account.call('POST', '/webhooks', { url: 'https://erp.invalid/haulyard' });
      return { account, webhookId: (await findRecord(account, '/webhooks')).id };
    },
  },

  { screen: 'YardHome', login: 'yard', states },
  { screen: 'Yard', login: 'yard', states },
  { screen: 'YardSetup', login: 'yard', prepare: withRecordId('yardId', '/yards') },
  { screen: 'YardInsights', login: 'yard', states },
  { screen: 'Block', login: 'yard', prepare: findFirstBlock },
  { screen: 'BlockList', login: 'yard', prepare: findFirstBlock },
  { screen: 'Containers', login: 'yard', states },
  {
    screen: 'Container',
    login: 'yard',
    prepare: withYardRecordId('containerId', 'containers?isPlaced=true'),
  },
  { screen: 'ContainerForm', login: 'yard' },
  {
    screen: 'PlaceContainer',
    login: 'yard',
    prepare: withYardRecordId('containerId', 'containers?isPlaced=false'),
  },
  { screen: 'LineOrders', login: 'yard', states },

  { screen: 'Gate', login: 'gate', states },
  {
    screen: 'GateCheck',
    login: 'gate',
    prepare: async (account) => ({
      ...(await withYardRecordId(
        'appointmentId',
        'appointments',
        ({ status }) => status === 'booked',
      )(account)),
      direction: 'in',
    }),
  },
  { screen: 'GateLog', login: 'gate', states },
  { screen: 'WalkIn', login: 'gate' },
  { screen: 'GatePass', login: 'driver', states },
  { screen: 'Appointments', login: 'fleet', states },
  { screen: 'Appointment', login: 'fleet', prepare: withRecordId('appointmentId', '/appointments') },
  { screen: 'BookAppointment', login: 'fleet', states },
  { screen: 'Face', login: 'fleet', prepare: withRecordId('driverId', '/drivers') },

  { screen: 'Track', login: 'yard' },
  { screen: 'WatchList', login: 'shipper', states },
  { screen: 'TrackContainer', login: 'shipper', prepare: async () => ({ reference: 'HLCUSHA260118' }) },

  { screen: 'ImportLoads', login: 'shipper' },
  { screen: 'ImportStock', login: 'yard' },
  { screen: 'ImportVehicles', login: 'fleet' },

  { screen: 'Help', login: 'driver' },
  { screen: 'Support', login: 'fleet' },
  { screen: 'SupportChat', login: 'fleet', states },

  { screen: 'AdminHome', login: 'admin' },
  { screen: 'Review', login: 'admin' },
  { screen: 'AdminMoney', login: 'admin' },
  { screen: 'Inbox', login: 'admin' },
  {
    screen: 'Conversation',
    login: 'admin',
    prepare: async (admin) => ({ userId: (await findRecord(admin, '/admin/conversations')).userId }),
  },
  {
    screen: 'Dispute',
    login: 'admin',
    prepare: async (admin) => ({ tripId: (await findRecord(admin, '/admin/disputes')).tripId }),
  },
  { screen: 'OrgFile', login: 'admin', prepare: withRecordId('orgId', '/admin/orgs') },
  { screen: 'AuditLog', login: 'admin' },
  { screen: 'FailedJobs', login: 'admin' },
  { screen: 'FindTrip', login: 'admin' },
  { screen: 'CarrierLinks', login: 'admin' },
  { screen: 'CarrierLink', login: 'admin', prepare: withRecordId('linkId', '/admin/carrier-links') },
  { screen: 'CarrierLinkForm', login: 'admin', prepare: withRecordId('linkId', '/admin/carrier-links') },
];
