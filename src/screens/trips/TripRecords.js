import { memo } from 'react';
import { TripExpenses } from '../../components/TripExpenses';
import { TripTimeline } from '../../components/TripTimeline';
import { Divider } from '../../components/layout';
import { useTripRecords } from '../../hooks/trips';
import { TripContacts } from './TripContacts';
import { TripFollowUps } from './TripFollowUps';
import { TripLegs } from './TripLegs';
import { TripMoney } from './TripMoney';
import { TripPapers } from './TripPapers';
import { TruckRow } from './TruckRow';

/** Everything about a trip that stays the same while its truck moves. */
export const TripRecords = memo(function TripRecords({ tripId }) {
  const trip = useTripRecords(tripId);
  if (!trip) return null;
  return (
    <>
      <Divider />
      <TruckRow trip={trip} />
      <Divider />
      <TripLegs trip={trip} />
      <TripTimeline trip={trip} />
      <TripFollowUps trip={trip} />
      <TripPapers trip={trip} />
      <TripMoney trip={trip} />
      {trip.viewer.isProvider && <TripExpenses trip={trip} />}
      <TripContacts trip={trip} />
    </>
  );
});
