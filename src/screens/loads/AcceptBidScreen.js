import { useTranslation } from 'react-i18next';
import { OrgLink } from '../../components/OrgLink';
import { Screen } from '../../components/Screen';
import { FormBody } from '../../components/form/FormBody';
import { PlateLabel } from '../../components/labels';
import { Card, Column } from '../../components/layout';
import { RowGroup, ValueRow } from '../../components/rows';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useAcceptBid, useLoadBids } from '../../hooks/bids';
import { useLoad } from '../../hooks/loads';
import { BookingTerms, useBookingForm } from './bookingParts';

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
        <Card>
          <OrgLink org={bid.bidder} />
        </Card>
        {bid.vehiclePlate && (
          <RowGroup>
            <ValueRow
              label={t('fleet.vehicle')}
              note={bid.containerCount > 1 && t('booking.otherTrucksLater')}
            >
              <Column>
                <PlateLabel plate={bid.vehiclePlate} />
              </Column>
            </ValueRow>
            <ValueRow label={t('fleet.driver')} value={bid.driverName ?? t('trips.toBeAssigned')} />
          </RowGroup>
        )}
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
      <QueryView query={loadQuery} hasStaleNotice={false} skeleton={<Skeleton hasBanner cardCount={2} />}>
        {(load) => <QueryView query={bidsQuery}>{(bids) => renderBid(load, bids)}</QueryView>}
      </QueryView>
    </Screen>
  );
}
