import { chooseFile } from './chooseFile';
import { createOrg, SEEDED, signInByApi } from './support/api';
import { expect, test } from './support/fixtures';

const formatDaysAgo = (count) => new Date(Date.now() - count * 86_400_000).toLocaleDateString('en-GB');

const STOCK = `Opening stock;;
Container No.;Size;Line;Party;Gate in;Block;Row;Bay;Tier
csqu 305438-3;40';MSC;Tapti Textiles;${formatDaysAgo(9)};A;1;1;1
ABCU1234560;45G1;MSC;Konkan Foods;${formatDaysAgo(4)};A;1;1;2
`;

async function setUpYard(phone) {
  await phone.tap('Set up your yard');
  await phone.fill('Yard name', 'Uran Depot');
  await phone.chooseCity('City or port', 'Nhava Sheva');
  await phone.capture('yard-setup');
  await phone.tap('Save and add a block');
  await phone.fill('Block name', 'A');
  await phone.fill('Rows', '1');
  await phone.fill('Bays', '3');
  await phone.capture('yard-block-form');
  await phone.tap('Save block');
}

async function importStock(phone) {
  await phone.tap('Import your stock');
  await chooseFile(phone, 'Choose a file', 'stock.csv', STOCK.replace('ABCU1234560', 'ABCU1234561'));
  await phone.expectText('Row 4 · Container No. · “ABCU1234561”');
  await phone.capture('import-problems');
  await chooseFile(phone, 'Choose another file', 'stock.csv', STOCK);
  await phone.expectText('2 rows are ready');
  await phone.capture('import-preview');
  await phone.tap('Import 2 rows');
}

async function placeNewContainer(phone) {
  await phone.tap('Add container');
  await phone.fill('Container number', 'abcu 123454 0');
  await phone.fill('Shipping line', 'MSC');
  await phone.fill('Customer', 'Deccan Agro');
  await phone.fill('Cargo', 'Pulp');
  await phone.tap('Add and choose a slot');
  await phone.expectText('On the ground');
  await phone.tap('Place here');
  await phone.expectText('Placed at A · Row 1 · Bay 2 · Tier 1');
}

async function retrieveBlockedContainer(phone) {
  await phone.tap('Find');
  await phone.fill('Last digits of the number', '4383');
  await phone.tap(/^CSQU 305438 3/);
  await phone.expectText('Move to A · Row 1 · Bay 3 · Tier 1');
  await phone.capture('yard-container');
  await phone.tap('Moved ABCU 123456 0');
  await phone.tap('Take out');
  await phone.confirm('Take out');
  await phone.expectText('CSQU 305438 3 has left');
  await phone.tap('Back');
  await phone.tap('Back');
}

test('a depot imports stock, places a container, digs one out and sees its insights change', async ({
  openPhone,
}) => {
  const phone = await openPhone({ account: await createOrg('yard_operator', 'Uran Logistics') });
  await setUpYard(phone);
  await importStock(phone);
  await phone.tap('Insights');
  await expect(phone.getControl(/^Tapti Textiles/)).toContainText('2 TEU');
  await phone.tap('Back');

  await placeNewContainer(phone);
  await retrieveBlockedContainer(phone);
  await phone.tap('Insights');
  await expect(phone.getControl(/^Tapti Textiles/)).toContainText('0 TEU');
  await phone.expectText('1.00');
  const download = phone.page.waitForEvent('download');
  await phone.tap('Export as CSV');
  expect((await download).suggestedFilename()).toBe('containers.csv');
  await phone.tap(/^Deccan Agro/);
  await phone.expectText('ABCU 123454 0');
});

test('the yard map shows a colleague’s arrival live and opens a tapped container', async ({ openPhone }) => {
  const account = await signInByApi(SEEDED.yard);
  const phone = await openPhone({ account });
  await phone.expectText('on hold');
  await phone.capture('yard-home');
  await phone.openTab('Yard');
  await phone.tap(/^B \d+%/, 'radio');

  const [yard] = (await account.call('GET', '/yards')).items;
  const container = {
    number: 'GYOU4047990',
    size: 40,
    type: 'dry',
    shippingLine: 'MSC',
    customer: 'Daman Paper',
    cargoType: 'Waste paper',
  };
  await account.call('POST', `/yards/${yard.id}/containers`, container);
  await phone.expectText('GYOU 404799 0');
  await phone.capture('yard-block');
  await phone.tap('Other slot');
  await phone.expectText('Lowest tier');
  await phone.capture('yard-placement');
  await phone.tap('Place here');

  await phone.tap('Rotate');
  await phone.tap(/^Stack height/);
  await phone.tap('Shipping line', 'radio');
  await phone.tap(/^Block B · 40 ft/, 'img');
  await phone.expectText(/^B · Row \d · Bay \d · Tier \d$/);
  await phone.capture('yard-selected');
  await phone.tap('Yard insights');
  await phone.expectText('Forecast');
  await phone.capture('yard-insights');
});
