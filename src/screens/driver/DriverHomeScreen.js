import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/InboxButton';
import { OutboxNotice } from '../../components/OutboxNotice';
import { Body, TabScreen } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useGatePasses } from '../../hooks/appointments';
import { useDriverTrips } from '../../hooks/driving';
import { useTrips } from '../../hooks/trips';
import { formatGreeting } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { useOutboxStore } from '../../outbox/outbox';
import { useUser } from '../../session/sessionStore';
import { Invitations } from '../account/Invitations';
import { DriverTrip } from './DriverTrip';

const DELIVERED_TRIPS = { side: 'driver', phase: 'delivered', limit: 3 };

function TripSection({ title, trips }) {
  const navigation = useNavigation();
  if (trips.length === 0) return null;
  return (
    <Section title={title}>
      {trips.map((trip) => (
        <TripCard
          key={trip.id}
          trip={trip}
          onPress={() => navigation.navigate('DriverTrip', { tripId: trip.id })}
        />
      ))}
    </Section>
  );
}

export function DriverHomeScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const query = useDriverTrips();
  // Caches the passes before the driver loses the network.
  useGatePasses();
  const hasUnsentItems = useOutboxStore((state) => state.items.length > 0);
  const [trip, ...laterTrips] = query.data ?? [];
  // Unloading is often paid for after the POD, so a delivered trip stays within reach for its expenses.
  const deliveredTrips = useTrips(DELIVERED_TRIPS).items;
  const deliveredSection = <TripSection title={t('driver.deliveredTrips')} trips={deliveredTrips} />;

  const renderTrip = () => (
    <DriverTrip key={trip.id} trip={trip} isInTab onRefresh={query.refetch}>
      <TripSection title={t('driver.nextTrips')} trips={laterTrips} />
      {deliveredSection}
    </DriverTrip>
  );
  const renderEmpty = () => (
    <Body onRefresh={query.refetch}>
      <OutboxNotice />
      <Invitations />
      <EmptyState icon="navigate-outline" title={t('driver.emptyTitle')} message={t('driver.emptyMessage')} />
      {deliveredSection}
    </Body>
  );
  return (
    <TabScreen
      eyebrow={trip ? t('driver.eyebrow', { reference: trip.reference }) : user.name}
      title={trip ? formatLane(trip) : formatGreeting()}
      actions={!trip && <InboxButton />}
    >
      <QueryView query={query} hasStaleNotice={!hasUnsentItems}>
        {trip ? renderTrip : renderEmpty}
      </QueryView>
    </TabScreen>
  );
}
