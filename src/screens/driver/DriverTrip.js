import { useTranslation } from 'react-i18next';
import { EwayBillNotice } from '../../components/EwayBillNotice';
import { LegStepButton } from '../../components/LegStepButton';
import { Notice } from '../../components/Notice';
import { OutboxNotice } from '../../components/OutboxNotice';
import { Body, Footer } from '../../components/Screen';
import { TripExpenses } from '../../components/TripExpenses';
import { TripTimeline } from '../../components/TripTimeline';
import { Card } from '../../components/layout';
import { findOwnLeg } from '../../lib/legs';
import { isActive, isDrivenBy } from '../../lib/trips';
import { useLocationAccess } from '../../location/tracking';
import { useUser } from '../../session/sessionStore';
import { DriverActions } from './DriverActions';
import { LocationNotice } from './LocationNotice';
import { StopCard } from './StopCard';
import { enableLocation } from './enableLocation';

/**
 * A trip as its driver works it. Everything here works with no network.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function DriverTrip({ trip, isInTab, onRefresh, children }) {
  const user = useUser();
  const { t } = useTranslation();
  const access = useLocationAccess();
  const ownLeg = findOwnLeg(trip, user.id);
  return (
    <>
      <Body onRefresh={onRefresh}>
        <OutboxNotice />
        {trip.status === 'in_transit' && isDrivenBy(trip, user) && <LocationNotice />}
        <EwayBillNotice trip={trip} />
        {isActive(trip) && <StopCard trip={trip} />}
        <Card>
          <TripTimeline trip={trip} />
        </Card>
        <DriverActions trip={trip} />
        <TripExpenses trip={trip} />
        {children}
      </Body>
      {isActive(trip) && (
        <Footer isInTab={isInTab}>
          {ownLeg?.seq === trip.currentLegSeq ? (
            <LegStepButton trip={trip} variant="accent" isLarge onDeparture={() => enableLocation(access)} />
          ) : (
            <Notice message={t(ownLeg ? 'legs.awaitingContainer' : 'legs.ownLegDone')} />
          )}
        </Footer>
      )}
    </>
  );
}
