import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../components/LoadCard';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TripCard } from '../../components/TripCard';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { Tag } from '../../components/labels';
import { useReturnLoads } from '../../hooks/matches';
import { useTrips } from '../../hooks/trips';
import { getCityName } from '../../lib/labels';

function ReturnLoadList({ trip }) {
  const { t } = useTranslation();
  const city = getCityName(trip.destination);
  const renderItem = ({ load, savedKm, approachKm }) => (
    <LoadCard
      load={load}
      trailing={<Tag tone="success" label={t('returnLoads.saves', { distance: savedKm })} />}
    >
      <Text variant="caption">
        {t(approachKm > 0 ? 'returnLoads.approach' : 'returnLoads.pickupInCity', {
          distance: approachKm,
          city,
        })}
      </Text>
    </LoadCard>
  );
  return (
    <PagedList
      query={useReturnLoads(trip.id)}
      renderItem={renderItem}
      getKey={(item) => item.load.id}
      empty={{
        icon: 'return-down-back',
        title: t('returnLoads.emptyTitle'),
        message: t('returnLoads.emptyMessage', { city }),
      }}
    />
  );
}

function TripPicker({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('returnLoads.title')} subtitle={t('returnLoads.chooseTrip')}>
      <PagedList
        query={useTrips({ side: 'provider', phase: 'active' })}
        renderItem={(trip) => (
          <TripCard trip={trip} onPress={() => navigation.push('ReturnLoads', { tripId: trip.id })} />
        )}
        empty={{
          icon: 'return-down-back',
          title: t('trips.emptyTitle.active'),
          message: t('returnLoads.noTripMessage'),
          action: { label: t('market.title.loads'), onPress: () => navigation.goBack() },
        }}
      />
    </Screen>
  );
}

/** The return loads of `tripId`, or a choice of trip without it. */
export function ReturnLoadsScreen({ navigation, route }) {
  const { t } = useTranslation();
  if (!route.params?.tripId) return <TripPicker navigation={navigation} />;
  return (
    <TripScreenFrame title={t('returnLoads.title')} hasStaleNotice={false}>
      {(trip) => <ReturnLoadList trip={trip} />}
    </TripScreenFrame>
  );
}
