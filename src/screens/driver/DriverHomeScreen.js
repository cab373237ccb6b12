import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/InboxButton';
import { OutboxNotice } from '../../components/OutboxNotice';
import { Body, TabScreen } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useGatePasses } from '../../hooks/appointments';
import { useDriverTrips } from '../../hooks/driving';
import { formatGreeting } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { useOutboxStore } from '../../outbox/outbox';
import { useUser } from '../../session/sessionStore';
import { Invitations } from '../account/Invitations';
import { DriverTrip } from './DriverTrip';

export function DriverHomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const query = useDriverTrips();
  // Caches the passes before the driver loses the network.
  useGatePasses();
  const hasUnsentItems = useOutboxStore((state) => state.items.length > 0);
  const [trip, ...laterTrips] = query.data ?? [];

  const renderTrip = () => (
    <DriverTrip key={trip.id} trip={trip} isInTab onRefresh={query.refetch}>
      {laterTrips.length > 0 && (
        <Section title={t('driver.nextTrips')}>
          {laterTrips.map((later) => (
            <TripCard
              key={later.id}
              trip={later}
              onPress={() => navigation.navigate('DriverTrip', { tripId: later.id })}
            />
          ))}
        </Section>
      )}
    </DriverTrip>
  );
  const renderEmpty = () => (
    <Body onRefresh={query.refetch}>
      <OutboxNotice />
      <Invitations />
      <EmptyState icon="navigate-outline" title={t('driver.emptyTitle')} message={t('driver.emptyMessage')} />
    </Body>
  );
  return (
    <TabScreen
      eyebrow={trip ? t('driver.eyebrow', { reference: trip.reference }) : user.name}
      title={trip ? formatLane(trip) : formatGreeting()}
      actions={<InboxButton />}
    >
      <QueryView query={query} hasStaleNotice={!hasUnsentItems}>
        {trip ? renderTrip : renderEmpty}
      </QueryView>
    </TabScreen>
  );
}
