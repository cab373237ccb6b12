import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { toDetailValues } from '../../components/form/ContainerDetailFields';
import { DateField } from '../../components/form/DateField';
import { FormBody } from '../../components/form/FormBody';
import { VehicleField, WithVehicles } from '../../components/form/VehicleField';
import { SelectField } from '../../components/form/choiceFields';
import { useApiForm } from '../../components/form/useApiForm';
import { EmptyState, QueryView } from '../../components/states';
import { useAppointment, useSaveAppointment } from '../../hooks/appointments';
import { useDrivers } from '../../hooks/fleet';
import { useTrip } from '../../hooks/trips';
import { formatDayAndTime, toIndiaDate } from '../../lib/dates';
import { hasReached } from '../../lib/trips';
import { PurposeFields, SlotField, toPurposeInput, YardField } from './bookingFields';

const MAX_NOTICE_DAYS = 59;

/** @param {import('../../api/generated/client').Trip} trip */
function draftFromTrip(trip) {
  const { id, vehicleId, driverId, containerNo, shippingLine, cargoType } = trip;
  return {
    tripId: id,
    vehicleId,
    driverId,
    containerNo,
    appointmentType: hasReached(trip, 'loaded') ? 'drop' : 'pickup',
    container: {
      size: trip.containerSize,
      type: trip.containerType,
      shippingLine,
      customer: trip.shipper.name,
      cargoType,
      billOfLading: trip.shipmentReference,
    },
  };
}

/** @param {{ draft: Partial<import('../../api/generated/client').Appointment> }} props */
function BookingForm({ draft, vehicles, drivers, navigation }) {
  const { t } = useTranslation();
  const saveAppointment = useSaveAppointment(draft.id);
  const bookedSlot = draft.status === 'booked' ? draft.slotStart : null;
  const form = useApiForm({
    defaultValues: {
      yard: draft.id ? { id: draft.yardId, name: draft.yardName } : null,
      date: toIndiaDate(bookedSlot ?? undefined),
      slotStart: bookedSlot,
      vehicleId: draft.vehicleId ?? null,
      driverId: draft.driverId ?? null,
      appointmentType: draft.appointmentType ?? 'drop',
      containerNo: draft.containerNo ?? '',
      container: toDetailValues(draft.container),
    },
    onSubmit: ({ yard, slotStart, vehicleId, driverId, ...purpose }) =>
      saveAppointment.mutateAsync({
        yardId: yard.id,
        tripId: draft.tripId,
        slotStart,
        vehicleId,
        driverId,
        ...toPurposeInput(purpose),
      }),
    onSuccess({ id, slotStart }) {
      showSuccess(t('appointment.booked', { time: formatDayAndTime(slotStart) }));
      if (draft.id) navigation.goBack();
      else navigation.replace('Appointment', { appointmentId: id });
    },
  });
  const [yard, date] = form.watch(['yard', 'date']);
  function selectUsualDriver(vehicleId) {
    const { driverId } = vehicles.find(({ id }) => id === vehicleId);
    if (driverId) form.setValue('driverId', driverId, { shouldValidate: true });
  }
  return (
    <FormBody form={form} submitLabel={t(draft.id ? 'common.saveChanges' : 'appointment.confirm')}>
      {!draft.id && <YardField form={form} />}
      <DateField
        form={form}
        name="date"
        label={t('appointment.date')}
        minDate={toIndiaDate()}
        maxDate={toIndiaDate(undefined, MAX_NOTICE_DAYS)}
      />
      {yard && <SlotField form={form} yardId={yard.id} date={date} bookedSlot={bookedSlot} />}
      <VehicleField
        form={form}
        vehicles={vehicles}
        currentVehicleId={draft.vehicleId}
        onSelect={selectUsualDriver}
      />
      <SelectField
        form={form}
        name="driverId"
        label={t('fleet.driver')}
        options={drivers.map(({ id, name }) => ({ value: id, label: name }))}
      />
      <PurposeFields form={form} />
    </FormBody>
  );
}

function FleetBookingForm({ draft, navigation }) {
  const { t } = useTranslation();
  const query = useDrivers();
  const addDriver = { label: t('fleet.addDriver'), onPress: () => navigation.navigate('Driver') };
  return (
    <WithVehicles>
      {(vehicles) => (
        <QueryView query={query} hasStaleNotice={false}>
          {(drivers) =>
            drivers.length > 0 ? (
              <BookingForm draft={draft} vehicles={vehicles} drivers={drivers} navigation={navigation} />
            ) : (
              <EmptyState
                icon="people-outline"
                title={t('fleet.noDriversTitle')}
                message={t('fleet.noDriversMessage')}
                action={addDriver}
              />
            )
          }
        </QueryView>
      )}
    </WithVehicles>
  );
}

function TripBookingForm({ tripId, navigation }) {
  return (
    <QueryView query={useTrip(tripId)} isFreshRequired>
      {(trip) => <FleetBookingForm draft={draftFromTrip(trip)} navigation={navigation} />}
    </QueryView>
  );
}

/** Changes `appointmentId`, books for `tripId`, or with neither books from scratch. */
export function BookAppointmentScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { appointmentId, tripId } = route.params ?? {};
  const query = useAppointment(appointmentId);
  const renderForm = (draft) => <FleetBookingForm draft={draft} navigation={navigation} />;
  return (
    <Screen
      title={t(appointmentId ? 'appointment.reschedule' : 'appointment.book')}
      subtitle={query.data?.yardName}
    >
      {appointmentId && (
        <QueryView query={query} isFreshRequired>
          {renderForm}
        </QueryView>
      )}
      {!appointmentId &&
        (tripId ? <TripBookingForm tripId={tripId} navigation={navigation} /> : renderForm({}))}
    </Screen>
  );
}
