import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../hooks/time';
import { formatDay, formatMoment } from '../lib/dates';
import { formatDistance, formatEquipment, formatLane } from '../lib/labels';
import { computeProgress, deriveTrackingStatus, getCounterparty, isActive, isParty } from '../lib/trips';
import { Text } from './Text';
import { ProgressBar } from './figures';
import { PlateLabel, StatusTag, Tag } from './labels';
import { Card, Row } from './layout';

/** @typedef {import('../api/generated/client').TripSummary} TripSummary */

const INVOICE_TONES = {
  draft: 'neutral',
  submitted: 'warning',
  disputed: 'error',
  approved: 'info',
  paid: 'success',
};

/**
 * The trip's status, or what is wrong with its tracking.
 * @param {{ trip: TripSummary }} props
 */
export function TripTag({ trip }) {
  const { t } = useTranslation();
  const trackingStatus = deriveTrackingStatus(trip, useNow());
  if (['signal_lost', 'not_tracking'].includes(trackingStatus))
    return <Tag tone="warning" label={t(`tracking.${trackingStatus}`)} />;
  return <StatusTag type="trip" status={trip.status} />;
}

/** @param {TripSummary} trip */
function describeProgress(t, trip) {
  if (trip.status === 'in_transit' && trip.etaAt) {
    return [
      t('trips.distanceLeft', { distance: formatDistance(trip.remainingKm) }),
      t('trips.arrives', { time: formatMoment(trip.etaAt) }),
    ];
  }
  const counterparty = getCounterparty(trip);
  if (isActive(trip)) return [counterparty.name, t('trips.pickupOn', { day: formatDay(trip.pickupDate) })];
  return [
    counterparty.name,
    trip.agreedPrice
      ? t('trips.agreed', { amount: trip.agreedPrice })
      : formatDay(trip.deliveredAt ?? trip.pickupDate),
  ];
}

/**
 * Once a trip is delivered, what its parties follow is its invoice.
 * @param {{ trip: TripSummary }} props
 */
function CardTag({ trip }) {
  const { t } = useTranslation();
  if (trip.status !== 'delivered' || !isParty(trip)) return <TripTag trip={trip} />;
  const status = trip.invoiceStatus ?? 'draft';
  return <Tag tone={INVOICE_TONES[status]} label={t(`trips.invoiceTag.${status}`)} />;
}

/**
 * Memoized, so that one truck's position renders one card.
 * @param {{ trip: TripSummary }} props
 */
export const TripCard = memo(function TripCard({ trip, onPress }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leftText, rightText] = describeProgress(t, trip);
  return (
    <Card gap="sm" onPress={onPress ?? (() => navigation.navigate('Trip', { tripId: trip.id }))}>
      <Row justify="space-between" isWrapping>
        {trip.vehiclePlate ? (
          <PlateLabel plate={trip.vehiclePlate} />
        ) : (
          <Text variant="caption">{formatEquipment(trip)}</Text>
        )}
        <CardTag trip={trip} />
      </Row>
      <Text variant="heading">{formatLane(trip)}</Text>
      {trip.status === 'in_transit' && <ProgressBar fraction={computeProgress(trip)} />}
      <Row align="flex-start">
        <Text variant="caption" numberOfLines={2} isFlexible>
          {trip.reference} · {leftText}
        </Text>
        <Text variant="caption">{rightText}</Text>
      </Row>
    </Card>
  );
});
