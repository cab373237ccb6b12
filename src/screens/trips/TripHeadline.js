import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { TripTag } from '../../components/TripCard';
import { ProgressBar } from '../../components/figures';
import { Column, Row } from '../../components/layout';
import { useNow } from '../../hooks/time';
import { formatAge, formatDay, formatDayAndTime, formatTime } from '../../lib/dates';
import { formatDistance, formatLane, getCityName } from '../../lib/labels';
import { computeProgress, estimateRestedArrival } from '../../lib/trips';

/** @typedef {import('../../api/generated/client').Trip} Trip */

/** @param {Trip} trip */
function describeHeadline(t, trip) {
  const cancellation =
    trip.status === 'cancelled' && trip.events.findLast(({ status }) => status === 'cancelled');
  if (cancellation) return [t('timeline.cancelled'), formatDayAndTime(cancellation.occurredAt)];
  if (trip.etaAt) return [t('trips.arrivesOn', { day: formatDay(trip.etaAt) }), formatTime(trip.etaAt)];
  if (trip.deliveredAt) return [t('timeline.delivered'), formatDayAndTime(trip.deliveredAt)];
  return [t('loads.pickupDate'), formatDay(trip.pickupDate)];
}

/** @param {{ trip: Trip }} props */
export function TripHeadline({ trip }) {
  const { t } = useTranslation();
  const now = useNow();
  const [label, value] = describeHeadline(t, trip);
  const restedArrival = estimateRestedArrival(trip);
  return (
    <Column gap="sm">
      <Column>
        <Row>
          <Text variant="label" isFlexible>
            {label} · {trip.reference}
          </Text>
          <TripTag trip={trip} />
        </Row>
        <Text role="heading" variant="title">
          {value}
        </Text>
        {restedArrival && <Text variant="caption">{t('trips.withRest', { arrival: restedArrival })}</Text>}
      </Column>
      {trip.etaAt && <ProgressBar fraction={computeProgress(trip)} />}
      <Row align="flex-start">
        <Text variant="caption" isFlexible>
          {trip.nearestTown
            ? t('trips.near', { town: getCityName(trip.nearestTown), age: formatAge(trip.lastPos.at, now) })
            : formatLane(trip)}
        </Text>
        <Text variant="caption">
          {trip.etaAt
            ? t('trips.distanceLeft', { distance: formatDistance(trip.remainingKm) })
            : formatDistance(trip.distanceKm)}
        </Text>
      </Row>
    </Column>
  );
}
