import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PaymentRow } from '../../components/PaymentRow';
import { SharePapersRow } from '../../components/SharePapersRow';
import { StatusTag } from '../../components/labels';
import { ListRow, RowGroup, Section, ValueRow } from '../../components/rows';
import { usePayments } from '../../hooks/money';
import { formatDayAndTime } from '../../lib/dates';
import { formatEquipment, getCityName } from '../../lib/labels';
import { callNumber } from '../../lib/links';
import { formatMoney } from '../../lib/money';
import { describeDocuments } from '../../lib/trips';

/** @typedef {import('../../api/generated/client').Trip} Trip */

function ContactRow({ phone, name, ...row }) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      trailing={
        phone ? (
          <IconButton
            icon="call-outline"
            label={t('common.call', { name })}
            onPress={() => callNumber(phone)}
          />
        ) : undefined
      }
    />
  );
}

/** @param {{ trip: Trip }} props */
function MoneySection({ trip }) {
  const { t } = useTranslation();
  const { advanceAmount, paidAmount, pendingAmount, dueAmount } = trip.account;
  const isParty = trip.viewer.isShipper || trip.viewer.isProvider;
  const payments = usePayments(
    { tripId: trip.id },
    { enabled: isParty && paidAmount + pendingAmount > 0 },
  ).items;
  return (
    <Section title={t('trips.money')}>
      <RowGroup>
        <ValueRow label={t('booking.agreedPrice')} value={formatMoney(trip.agreedPrice)} />
        <ValueRow label={t('loads.advance')} value={formatMoney(advanceAmount)} />
        <ValueRow label={t('trips.paid')} value={formatMoney(paidAmount)} />
        {dueAmount !== 0 && (
          <ValueRow
            label={t(dueAmount > 0 ? 'trips.dueNow' : 'trips.refundDue')}
            value={formatMoney(Math.abs(dueAmount))}
            isTotal
          />
        )}
      </RowGroup>
      {payments.map((payment) => (
        <PaymentRow key={payment.id} payment={payment} />
      ))}
    </Section>
  );
}

/** @param {{ trip: Trip }} props */
function PapersSection({ trip, navigation }) {
  const { t } = useTranslation();
  const openScreen = (name) => () => navigation.navigate(name, { tripId: trip.id });
  const [pod] = trip.pods;
  return (
    <Section title={t('trips.papers')}>
      <RowGroup>
        {pod && (
          <ListRow
            icon="checkmark-done"
            tone="success"
            title={t('pod.title')}
            subtitle={`${pod.receiverName} · ${formatDayAndTime(pod.capturedAt)}`}
            onPress={openScreen('Pod')}
          />
        )}
        {trip.invoiceStatus && (
          <ListRow
            icon="receipt-outline"
            title={t('invoice.title')}
            trailing={<StatusTag type="invoice" status={trip.invoiceStatus} />}
            onPress={openScreen('Invoice')}
          />
        )}
        <ListRow
          icon="document-text-outline"
          title={t('documents.title')}
          subtitle={describeDocuments(trip)}
          onPress={openScreen('TripDocuments')}
        />
        <SharePapersRow trip={trip} />
      </RowGroup>
    </Section>
  );
}

/** @param {{ trip: Trip }} props */
function ContactsSection({ trip }) {
  const { t } = useTranslation();
  const otherSides = ['shipper', 'provider'].filter(
    (side) => !trip.viewer[side === 'shipper' ? 'isShipper' : 'isProvider'],
  );
  const stops = [
    ['pickup', trip.origin],
    ['delivery', trip.destination],
  ];
  return (
    <Section title={t('trips.details')}>
      <RowGroup>
        {otherSides.map((side) => (
          <ContactRow
            key={side}
            icon="business-outline"
            title={trip[side].name}
            subtitle={t(`trips.${side}`)}
            name={trip[side].name}
            phone={trip[`${side}Phone`]}
          />
        ))}
        {stops.map(([stop, city]) => (
          <ContactRow
            key={stop}
            icon={stop === 'pickup' ? 'radio-button-off-outline' : 'flag-outline'}
            title={`${t(`stops.${stop}`)} · ${getCityName(city)}`}
            subtitle={[trip[stop].address, trip[stop].contactName].filter(Boolean).join('\n')}
            name={trip[stop].contactName ?? t(`stops.${stop}`)}
            phone={trip[stop].contactPhone}
          />
        ))}
        <ListRow
          icon="cube-outline"
          title={trip.cargoType}
          subtitle={[formatEquipment(trip), t('units.tonnes', { weight: trip.weightT }), trip.shippingLine]
            .filter(Boolean)
            .join(' · ')}
        />
      </RowGroup>
    </Section>
  );
}

export function TripRecords({ trip, navigation }) {
  return (
    <>
      <PapersSection trip={trip} navigation={navigation} />
      <MoneySection trip={trip} />
      <ContactsSection trip={trip} />
    </>
  );
}
