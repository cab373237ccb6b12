// The yard and the spreadsheet imports.
import { chooseFile } from '../../e2e/chooseFile';
import { createOrg, findCityId } from '../../e2e/support/api';
import { LONG_ORG_NAME } from '../accounts';
import { findRecord, withRecordId } from './findRecord';
import { tapInTurn, withYardRecordId } from './operationSteps';

const states = ['content', 'empty'];
const withPlacedContainer = withYardRecordId('containerId', 'containers?isPlaced=true');
const withWaitingContainer = withYardRecordId('containerId', 'containers?isPlaced=false');
const withBlockedContainer = withYardRecordId(
  'containerId',
  'containers?minDays=9',
  (item) => item.blockerCount > 1,
);
const STOCK_HEADER = 'Container,Size,Line,Customer,Gate in,Remarks';

async function findFirstBlock(account) {
  return { blockId: (await findRecord(account, '/yards')).blocks[0].id };
}

/** A yard with a long name, and with no blocks or stock. */
async function createNewYard() {
  const account = await createOrg('yard_operator', LONG_ORG_NAME);
  const name = 'Siddhivinayak Container Freight Station, Dronagiri Node';
  await account.call('POST', '/yards', { name, cityId: await findCityId(account, 'Nhava Sheva') });
  return { account };
}

async function addContainerToNewYard() {
  const { account } = await createNewYard();
  const { id: yardId } = await findRecord(account, '/yards');
  const container = {
    number: 'ABCU1234560',
    size: 20,
    type: 'dry',
    shippingLine: 'MSC',
    customer: 'Tapti Textiles',
    cargoType: 'Yarn',
  };
  return { account, containerId: (await account.call('POST', `/yards/${yardId}/containers`, container)).id };
}

function previewStock(rows, expectedText) {
  return async (phone) => {
    await chooseFile(phone, 'Choose a file', 'Opening stock.csv', [STOCK_HEADER, ...rows].join('\n'));
    await phone.expectText(expectedText);
  };
}

/** @type {import('../tour.spec').Stop[]} */
export const yardStops = [
  { screen: 'YardHome', login: 'yard', states },
  { screen: 'YardHome', variant: 'gate', login: 'gate' },
  { screen: 'YardHome', variant: 'new', prepare: createNewYard, states: ['empty'] },
  { screen: 'YardHome', variant: 'menu', login: 'yard', act: tapInTurn('Your yards') },
  { screen: 'Yard', login: 'yard', states },
  { screen: 'Yard', variant: 'new', prepare: createNewYard, states: ['empty'] },
  { screen: 'Yard', variant: 'overview', login: 'yard', act: tapInTurn(['All', 'radio']) },
  { screen: 'Yard', variant: 'selected', login: 'yard', act: tapInTurn([/^Block B · 40 ft/, 'img']) },
  { screen: 'YardSetup', login: 'yard', prepare: withRecordId('yardId', '/yards') },
  { screen: 'YardInsights', login: 'yard' },
  { screen: 'YardInsights', variant: 'new', prepare: createNewYard, states: ['empty'] },
  {
    screen: 'YardInsights',
    variant: 'rehandles',
    login: 'yard',
    act: (phone) => phone.getText('From a replay').scrollIntoViewIfNeeded(),
  },
  { screen: 'Block', login: 'yard', prepare: findFirstBlock },
  { screen: 'BlockList', login: 'yard', prepare: findFirstBlock },
  { screen: 'Containers', login: 'yard' },
  { screen: 'Containers', variant: 'new', prepare: createNewYard, states: ['empty'] },
  { screen: 'Container', login: 'yard', prepare: withPlacedContainer },
  { screen: 'Container', variant: 'blocked', login: 'yard', prepare: withBlockedContainer },
  {
    screen: 'Container',
    variant: 'hold',
    login: 'yard',
    prepare: withPlacedContainer,
    act: tapInTurn('Put on hold'),
  },
  { screen: 'ContainerForm', login: 'yard' },
  { screen: 'PlaceContainer', login: 'yard', prepare: withWaitingContainer },
  {
    screen: 'PlaceContainer',
    variant: 'stack',
    login: 'yard',
    prepare: withWaitingContainer,
    act: tapInTurn('Row and bay'),
  },
  { screen: 'PlaceContainer', variant: 'no-block', prepare: addContainerToNewYard, states: ['empty'] },
  { screen: 'ImportLoads', login: 'shipper' },
  { screen: 'ImportVehicles', login: 'fleet' },
  { screen: 'ImportStock', login: 'yard' },
  {
    screen: 'ImportStock',
    variant: 'preview',
    login: 'yard',
    act: previewStock(
      ['ABCU1234560,40,MSC,Konkan Foods,1/1/26,', 'ABCU1234540,20,ONE,Deccan Agro,2/1/26,'],
      'ready',
    ),
  },
  {
    screen: 'ImportStock',
    variant: 'problems',
    login: 'yard',
    act: previewStock(
      ['ABCU1234561,40,MSC,Konkan Foods,1/1/26,', 'ABCU1234540,30,ONE,Deccan Agro,2/1/26,'],
      'to fix',
    ),
  },
];
