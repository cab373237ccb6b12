import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { MapSheetLayout } from '../../components/MapSheetLayout';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TripCard } from '../../components/TripCard';
import { MapCanvas } from '../../components/map/RouteMap';
import { useNow } from '../../hooks/time';
import { useTrips } from '../../hooks/trips';
import { formatPlate } from '../../lib/identifiers';
import { deriveTrackingStatus } from '../../lib/trips';
import { colors } from '../../theme';

/** Every truck of the org that is in transit. */
export function LiveMapScreen({ navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const trips = useTrips({ phase: 'in_transit', limit: 100 });
  const { items, hasNextPage, isFetching, isError, fetchNextPage } = trips;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [hasNextPage, isFetching, isError, fetchNextPage]);

  const markers = items.map((trip) => ({
    id: trip.id,
    kind: 'truck',
    point: trip.lastPos ?? trip.origin,
    label: trip.vehiclePlate ? formatPlate(trip.vehiclePlate) : trip.reference,
    isStale: deriveTrackingStatus(trip, now) !== 'live',
    onPress: () => navigation.navigate('Trip', { tripId: trip.id }),
  }));
  const lines = items.map(({ id, origin, lastPos, destination }) => ({
    id,
    points: [origin, lastPos ?? origin, destination],
    color: colors.inputBorder,
    isDashed: true,
  }));
  const heading = (
    <Text role="heading" variant="figure">
      {t('liveMap.count', { count: items.length })}
    </Text>
  );
  const list = (
    <PagedList
      query={trips}
      header={items.length > 0 ? heading : undefined}
      renderItem={(trip) => <TripCard trip={trip} />}
      empty={{ icon: 'map-outline', title: t('liveMap.emptyTitle'), message: t('liveMap.emptyMessage') }}
    />
  );
  if (items.length === 0) return <Screen title={t('liveMap.title')}>{list}</Screen>;
  const fallback = <Text color="secondary">{t('liveMap.noMap')}</Text>;
  return (
    <MapSheetLayout
      renderMap={(props) => <MapCanvas lines={lines} markers={markers} fallback={fallback} {...props} />}
    >
      {list}
    </MapSheetLayout>
  );
}
