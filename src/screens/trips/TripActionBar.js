import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { LegStepButton } from '../../components/LegStepButton';
import { Footer } from '../../components/Screen';
import { runMutation } from '../../components/feedback';
import { useConfirmLoading } from '../../hooks/trips';
import { computePayableAmount } from '../../lib/invoices';
import { getCurrentLeg, hasReached, isActive } from '../../lib/trips';
import { ReinstateBar } from '../admin/ReinstateBar';

/** @typedef {import('../../api/generated/client').Trip} Trip */

/**
 * The viewer's next job on a trip, if any, and the screen that does it.
 * @param {Trip} trip
 */
function findNextAction(trip) {
  const { viewer, invoiceStatus } = trip;
  const leg = getCurrentLeg(trip);
  const amount = computePayableAmount(trip);
  if (viewer.isProvider && isActive(trip) && leg.mode === 'road' && !leg.driverId)
    return { name: 'assignTruck', screen: 'AssignTruck' };
  if (viewer.isProvider && isActive(trip) && leg.mode !== 'road') return { name: 'legStep' };
  if (viewer.isDriver && isActive(trip)) return { name: 'drive', screen: 'DriverTrip' };
  if (viewer.isProvider && trip.status === 'delivered' && [null, 'draft'].includes(invoiceStatus))
    return { name: 'makeInvoice', screen: 'Invoice' };
  if (viewer.isProvider && amount > 0) return { name: 'refund', screen: 'Pay', amount };
  if (viewer.isProvider && invoiceStatus === 'disputed') return { name: 'openInvoice', screen: 'Invoice' };
  if (!viewer.isShipper || trip.status === 'cancelled' || trip.status === 'closed') return null;
  if (invoiceStatus) return { name: 'openInvoice', screen: 'Invoice' };
  if (hasReached(trip, 'loaded') && !trip.loadingConfirmedAt) return { name: 'confirmLoading' };
  const variant = trip.loadingConfirmedAt ? 'primary' : 'secondary';
  return amount > 0 ? { name: 'payAdvance', screen: 'Pay', amount, variant } : null;
}

/** @param {{ trip: Trip }} props */
export function TripActionBar({ trip, navigation }) {
  const { t } = useTranslation();
  const confirmLoading = useConfirmLoading(trip.id);
  const action = findNextAction(trip);
  if (trip.viewer.isAdmin && trip.status === 'cancelled') return <ReinstateBar trip={trip} />;
  if (!action) return null;
  if (action.name === 'legStep')
    return (
      <Footer>
        <LegStepButton trip={trip} />
      </Footer>
    );

  function runAction() {
    if (action.screen) return navigation.navigate(action.screen, { tripId: trip.id });
    const question = {
      title: t('trips.confirmLoadingTitle'),
      message: t('trips.confirmLoadingMessage', { amount: trip.account.advanceAmount }),
      confirmLabel: t('common.confirm'),
    };
    return runMutation(confirmLoading, { question, successMessage: t('trips.loadingConfirmed') });
  }

  return (
    <Footer>
      <Button
        variant={action.variant}
        label={t(`trips.action.${action.name}`, { amount: action.amount })}
        isPending={confirmLoading.isPending}
        onPress={runAction}
      />
    </Footer>
  );
}
