import { useTranslation } from 'react-i18next';
import { RowGroup, ValueRow } from '../../components/rows';
import { useClients } from '../../hooks/brokers';
import { formatDay } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { getBookNowPrice } from '../../lib/loads';
import { applyPercent, formatMoney } from '../../lib/money';

/** @typedef {import('../../api/generated/client').Load} Load */

/**
 * What is paid when, for `count` containers at `price` each.
 * @param {{ load: Load, price: number, count?: number }} props
 */
export function PaymentTerms({ load, price, count = 1 }) {
  const { t } = useTranslation();
  const advance = applyPercent(price, load.advancePercent) * count;
  return (
    <RowGroup>
      <ValueRow label={t('loads.freightEach')} value={formatMoney(price)} />
      {count > 1 && (
        <ValueRow label={t('loads.freightTotal', { count })} value={formatMoney(price * count)} />
      )}
      <ValueRow
        label={t('loads.advance')}
        note={t('loads.advanceNote', { percent: load.advancePercent })}
        value={formatMoney(advance)}
      />
      <ValueRow
        label={t('loads.balance')}
        note={t('loads.balanceNote')}
        value={formatMoney(price * count - advance)}
      />
      <ValueRow
        label={t('loads.haltingRate')}
        value={load.haltingRate > 0 ? formatMoney(load.haltingRate) : t('common.none')}
      />
    </RowGroup>
  );
}

/** @param {{ brokerage: import('../../api/generated/client').Brokerage }} props */
function BrokerageRows({ brokerage: { clientId, flatAmount, percent } }) {
  const { t } = useTranslation();
  const client = useClients().data?.find(({ id }) => id === clientId);
  const commission = flatAmount ? formatMoney(flatAmount) : percent ? `${percent}%` : t('common.none');
  return (
    <RowGroup>
      <ValueRow label={t('clients.client')} value={client?.name} />
      <ValueRow label={t('commissions.title')} note={t('commissions.private')} value={commission} />
    </RowGroup>
  );
}

/** @param {import('../../api/generated/client').Stop | null} [stop] */
function formatStop(stop) {
  return [stop?.address, stop?.contactName, stop?.contactPhone && formatPhone(stop.contactPhone)]
    .filter(Boolean)
    .join('\n');
}

/**
 * A load's price and terms. The server sends its stops, bill of lading and brokerage only to those who may see them.
 * @param {{ load: Load }} props
 */
export function LoadCharges({ load }) {
  const { t } = useTranslation();
  const details = {
    'loads.cargo': load.cargoType,
    'loads.movement': t(`movement.${load.movement}`),
    'loads.shippingLine': load.shippingLine,
    'loads.shipmentReference': load.shipmentReference,
    'loads.emptyReturn': [load.emptyReturnDepot, load.emptyReturnDate && formatDay(load.emptyReturnDate)]
      .filter(Boolean)
      .join(', '),
    'stops.pickup': formatStop(load.pickup),
    'stops.delivery': formatStop(load.delivery),
  };
  return (
    <>
      <PaymentTerms load={load} price={getBookNowPrice(load)} />
      {load.brokerage && <BrokerageRows brokerage={load.brokerage} />}
      <RowGroup>
        {Object.entries(details).map(([key, value]) =>
          value ? <ValueRow key={key} label={t(key)} value={value} /> : null,
        )}
      </RowGroup>
    </>
  );
}
