import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ReasonSheet } from '../../components/ReasonSheet';
import { ActionSheet } from '../../components/Sheet';
import { showSuccess } from '../../components/feedback';
import { useCancelTrip } from '../../hooks/trips';
import { getCounterparty, getCurrentLeg, hasReached, isActive, isParty } from '../../lib/trips';

const CANCELLATION_REASONS = ['cargoNotReady', 'vesselDelayed', 'breakdown', 'noTruck'];

function CancelTripSheet({ trip, onClose }) {
  const { t } = useTranslation();
  const cancelTrip = useCancelTrip(trip.id);
  const { paidAmount } = trip.account;
  return (
    <ReasonSheet
      title={t('trips.cancelTitle', { reference: trip.reference })}
      message={
        paidAmount > 0 ? t('trips.cancelRefundMessage', { amount: paidAmount }) : t('trips.cancelMessage')
      }
      suggestions={CANCELLATION_REASONS.map((reason) => t(`cancellationReason.${reason}`))}
      submitLabel={t('trips.cancel')}
      submitVariant="danger"
      onSubmit={(input) => cancelTrip.mutateAsync(input).then(() => showSuccess(t('trips.cancelled')))}
      onClose={onClose}
    />
  );
}

/** @param {{ trip: import('../../api/generated/client').Trip }} props */
export function TripMenu({ trip, navigation }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const { isShipper, isProvider, isAdmin } = trip.viewer;
  const counterparty = getCounterparty(trip);
  const openScreen = (name) => () => navigation.navigate(name, { tripId: trip.id });
  const canCancel = isActive(trip) && (isAdmin || !hasReached(trip, 'loaded'));
  const actions = [
    isProvider &&
      isActive(trip) && {
        icon: 'calendar-outline',
        title: t('appointment.book'),
        onPress: openScreen('BookAppointment'),
      },
    isProvider &&
      isActive(trip) &&
      getCurrentLeg(trip).mode === 'road' && {
        icon: 'swap-horizontal-outline',
        title: t('trips.changeTruck'),
        onPress: openScreen('AssignTruck'),
      },
    isProvider &&
      hasReached(trip, 'in_transit') && {
        icon: 'cloud-upload-outline',
        title: t('pod.upload'),
        onPress: openScreen('PodCapture'),
      },
    isParty(trip) && {
      icon: 'cube-outline',
      title: t('trips.viewLoad'),
      onPress: () => navigation.navigate('Load', { loadId: trip.loadId }),
    },
    isParty(trip) && {
      icon: 'business-outline',
      title: t('trips.viewProfile', { name: counterparty.name }),
      onPress: () => navigation.navigate('Profile', { orgId: counterparty.id }),
    },
    isShipper && {
      icon: 'repeat',
      title: t('loads.repost'),
      onPress: () => navigation.navigate('PostLoad', { repostId: trip.loadId }),
    },
    isParty(trip) && {
      icon: 'help-buoy-outline',
      title: t('support.aboutTrip'),
      onPress: () => navigation.navigate('SupportChat', { tripId: trip.id, reference: trip.reference }),
    },
    canCancel && {
      icon: 'close-circle-outline',
      tone: 'error',
      title: t('trips.cancel'),
      onPress: () => setOpenSheet('cancel'),
    },
  ];
  if (!actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' && <ActionSheet title={trip.reference} actions={actions} onClose={closeSheet} />}
      {openSheet === 'cancel' && <CancelTripSheet trip={trip} onClose={closeSheet} />}
    </>
  );
}
