import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Avatar } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { ContainerLabel, PlateLabel } from '../../components/labels';
import { Column, Row } from '../../components/layout';
import { MODE_ICONS } from '../../lib/legs';
import { callNumber } from '../../lib/links';
import { getCurrentLeg, isActive } from '../../lib/trips';

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TruckRow({ trip }) {
  const { t } = useTranslation();
  const leg = getCurrentLeg(trip);
  return (
    <Row gap="md">
      {leg.driverName ? <Avatar name={leg.driverName} /> : <IconTile name={MODE_ICONS[leg.mode]} />}
      <Column gap="xs" isFlexible>
        <Text weight="semibold">
          {leg.driverName ?? (leg.mode === 'road' ? t('trips.truckToBeAssigned') : t(`mode.${leg.mode}`))}
        </Text>
        {(leg.vehiclePlate || trip.containerNo) && (
          <Row isWrapping>
            {leg.vehiclePlate && <PlateLabel plate={leg.vehiclePlate} />}
            {trip.containerNo && <ContainerLabel number={trip.containerNo} />}
          </Row>
        )}
      </Column>
      {leg.driverPhone && isActive(trip) && (
        <IconButton
          icon="call-outline"
          label={t('common.call', { name: leg.driverName })}
          onPress={() => callNumber(leg.driverPhone)}
        />
      )}
    </Row>
  );
}
