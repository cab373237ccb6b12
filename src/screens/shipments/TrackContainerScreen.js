import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { CarrierSheet } from '../../components/CarrierSheet';
import { Notice } from '../../components/Notice';
import { Body, Footer, Screen, Toolbar } from '../../components/Screen';
import { Row } from '../../components/layout';
import { CardRow, ListRow, RowGroup, Section, ValueRow } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { getDevice } from '../../device/currentDevice';
import { useTracking } from '../../hooks/shipments';
import { formatAge, formatDay, formatDayAndTime } from '../../lib/dates';
import { formatContainerNumber } from '../../lib/identifiers';
import { formatEquipment } from '../../lib/labels';
import { canPostLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { AlertsSheet } from './AlertsSheet';
import { EtaCard } from './EtaCard';
import { ReferenceSearch } from './ReferenceSearch';
import { ShipmentCard } from './ShipmentCard';
import { VoyageTimeline } from './VoyageTimeline';
import { describeArrival } from './arrival';

const MAX_ETA_CHANGE_COUNT = 6;

/** @typedef {{ tracking: import('../../api/generated/client').Tracking }} Props */

/** @param {Props} props */
function NoEvents({ tracking: { feedStatus, carrier }, onChooseLine, onRetry }) {
  const { t } = useTranslation();
  const isUnavailable = feedStatus === 'unavailable';
  const name = carrier?.name ?? t('track.theLine');
  return (
    <EmptyState
      icon={isUnavailable ? 'cloud-offline-outline' : 'boat-outline'}
      title={t(`feedStatus.${feedStatus}.title`, { name })}
      message={t(`feedStatus.${feedStatus}.message`, { name })}
      action={{
        variant: 'secondary',
        label: t(isUnavailable ? 'common.retry' : 'track.chooseLine'),
        onPress: isUnavailable ? onRetry : onChooseLine,
      }}
    />
  );
}

/** @param {Props} props */
function ShipmentDetails({ tracking, onChooseLine }) {
  const { t } = useTranslation();
  const { containers, carrier, etaHistory } = tracking;
  const [{ equipment, lastFreeDay }] = containers;
  return (
    <>
      {containers.length > 1 && (
        <Section title={t('track.containerCount', { count: containers.length })}>
          {containers.map((shipment) => (
            <ShipmentCard key={shipment.containerNo} shipment={shipment} />
          ))}
        </Section>
      )}
      {etaHistory.length > 1 && (
        <Section title={t('track.etaHistory')}>
          <RowGroup>
            {etaHistory.slice(-MAX_ETA_CHANGE_COUNT).map(({ eta, recordedAt }, index) => (
              <ValueRow
                key={index}
                label={t('track.asOf', { date: recordedAt })}
                value={formatDayAndTime(eta)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      <RowGroup>
        <ListRow
          icon="boat-outline"
          title={carrier?.name ?? t('track.chooseLine')}
          subtitle={equipment && formatEquipment(equipment)}
          onPress={onChooseLine}
        />
        {lastFreeDay && <ValueRow label={t('track.lastFreeDay')} value={formatDay(lastFreeDay)} />}
      </RowGroup>
    </>
  );
}

/** @param {Props} props */
function TrackingView({ tracking, onRefresh, navigation }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const chooseLine = () => setOpenSheet('line');
  const { reference, containers, feedStatus, updatedAt } = tracking;
  const hasEvents = tracking.events.length > 0;
  const isWatched = containers.some(({ id }) => id);
  const tripEvent = tracking.landEvents.findLast(({ tripId }) => tripId);
  const canBook = canPostLoads(useUser()) && hasEvents && !tripEvent && containers[0].stage !== 'returned';
  return (
    <>
      <Body onRefresh={onRefresh}>
        {hasEvents && feedStatus !== 'connected' && (
          <Notice tone="warning" message={t('track.storedEvents', { age: formatAge(updatedAt) })} />
        )}
        {hasEvents ? (
          <EtaCard tracking={tracking} />
        ) : (
          <NoEvents tracking={tracking} onChooseLine={chooseLine} onRetry={onRefresh} />
        )}
        <VoyageTimeline key={reference} tracking={tracking} />
        {tripEvent && (
          <CardRow
            icon="navigate-outline"
            title={t('payment.viewTrip', { reference: tripEvent.place })}
            onPress={() => navigation.navigate('Trip', { tripId: tripEvent.tripId })}
          />
        )}
        {hasEvents && <ShipmentDetails tracking={tracking} onChooseLine={chooseLine} />}
      </Body>
      {(tracking.isContainer || hasEvents) && (
        <Footer>
          <Row align="stretch">
            <Button
              flex={1}
              variant={canBook || isWatched ? 'secondary' : 'primary'}
              icon={isWatched ? 'notifications' : 'notifications-outline'}
              label={t(isWatched ? 'track.alertsOn' : 'track.getAlerts')}
              onPress={() => setOpenSheet('alerts')}
            />
            {canBook && (
              <Button
                flex={1}
                label={t('track.bookTrailer')}
                onPress={() => navigation.navigate('PostLoad', { shipmentReference: reference })}
              />
            )}
          </Row>
        </Footer>
      )}
      {openSheet === 'alerts' && <AlertsSheet tracking={tracking} onClose={closeSheet} />}
      {openSheet === 'line' && (
        <CarrierSheet onSelect={({ id }) => navigation.setParams({ carrierId: id })} onClose={closeSheet} />
      )}
    </>
  );
}

/** @param {Props} props */
function ShareButton({ tracking: { containers } }) {
  const { t } = useTranslation();
  const lines = containers.map(
    (shipment) => `${formatContainerNumber(shipment.containerNo)} · ${describeArrival(shipment)}`,
  );
  return (
    <IconButton
      icon="share-social-outline"
      isPlain
      label={t('track.share')}
      onPress={() => getDevice().shareText(lines.join('\n'))}
    />
  );
}

export function TrackContainerScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { reference, carrierId } = route.params ?? {};
  const query = useTracking(reference, carrierId);
  const isFound = query.data?.events.length > 0;
  const isInvalid = !reference || query.error?.status === 422;
  return (
    <Screen title={t('track.title')} actions={isFound && <ShareButton tracking={query.data} />}>
      <Toolbar>
        <ReferenceSearch
          key={reference}
          reference={reference}
          isFound={isFound}
          onSearch={(typed) => navigation.setParams({ reference: typed, carrierId: undefined })}
        />
      </Toolbar>
      {isInvalid ? (
        <EmptyState
          icon="search-outline"
          tone="warning"
          title={t('track.checkNumber')}
          message={t(`errors.${query.error?.code ?? 'tracking_reference_invalid'}`)}
        />
      ) : (
        <QueryView query={query} skeleton={<Skeleton hasBanner cardCount={2} />}>
          {(tracking) => (
            <TrackingView tracking={tracking} onRefresh={query.refetch} navigation={navigation} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}
