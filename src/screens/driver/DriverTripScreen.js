import { useTranslation } from 'react-i18next';
import { TripScreenFrame } from '../../components/TripScreenFrame';
import { DriverTrip } from './DriverTrip';

export function DriverTripScreen() {
  const { t } = useTranslation();
  return <TripScreenFrame title={t('trips.title')}>{(trip) => <DriverTrip trip={trip} />}</TripScreenFrame>;
}
