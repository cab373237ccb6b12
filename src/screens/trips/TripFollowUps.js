import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CardRow } from '../../components/rows';
import { useCommissions, useIsBroker } from '../../hooks/brokers';
import { useReturnLoads } from '../../hooks/matches';
import { getCityName } from '../../lib/labels';
import { hasReached, isActive, isParty } from '../../lib/trips';
import { CommissionCard } from '../brokers/CommissionCard';
import { TripReviews } from '../community/TripReviews';

function ReturnLoadsRow({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { items } = useReturnLoads(trip.id);
  if (items.length === 0) return null;
  return (
    <CardRow
      icon="return-down-back"
      tone="success"
      title={t('returnLoads.count', { count: items.length, city: getCityName(trip.destination) })}
      subtitle={t('returnLoads.bestSaving', { distance: items[0].savedKm })}
      onPress={() => navigation.navigate('ReturnLoads', { tripId: trip.id })}
    />
  );
}

/**
 * What a party can do beyond the trip itself: a load for the way back, a commission, and a review.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function TripFollowUps({ trip }) {
  const [commission] = useCommissions({ tripId: trip.id }, { enabled: useIsBroker() && isParty(trip) }).items;
  return (
    <>
      {trip.viewer.isProvider && isActive(trip) && <ReturnLoadsRow trip={trip} />}
      {commission && <CommissionCard commission={commission} />}
      {isParty(trip) && hasReached(trip, 'delivered') && <TripReviews trip={trip} />}
    </>
  );
}
