import { formatDay, toIndiaTime } from '../../lib/dates';
import { formatContainerNumber, formatPlate } from '../../lib/identifiers';
import { formatEquipment, formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';
import { formatSlot } from '../../lib/yard';

const formatOffsetDate = (dayCount) => toIndiaTime().add(dayCount, 'day').format('DD/MM/YYYY');

/** For each kind of import: an example of its columns, and how a row reads in the preview. */
export const IMPORT_KINDS = {
  stock: {
    buildExample: () => ({
      required: {
        Container: 'CSQU3054383',
        Size: '40 HC',
        'Shipping line': 'MSC',
        Customer: 'Customer name',
        'Gate in': formatOffsetDate(-3),
      },
      optional: {
        Type: 'Dry',
        Cargo: 'Resin',
        Laden: 'Yes',
        'Bill of lading': '',
        Examination: 'Pending',
        Hold: '',
        'Gate out': '',
        Block: 'A',
        Row: 1,
        Bay: 1,
        Tier: 1,
      },
    }),
    describeRow: (t, row) => [
      formatContainerNumber(row.number),
      formatEquipment(row),
      row.customer,
      t('imports.arrived', { day: formatDay(row.gateInAt) }),
      row.gateOutAt ? t('container.left') : row.block && formatSlot(row),
    ],
  },
  loads: {
    buildExample: () => ({
      required: {
        From: 'Nhava Sheva',
        To: 'Pithampur',
        Size: '40 HC',
        Cargo: 'Resin',
        Weight: 24,
        'Pickup date': formatOffsetDate(3),
        Price: 58000,
      },
      optional: {
        Type: 'Dry',
        Count: 2,
        Mode: 'Road',
        'Open to bids': 'Yes',
        Advance: 70,
        'Halting rate': 1500,
        Movement: 'Import',
        'Shipping line': '',
        'Bill of lading': '',
      },
    }),
    describeRow: (t, row) => [
      formatLane(row),
      formatEquipment(row, row.count),
      t('units.tonnes', { weight: row.weightT }),
      formatDay(row.pickupDate),
      formatMoney(row.targetPrice),
    ],
  },
  vehicles: {
    buildExample: () => ({
      required: { Plate: 'MH 46 BF 2210', Type: '40 ft trailer', Capacity: 32 },
      optional: {},
    }),
    describeRow: (t, row) => [
      formatPlate(row.plate),
      t(`vehicleKind.${row.kind}`),
      t('units.tonnes', { weight: row.capacityT }),
    ],
  },
};
