import { useTranslation } from 'react-i18next';
import { EwayBillNotice } from '../../components/EwayBillNotice';
import { MapSheetLayout } from '../../components/MapSheetLayout';
import { OutboxNotice } from '../../components/OutboxNotice';
import { Body, Screen } from '../../components/Screen';
import { QueryView, Skeleton } from '../../components/states';
import { useTrip } from '../../hooks/trips';
import { DriverTripScreen } from '../driver/DriverTripScreen';
import { ShareButton } from './ShareButton';
import { TripActionBar } from './TripActionBar';
import { TripHeadline } from './TripHeadline';
import { TripMap } from './TripMap';
import { TripMenu } from './TripMenu';
import { TripRecords } from './TripRecords';

export function TripScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useTrip(route.params?.tripId);
  const trip = query.data;
  if (!trip) {
    return (
      <Screen title={t('trips.title')}>
        <QueryView query={query} skeleton={<Skeleton hasBanner />} />
      </Screen>
    );
  }
  if (!trip.account) return <DriverTripScreen />;
  return (
    <MapSheetLayout
      renderMap={(props) => <TripMap trip={trip} {...props} />}
      actions={
        <>
          <ShareButton trip={trip} />
          <TripMenu trip={trip} navigation={navigation} />
        </>
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <Body onRefresh={query.refetch}>
              <TripHeadline trip={trip} />
              <OutboxNotice />
              <EwayBillNotice trip={trip} />
              <TripRecords tripId={trip.id} />
            </Body>
            <TripActionBar trip={trip} navigation={navigation} />
          </>
        )}
      </QueryView>
    </MapSheetLayout>
  );
}
