import { useTranslation } from 'react-i18next';
import { showSuccess } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { useApiForm } from '../../components/form/useApiForm';
import { formatDay } from '../../lib/dates';
import { formatEquipment, formatLane } from '../../lib/labels';
import { formatMoney } from '../../lib/money';
import { PaymentTerms } from './LoadCharges';

/** A form whose success opens the booked trip, or the load when there are several. */
export function useBookingForm({ load, defaultValues, onSubmit, navigation }) {
  const { t } = useTranslation();
  return useApiForm({
    defaultValues,
    onSubmit,
    onSuccess({ trips }) {
      showSuccess(t('booking.confirmed', { count: trips.length }));
      if (trips.length === 1) navigation.replace('Trip', { tripId: trips[0].id });
      else navigation.popTo('Load', { loadId: load.id });
    },
  });
}

export function BookingTerms({ load, price, count, children }) {
  const { t } = useTranslation();
  return (
    <>
      <HeadlineCard
        label={t('booking.agreedPrice')}
        value={formatMoney(price * count)}
        note={`${formatLane(load)}\n${formatEquipment(load, count)} · ${t('trips.pickupOn', { day: formatDay(load.pickupDate) })}`}
      />
      {children}
      <PaymentTerms load={load} price={price} count={count} />
    </>
  );
}
