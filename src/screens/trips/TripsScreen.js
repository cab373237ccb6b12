import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { TabScreen, Toolbar } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { Segments } from '../../components/choices';
import { useFirstTripPrompt } from '../../components/useFirstTripPrompt';
import { useTrips } from '../../hooks/trips';
import { useUser } from '../../session/sessionStore';

const PHASES = ['active', 'delivered', 'finished'];

export function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const [phase, setPhase] = useState('active');
  const trips = useTrips({ phase });
  const firstTripPrompt = useFirstTripPrompt();
  return (
    <TabScreen
      eyebrow={user.org?.name}
      title={t('tabs.Trips')}
      actions={
        <IconButton
          icon="map-outline"
          label={t('liveMap.title')}
          onPress={() => navigation.navigate('LiveMap')}
        />
      }
    >
      <Toolbar>
        <Segments
          options={PHASES.map((value) => ({ value, label: t(`trips.phase.${value}`) }))}
          value={phase}
          onChange={setPhase}
        />
      </Toolbar>
      <PagedList
        query={trips}
        renderItem={(trip) => <TripCard trip={trip} />}
        empty={{ icon: 'navigate-outline', title: t(`trips.emptyTitle.${phase}`), ...firstTripPrompt }}
      />
    </TabScreen>
  );
}
