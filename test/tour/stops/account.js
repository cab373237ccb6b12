import { API_URL } from '../../e2e/support/addresses';
import { createOrg, generatePhone, signInByApi } from '../../e2e/support/api';
import { LONG_ORG_NAME } from '../accounts';
import { findRecord } from './findRecord';
import { tapInTurn } from './operationSteps';

// Profile setup, the account, its settings, partner access and support.

const states = ['content', 'empty'];
/** The dev server itself, which answers 404. */
const WEBHOOK_URL = `${API_URL}/haulyard/events`;

async function inviteColleague() {
  const account = await createOrg('yard_operator', LONG_ORG_NAME);
  const phone = generatePhone();
  await account.call('POST', '/invitations', { phone, roles: ['gate_operator', 'yard_operator'] });
  return { account, phone };
}

async function createPartner() {
  const account = await createOrg('shipper', 'Tapti Textiles');
  await account.call('POST', '/api-keys', { name: 'SAP connector', scopes: ['loads:write', 'trips:read'] });
  await account.call('POST', '/webhooks', { url: WEBHOOK_URL });
  return { account, webhookId: (await findRecord(account, '/webhooks')).id };
}

/** @type {import('../tour.spec').Stop[]} */
export const accountStops = [
  { screen: 'Onboarding', prepare: async () => ({ account: await signInByApi(generatePhone()) }) },
  {
    screen: 'Onboarding',
    variant: 'invited',
    prepare: async () => ({ account: await signInByApi((await inviteColleague()).phone) }),
  },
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
      const { user, phone } = await createOrg('shipper', LONG_ORG_NAME);
      await admin.call('POST', `/admin/orgs/${user.orgId}/suspend`, {
        reason: 'Reported for unpaid freight.',
      });
      return { account: await signInByApi(phone) };
    },
  },
  { screen: 'Account', login: 'fleet', states },
  { screen: 'Account', variant: 'driver', login: 'driver' },
  { screen: 'Account', variant: 'sign-out', login: 'gate', act: tapInTurn('Sign out') },
  { screen: 'ProfileSetup', login: 'driver' },
  { screen: 'Company', login: 'fleet' },
  { screen: 'Team', login: 'yard', states },
  { screen: 'Team', variant: 'invited', prepare: inviteColleague },
  { screen: 'Team', variant: 'invite', login: 'yard', act: tapInTurn('Invite a colleague') },
  { screen: 'Team', variant: 'member', login: 'yard', act: tapInTurn(/^Mahesh/) },
  { screen: 'Settings', login: 'fleet' },
  { screen: 'Settings', variant: 'name', login: 'fleet', act: tapInTurn(/^Your name/) },
  { screen: 'Settings', variant: 'number', login: 'fleet', act: tapInTurn(/^Mobile number/) },
  { screen: 'Settings', variant: 'credits', login: 'fleet', act: tapInTurn('Data credits') },
  { screen: 'Devices', login: 'fleet' },
  { screen: 'DeleteAccount', login: 'fleet', states },
  { screen: 'DeleteAccount', variant: 'successor', login: 'yard' },
  { screen: 'Notifications', login: 'fleet', states },
  { screen: 'AlertSettings', login: 'fleet', states: ['content', 'refused'] },
  {
    screen: 'AlertSettings',
    variant: 'code',
    login: 'broker',
    async act(phone) {
      await phone.tap(/^Add an address/);
      await phone.fill('Email address', 'desk@example.com');
      await phone.tap('Send code');
      await phone.expectText('Sent to');
    },
  },
  { screen: 'PartnerAccess', prepare: createPartner },
  { screen: 'PartnerAccess', variant: 'keys', login: 'fleet', states: ['empty'] },
  { screen: 'PartnerAccess', variant: 'new-key', login: 'fleet', act: tapInTurn('New API key') },
  {
    screen: 'PartnerAccess',
    variant: 'webhooks',
    prepare: createPartner,
    act: tapInTurn(['Webhooks', 'tab']),
  },
  {
    screen: 'PartnerAccess',
    variant: 'secret',
    prepare: createPartner,
    async act(phone) {
      await phone.tap('Webhooks', 'tab');
      await phone.tap('New webhook');
      await phone.fill('Address', `${WEBHOOK_URL}/trips`);
      await phone.tap('Add');
      await phone.expectText('whsec_');
    },
  },
  { screen: 'Webhook', prepare: createPartner },
  { screen: 'Webhook', variant: 'tested', prepare: createPartner, act: tapInTurn('Send a test event') },
  { screen: 'Help', login: 'driver' },
  { screen: 'Support', login: 'fleet', act: tapInTurn('When is the advance due?') },
  { screen: 'SupportChat', login: 'fleet', states },
];
