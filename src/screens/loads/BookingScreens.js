import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { HeadlineCard } from '../../components/figures';
import { FormBody } from '../../components/form/FormBody';
import { useApiForm } from '../../components/form/useApiForm';
import { PlateLabel } from '../../components/labels';
import { Column } from '../../components/layout';
import { RowGroup, ValueRow } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useAcceptBid, useLoadBids } from '../../hooks/bids';
import { useBookNow, useLoad } from '../../hooks/loads';
import { formatDay } from '../../lib/dates';
import { formatEquipment, formatLane } from '../../lib/labels';
import { getBookNowPrice } from '../../lib/loads';
import { applyPercent, formatMoney } from '../../lib/money';
import { toBrokerageInput } from '../brokers/BrokerageFields';
import { buildOfferValues, OfferFields, WithOfferData } from './OfferFields';

/** A form whose success opens the booked trip, or the load when there are several. */
function useBookingForm({ load, defaultValues, onSubmit, navigation }) {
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

function BookingTerms({ load, price, count, children }) {
  const { t } = useTranslation();
  const advance = applyPercent(price, load.advancePercent) * count;
  return (
    <>
      <HeadlineCard
        label={t('booking.agreedPrice')}
        value={formatMoney(price * count)}
        note={`${formatLane(load)} · ${formatEquipment(load, count)}`}
      />
      {children}
      <RowGroup>
        <ValueRow label={t('loads.pickupDate')} value={formatDay(load.pickupDate)} />
        <ValueRow label={t('loads.freightEach')} value={formatMoney(price)} />
        <ValueRow
          label={t('loads.advance')}
          note={t('loads.advanceNote', { percent: load.advancePercent })}
          value={formatMoney(advance)}
        />
        <ValueRow
          label={t('loads.balance')}
          note={t('loads.balanceNote')}
          value={formatMoney(price * count - advance)}
        />
        {load.haltingRate > 0 && (
          <ValueRow label={t('loads.haltingRate')} value={formatMoney(load.haltingRate)} />
        )}
      </RowGroup>
    </>
  );
}

function AcceptBidForm({ load, bid, navigation }) {
  const { t } = useTranslation();
  const acceptBid = useAcceptBid(bid.id);
  const form = useBookingForm({
    load,
    defaultValues: {},
    onSubmit: () => acceptBid.mutateAsync(),
    navigation,
  });
  return (
    <FormBody form={form} submitLabel={t('booking.confirm')}>
      <BookingTerms load={load} price={bid.amount} count={bid.containerCount}>
        <RowGroup>
          <ValueRow label={t('trips.provider')} value={bid.bidder.name} />
          {bid.vehiclePlate && (
            <ValueRow
              label={t('fleet.vehicle')}
              note={bid.containerCount > 1 && t('booking.otherTrucksLater')}
            >
              <Column>
                <PlateLabel plate={bid.vehiclePlate} />
              </Column>
            </ValueRow>
          )}
          {bid.vehiclePlate && (
            <ValueRow label={t('fleet.driver')} value={bid.driverName ?? t('trips.toBeAssigned')} />
          )}
        </RowGroup>
      </BookingTerms>
    </FormBody>
  );
}

export function AcceptBidScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { loadId, bidId } = route.params ?? {};
  const loadQuery = useLoad(loadId);
  const bidsQuery = useLoadBids(loadId);

  function renderBid(load, bids) {
    const bid = bids.find(({ id }) => id === bidId);
    if (bid) return <AcceptBidForm load={load} bid={bid} navigation={navigation} />;
    const action = { label: t('booking.seeBids'), onPress: () => navigation.goBack() };
    return (
      <EmptyState
        icon="pricetags-outline"
        tone="warning"
        title={t('booking.bidChangedTitle')}
        message={t('errors.bid_not_active')}
        action={action}
      />
    );
  }

  return (
    <Screen title={t('booking.title')} subtitle={loadQuery.data?.reference}>
      <QueryView query={loadQuery} hasStaleNotice={false}>
        {(load) => <QueryView query={bidsQuery}>{(bids) => renderBid(load, bids)}</QueryView>}
      </QueryView>
    </Screen>
  );
}

function BookNowForm({ load, vehicles, navigation }) {
  const { t } = useTranslation();
  const bookNow = useBookNow(load.id);
  const price = getBookNowPrice(load);
  const form = useBookingForm({
    load,
    defaultValues: buildOfferValues(load, vehicles),
    onSubmit: (values) =>
      bookNow.mutateAsync({
        ...values,
        brokerage: toBrokerageInput(values.brokerage),
        expectedVersion: load.version,
        expectedPrice: price,
      }),
    navigation,
  });
  return (
    <FormBody form={form} submitLabel={t('booking.confirm')}>
      <BookingTerms load={load} price={price} count={form.watch('containerCount')}>
        <OfferFields form={form} load={load} vehicles={vehicles} />
      </BookingTerms>
    </FormBody>
  );
}

export function BookNowScreen({ navigation, route }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.title')}>
      <WithOfferData loadId={route.params?.loadId}>
        {(data) => <BookNowForm {...data} navigation={navigation} />}
      </WithOfferData>
    </Screen>
  );
}
