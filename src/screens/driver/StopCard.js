import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showError } from '../../components/feedback';
import { ContainerLabel, PlateLabel } from '../../components/labels';
import { Card, Column, Divider, Row } from '../../components/layout';
import { formatDay } from '../../lib/dates';
import { formatDistance, getCityName } from '../../lib/labels';
import { findNextStop } from '../../lib/legs';
import { callNumber, openDirections } from '../../lib/links';
import { describeCargo } from '../../lib/trips';
import { useUser } from '../../session/sessionStore';
import { ArrivalButton } from './ArrivalButton';

/**
 * Where the driver goes next: the pickup until the container is loaded, then the delivery.
 * @param {{ trip: import('../../api/generated/client').Trip }} props
 */
export function StopCard({ trip }) {
  const { t } = useTranslation();
  const { isLoaded, stop, city } = findNextStop(trip, useUser().id);
  const phone = stop.contactPhone ?? trip.shipperPhone;
  const details = [
    stop.address && !stop.address.includes(city.name) && getCityName(city),
    stop.contactName,
    stop === trip.delivery && formatDistance(trip.remainingKm ?? trip.distanceKm),
    stop === trip.pickup && formatDay(trip.pickupDate),
  ];
  return (
    <Card>
      <Column gap="sm">
        <Row justify="space-between" isWrapping>
          {trip.vehiclePlate && <PlateLabel plate={trip.vehiclePlate} />}
          {trip.containerNo && <ContainerLabel number={trip.containerNo} />}
        </Row>
        <Text variant="caption">{`${trip.cargoType} · ${describeCargo(trip)}`}</Text>
      </Column>
      <Divider />
      <Column>
        <Text variant="caption">{t(isLoaded ? 'driver.deliverTo' : 'driver.pickUpFrom')}</Text>
        <Text variant="figure">{stop.address ?? getCityName(city)}</Text>
        <Text color="secondary">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Row>
        <Button
          flex={1}
          variant="secondary"
          icon="navigate-outline"
          label={t('driver.directions')}
          onPress={() =>
            openDirections(city, stop.address).catch(() => showError({ code: 'no_app_for_link' }))
          }
        />
        {phone && (
          <Button
            flex={1}
            variant="secondary"
            icon="call-outline"
            label={t('driver.call')}
            onPress={() => callNumber(phone)}
          />
        )}
      </Row>
      <ArrivalButton trip={trip} />
    </Card>
  );
}
