// Sea tracking, the lines' orders and the carrier links.
import { chooseFile } from '../../e2e/chooseFile';
import { withRecordId } from './findRecord';
import { replaceList, tapInTurn } from './operationSteps';

const states = ['content', 'empty'];
const withReference = (reference) => async () => ({ reference });
const withLink = (kind) => withRecordId('linkId', '/admin/carrier-links', (link) => link.kind === kind);
const withLateContainer = withReference('CSQU3054383');

async function watchBillOfLading(account) {
  await account.call('POST', '/track/subscriptions', { containerNo: 'MAEU260455120' });
}

/** @type {import('../tour.spec').Stop[]} */
export const carrierStops = [
  { screen: 'Track', login: 'yard', states: ['empty'] },
  { screen: 'Track', login: 'yard', prepare: watchBillOfLading },
  { screen: 'WatchList', login: 'shipper', states },
  { screen: 'TrackContainer', login: 'shipper', prepare: withLateContainer },
  ...Object.entries({
    bill: 'MAEU260455120',
    landed: 'MAEU260399871',
    unlinked: 'EGLV142600001',
    invalid: 'CSQU3054384',
  }).map(([variant, reference]) => ({
    screen: 'TrackContainer',
    variant,
    login: 'shipper',
    prepare: withReference(reference),
  })),
  {
    screen: 'TrackContainer',
    variant: 'alerts',
    login: 'shipper',
    prepare: withLateContainer,
    act: tapInTurn('Alerts on'),
  },
  { screen: 'LineOrders', login: 'yard' },
  { screen: 'LineOrders', variant: 'reports', login: 'yard', act: tapInTurn(['Gate reports', 'tab']) },
  { screen: 'CarrierLinks', login: 'admin' },
  { screen: 'CarrierLinks', variant: 'none', login: 'admin', act: replaceList('/admin/carrier-links', []) },
  { screen: 'CarrierLinks', variant: 'lines', login: 'admin', act: tapInTurn('Add a link') },
  { screen: 'CarrierLink', login: 'admin', prepare: withLink('edi') },
  {
    screen: 'CarrierLink',
    variant: 'upload',
    login: 'admin',
    prepare: withLink('edi'),
    async act(phone) {
      await chooseFile(phone, 'Upload a file', 'orders.edi', "UNH+1+COPARN:D:95B:UN'BGM+12");
      await phone.expectText('orders.edi');
    },
  },
  {
    screen: 'CarrierLink',
    variant: 'test',
    login: 'admin',
    prepare: withLink('dcsa'),
    async act(phone) {
      await phone.fill('Container or bill of lading', 'CSQU3054383');
      await phone.tap('Ask the line');
      await phone.expectText('The line answered');
    },
  },
  { screen: 'CarrierLinkForm', login: 'admin', prepare: withLink('edi') },
  {
    screen: 'CarrierLinkForm',
    variant: 'oauth',
    login: 'admin',
    prepare: async () => ({ carrierId: 'CMDU' }),
    act: tapInTurn(/^Sign-in/, ['OAuth, signed assertion', 'radio']),
  },
];
