import { useTranslation } from 'react-i18next';
import { formatMoment } from '../lib/dates';
import { formatPlate } from '../lib/identifiers';
import { isActive, TRIP_STEPS } from '../lib/trips';
import { Timeline } from './Timeline';

/** @typedef {import('../api/generated/client').Trip} Trip */

/** @param {Trip} trip A driver's has no `account`. */
function isAdvancePaid({ account }) {
  return account?.advanceAmount > 0 && account.paidAmount >= account.advanceAmount;
}

/** @param {Trip} trip */
function describeNote(t, trip, event) {
  if (event.isPending) return t('outbox.notSent');
  if (event.kind === 'reassigned') return formatPlate(event.note);
  if (event.status === 'assigned' && isAdvancePaid(trip))
    return t('timeline.advancePaid', { amount: trip.account.advanceAmount });
  if (event.status === 'loaded' && trip.loadingConfirmedAt) return t('timeline.loadingConfirmed');
  if (event.status === 'delivered' && trip.pods[0])
    return t('pod.receivedBy', { name: trip.pods[0].receiverName });
  return event.note ?? (event.isTimeClamped ? t('timeline.timeAdjusted') : null);
}

/** @param {Trip} trip */
function deriveState(trip, event) {
  if (event.status === 'cancelled') return 'failed';
  if (event.kind === 'delay') return 'warning';
  return event.status === trip.status && isActive(trip) ? 'current' : 'done';
}

/**
 * What has happened on a trip, then the steps still to come.
 * @param {{ trip: Trip }} props
 */
export function TripTimeline({ trip }) {
  const { t } = useTranslation();
  const past = trip.events
    .filter((event) => event.kind !== 'loading_confirmed')
    .map((event) => ({
      id: event.id,
      state: deriveState(trip, event),
      title: t(`timeline.${event.status ?? event.kind}`),
      note: describeNote(t, trip, event),
      time: formatMoment(event.occurredAt),
    }));
  const upcomingSteps = isActive(trip) ? TRIP_STEPS.slice(TRIP_STEPS.indexOf(trip.status) + 1) : [];
  const upcoming = upcomingSteps.map((status) => ({
    id: status,
    state: 'upcoming',
    title: t(`timeline.${status}`),
  }));
  return <Timeline entries={[...past, ...upcoming]} />;
}
