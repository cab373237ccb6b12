import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Avatar } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen, Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Segments } from '../../components/choices';
import { PlateLabel, Tag } from '../../components/labels';
import { Card, Row } from '../../components/layout';
import { CardRow } from '../../components/rows';
import { useDriverPages, useVehiclePages } from '../../hooks/fleet';
import { formatPhone } from '../../lib/identifiers';

function AvailabilityTag({ isBusy }) {
  const { t } = useTranslation();
  return <Tag tone={isBusy ? 'info' : 'success'} label={t(isBusy ? 'fleet.busy' : 'fleet.free')} />;
}

function VehicleList({ navigation }) {
  const { t } = useTranslation();
  const renderVehicle = (vehicle) => (
    <Card gap="sm" onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
      <Row justify="space-between">
        <PlateLabel plate={vehicle.plate} />
        <AvailabilityTag isBusy={vehicle.isBusy} />
      </Row>
      <Row>
        <Text weight="semibold" isFlexible>
          {t(`vehicleKind.${vehicle.kind}`)} · {t('units.tonnes', { weight: vehicle.capacityT })}
        </Text>
        <Text variant="caption">{vehicle.driverName ?? t('fleet.noDriver')}</Text>
      </Row>
    </Card>
  );
  return (
    <PagedList
      query={useVehiclePages()}
      renderItem={renderVehicle}
      empty={{
        icon: 'bus-outline',
        title: t('fleet.noVehiclesTitle'),
        message: t('fleet.noVehiclesMessage'),
      }}
    />
  );
}

function DriverList({ navigation }) {
  const { t } = useTranslation();
  const renderDriver = (driver) => (
    <CardRow
      leading={<Avatar name={driver.name} />}
      title={driver.name}
      subtitle={formatPhone(driver.phone)}
      trailing={
        driver.isLinked ? (
          <AvailabilityTag isBusy={driver.isBusy} />
        ) : (
          <Tag tone="warning" label={t('fleet.invited')} />
        )
      }
      onPress={() => navigation.navigate('Driver', { driverId: driver.id })}
    />
  );
  return (
    <PagedList
      query={useDriverPages()}
      renderItem={renderDriver}
      empty={{
        icon: 'people-outline',
        title: t('fleet.noDriversTitle'),
        message: t('fleet.noDriversMessage'),
      }}
    />
  );
}

export function FleetScreen({ navigation }) {
  const { t } = useTranslation();
  const [view, setView] = useState('vehicles');
  const isVehicles = view === 'vehicles';
  return (
    <Screen
      title={t('fleet.title')}
      actions={
        <IconButton
          icon="cloud-upload-outline"
          isPlain
          label={t('accountLinks.ImportVehicles')}
          onPress={() => navigation.navigate('ImportVehicles')}
        />
      }
    >
      <Toolbar>
        <Segments
          options={['vehicles', 'drivers'].map((value) => ({ value, label: t(`fleet.${value}`) }))}
          value={view}
          onChange={setView}
        />
      </Toolbar>
      {isVehicles ? <VehicleList navigation={navigation} /> : <DriverList navigation={navigation} />}
      <Footer>
        <Button
          icon="add"
          label={t(isVehicles ? 'fleet.addVehicle' : 'fleet.addDriver')}
          onPress={() => navigation.navigate(isVehicles ? 'Vehicle' : 'Driver')}
        />
      </Footer>
    </Screen>
  );
}
