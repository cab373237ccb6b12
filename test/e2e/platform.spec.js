import { createDeal, createOrg, generatePhone, SEEDED, signInByApi, takeSteps } from './support/api';
import { submitInvoice } from './support/deals';
import { test } from './support/fixtures';
import { readLatestCode, signInOnScreen } from './support/steps';

async function openAdminPhone(openPhone, path) {
  return openPhone({ account: await signInByApi(SEEDED.admin), path });
}

test('a profile is rejected, resubmitted and verified', async ({ openPhone }) => {
  const account = await signInByApi(generatePhone());
  await account.call('POST', '/orgs', { type: 'shipper', name: 'Betwa Glass', taxId: 'AAPFU0939F' });
  const owner = await openPhone({ account: await signInByApi(account.phone) });
  await owner.tap('Review');
  await owner.takePhoto();
  await owner.tap('Send for verification');

  const admin = await openAdminPhone(openPhone);
  await admin.expectText('Audit log');
  await admin.capture('admin-home');
  await admin.openTab('Review');
  await admin.capture('admin-review');
  await admin.tap(/^Betwa Glass/);
  await admin.tap('Reject');
  await admin.tap('The photo can’t be read', 'radio');
  await admin.page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();

  await owner.expectText('Your document was not approved');
  await owner.tap('Review');
  await owner.expectText('Not approved: The photo can’t be read');
  await owner.capture('company');
  await owner.tap('Send for verification');
  await admin.tap(/^Betwa Glass/);
  await admin.tap('Approve');
  await admin.confirm('Approve');
  await owner.openTab('Account');
  await owner.expectText(/^Verified$/);
  await owner.capture('account');

  await admin.tap(/^Narmada Trailer Service/);
  await admin.expectText('Another company has the same PAN');
  await admin.capture('admin-org');
  await admin.page.goto('/audit-log');
  await admin.expectText('Verified: Betwa Glass');
  await admin.capture('audit-log');
});

test('an admin decides a dispute', async ({ openPhone }) => {
  const deal = await createDeal({ haltingRate: 150_000 });
  const { id } = await submitInvoice(deal, { haltingDays: 2 });
  await deal.shipper.call('POST', `/invoices/${id}/dispute`, { reason: 'The truck waited one day.' });
  await deal.fleet.call('POST', `/invoices/${id}/dispute`, { reason: 'We reached the night before.' });

  const admin = await openAdminPhone(openPhone, '/admin-money');
  await admin.capture('admin-money');
  await admin.tap(new RegExp(deal.trip.reference));
  await admin.expectText('The truck waited one day.');
  await admin.capture('admin-dispute');
  await admin.tap('Decrease: Halting days');
  await admin.fill('Your reasons', 'The timeline shows one day.');
  await admin.capture('admin-decision');
  await admin.tap('Decide at ₹41,500');
  await admin.confirm('Confirm');
  await admin.expectText('Decided at ₹41,500');

  const shipper = await openPhone({ account: deal.shipper });
  await shipper.expectText('Pay the balance of ₹41,500');
});

test('an admin cancels a loaded trip and reinstates it', async ({ openPhone }) => {
  const deal = await createDeal();
  await takeSteps(deal, 'at_pickup', 'loaded');
  const admin = await openAdminPhone(openPhone, '/find-trip');
  await admin.fill('Trip or container number', deal.trip.reference);
  await admin.tap(new RegExp(deal.trip.reference));
  await admin.tap('More actions');
  await admin.tap('Cancel trip');
  await admin.fill('Reason', 'Asked by both parties');
  await admin.tap('Cancel trip');
  await admin.tap('Reinstate trip');
  await admin.fill('Reason', 'Cancelled in error');
  await admin.tap('Confirm');
  await admin.expectText('Trip reinstated');
});

test('a driver chats with support, with a photo', async ({ openPhone }) => {
  const { driver: account } = await createDeal();
  const [driver, admin] = [await openPhone({ account }), await openAdminPhone(openPhone, '/inbox')];
  await driver.openTab('Support');
  await driver.tap('What if there is no network?');
  await driver.capture('support');
  await driver.tap(/^Chat with us/);
  await driver.tap('Add photo');
  await driver.pressShutter();
  await driver.expectText('Remove photo');
  await driver.fill('Message', 'The gate will not let me in');
  await driver.tap('Send');

  await admin.expectText('The gate will not let me in');
  await admin.capture('admin-inbox');
  await admin.tap(/The gate will not let me in/);
  await admin.fill('Message', 'We are calling the yard now');
  await admin.tap('Send');
  await driver.expectText('We are calling the yard now');
  await admin.expectText(/· Seen$/);
  await driver.capture('support-chat');
});

test('a deleted account is restored by signing in again', async ({ openPhone }) => {
  const { shipper: account, trip } = await createDeal();
  const phone = await openPhone({ account, path: '/settings' });
  await phone.capture('settings');
  await phone.tap('Delete account');
  await phone.expectText(trip.reference);
  await phone.capture('delete-account');
  await phone.tap('Delete my account');
  await phone.confirm('Delete');
  await phone.expectText('Your account is hidden');
  await phone.tap('Sign out');
  await signInOnScreen(phone, account.phone);
  await phone.capture('restore');
  await phone.tap('Restore my account');
  await phone.expectText('On the road');
});

test('a suspended company sees why, and can reach support', async ({ openPhone }) => {
  const account = await createOrg('fleet_owner', 'Chambal Movers');
  const owner = await openPhone({ account });
  await owner.expectText('No active trips');
  const admin = await openAdminPhone(openPhone, `/org-file?orgId=${account.user.orgId}`);
  await admin.tap('Suspend');
  await admin.fill('Reason', 'Took an advance and sent no truck');
  await admin.tap('Suspend');
  await owner.expectText('Took an advance and sent no truck');
  await owner.tap('Chat with us');
  await owner.expectText('How can we help?');
});

test('an owner invites a colleague', async ({ openPhone }) => {
  const owner = await openPhone({
    account: await createOrg('transport_company', 'Mahi Logistics'),
    path: '/team',
  });
  await owner.tap('Invite a colleague');
  await owner.fill('Mobile number', generatePhone());
  await owner.tap('Fleet desk', 'switch');
  await owner.tap('Send invitation');
  await owner.expectText(/^Shipping desk, Fleet desk$/);
  await owner.capture('team');
});

test('a user changes their number', async ({ openPhone }) => {
  const owner = await openPhone({ account: await createOrg('shipper', 'Mahi Ceramics'), path: '/settings' });
  const number = generatePhone();
  await owner.tap(/^Mobile number/);
  await owner.fill('New mobile number', number);
  await owner.tap('Send code');
  await owner.expectText('Sent by SMS');
  await owner.fill('6-digit code', await readLatestCode(number));
  await owner.tap('Confirm');
  await owner.expectText(`+91 ${number.slice(0, 5)} ${number.slice(5)}`);
});
