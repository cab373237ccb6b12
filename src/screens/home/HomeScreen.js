import { useTranslation } from 'react-i18next';
import { InboxButton } from '../../components/InboxButton';
import { Notice } from '../../components/Notice';
import { Body, TabScreen } from '../../components/Screen';
import { Shortcuts } from '../../components/Shortcuts';
import { TripCard } from '../../components/TripCard';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useFirstTripPrompt } from '../../components/useFirstTripPrompt';
import { useHome } from '../../hooks/home';
import { useTrips } from '../../hooks/trips';
import { formatGreeting } from '../../lib/dates';
import { formatLane } from '../../lib/labels';
import { canCarryLoads, hasAnyRole } from '../../lib/roles';
import { openRecord, RECORD_TYPES } from '../../navigation/records';
import { useUser } from '../../session/sessionStore';
import { HomeFigures } from './HomeFigures';
import { HOME_SHORTCUTS } from './homeShortcuts';

const TRIP_COUNT = 3;

function openTask(navigation, task) {
  if (task.kind === 'assign_truck') navigation.navigate('AssignTruck', { tripId: task.recordId });
  else openRecord(navigation, task);
}

/** @param {{ home: import('../../api/generated/client').Home }} props */
function Tasks({ home: { tasks, counts }, navigation }) {
  const { t } = useTranslation();
  const needsVehicle = canCarryLoads(useUser()) && counts.vehicleCount === 0;
  if (tasks.length === 0 && !needsVehicle) return null;
  return (
    <Section title={t('home.needsYou')}>
      <RowGroup>
        {needsVehicle && (
          <ListRow
            icon="bus-outline"
            tone="warning"
            title={t('fleet.noVehiclesTitle')}
            subtitle={t('fleet.noVehiclesMessage')}
            onPress={() => navigation.navigate('Vehicle')}
          />
        )}
        {tasks.map((task) => (
          <ListRow
            key={`${task.kind}-${task.recordId}`}
            icon={RECORD_TYPES[task.recordType].icon}
            tone="warning"
            title={t(`tasks.${task.kind}`, { amount: task.amount })}
            subtitle={`${task.reference} · ${formatLane(task)}`}
            onPress={() => openTask(navigation, task)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

function ActiveTrips({ trips, navigation }) {
  const { t } = useTranslation();
  const empty = useFirstTripPrompt();
  return (
    <Section
      title={t('home.onTheRoad')}
      action={
        trips.items.length > 0 && { label: t('common.viewAll'), onPress: () => navigation.navigate('Trips') }
      }
    >
      <QueryView query={trips} isInline skeleton={<Skeleton cardCount={1} />}>
        {() =>
          trips.items.length === 0 ? (
            <EmptyState icon="navigate-outline" title={t('trips.emptyTitle.active')} {...empty} />
          ) : (
            trips.items.slice(0, TRIP_COUNT).map((trip) => <TripCard key={trip.id} trip={trip} />)
          )
        }
      </QueryView>
    </Section>
  );
}

export function HomeScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const home = useHome();
  const trips = useTrips({ phase: 'active' });
  return (
    <TabScreen eyebrow={user.org?.name} title={formatGreeting()} actions={<InboxButton />}>
      <QueryView query={home} skeleton={<Skeleton hasTiles cardCount={2} />}>
        {(data) => (
          <Body onRefresh={() => Promise.all([home.refetch(), trips.refetch()])}>
            {user.org && user.org.verifyStatus !== 'verified' && (
              <Notice
                tone="warning"
                icon="shield-outline"
                message={t(`home.verification.${user.org.verifyStatus}`)}
                action={
                  hasAnyRole(user, 'org_owner') && {
                    label: t('company.review'),
                    onPress: () => navigation.navigate('Company'),
                  }
                }
              />
            )}
            <HomeFigures home={data} navigation={navigation} />
            <Shortcuts shortcuts={HOME_SHORTCUTS.filter((shortcut) => shortcut.isShown(user))} />
            <Tasks home={data} navigation={navigation} />
            <ActiveTrips trips={trips} navigation={navigation} />
          </Body>
        )}
      </QueryView>
    </TabScreen>
  );
}
