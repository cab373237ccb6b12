import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Body, Footer } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useLoadBids } from '../../hooks/bids';
import { useMatchingFleets } from '../../hooks/matches';
import { isListed } from '../../lib/loads';
import { LoadMatches, ReuseOptions } from '../matches/LoadMatches';
import { BidCard } from './BidCard';
import { LoadCharges } from './LoadCharges';
import { LoadHeader, LoadTrips } from './loadParts';

function BidList({ load, bids, matches, selectedBid, onSelect, onShowMatches }) {
  const { t } = useTranslation();
  const reason = isListed(load) ? (load.broadcast ? 'waiting' : 'notBroadcast') : 'closed';
  return (
    <QueryView query={bids} isInline skeleton={<Skeleton cardCount={2} />}>
      {(items) =>
        items.length === 0 ? (
          <EmptyState
            icon="pricetags-outline"
            title={t('bids.emptyTitle')}
            message={t(`bids.emptyMessage.${reason}`)}
            action={
              matches.length > 0 && {
                label: t('matches.seeFleets'),
                variant: 'secondary',
                onPress: onShowMatches,
              }
            }
          />
        ) : (
          items.map((bid) => (
            <BidCard
              key={bid.id}
              bid={bid}
              load={load}
              distanceKm={matches.find(({ fleet }) => fleet.vehicleId === bid.vehicleId)?.distanceKm}
              isSelected={bid === selectedBid}
              onPress={bid.status === 'active' ? () => onSelect(bid.id) : undefined}
            />
          ))
        )
      }
    </QueryView>
  );
}

/**
 * The route's `view` is the open segment, and its `bidId` the selected bid; by default that is the lowest.
 * @param {{ load: import('../../api/generated/client').Load }} props
 */
export function PosterView({ load, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { view: chosenView, bidId } = useRoute().params;
  const bids = useLoadBids(load.id);
  const matches = useMatchingFleets(load.id);
  const activeBids = bids.data?.filter((bid) => bid.status === 'active') ?? [];
  const selectedBid = activeBids.find((bid) => bid.id === bidId) ?? activeBids[0];
  const bidCount = isListed(load) ? activeBids.length : (bids.data?.length ?? 0);

  const views = [
    { value: 'bids', label: t('loads.view.bids', { number: bidCount }) },
    isListed(load) &&
      load.legs[0].mode === 'road' && {
        value: 'matches',
        label: t('matches.tab', { number: matches.items.length }),
      },
    load.bookedCount > 0 && { value: 'trips', label: t('loads.view.trips', { number: load.bookedCount }) },
    { value: 'charges', label: t('loads.view.charges') },
  ].filter(Boolean);
  const defaultView = load.status === 'booked' ? 'trips' : 'bids';
  const view = views.some(({ value }) => value === chosenView) ? chosenView : defaultView;
  return (
    <>
      <Body onRefresh={() => Promise.all([onRefresh(), bids.refetch(), matches.refetch()])}>
        <LoadHeader load={load} />
        <Segments options={views} value={view} onChange={(value) => navigation.setParams({ view: value })} />
        {view === 'matches' && <LoadMatches load={load} query={matches} />}
        {view === 'bids' && (
          <BidList
            load={load}
            bids={bids}
            selectedBid={selectedBid}
            matches={matches.items}
            onShowMatches={() => navigation.setParams({ view: 'matches' })}
            onSelect={(id) => navigation.setParams({ bidId: id })}
          />
        )}
        {view === 'trips' && <LoadTrips load={load} />}
        {view === 'charges' && <LoadCharges load={load} />}
        <ReuseOptions load={load} />
      </Body>
      {view === 'bids' && selectedBid && (
        <Footer>
          <Button
            label={t('bids.accept', { amount: selectedBid.amount })}
            onPress={() => navigation.navigate('AcceptBid', { loadId: load.id, bidId: selectedBid.id })}
          />
        </Footer>
      )}
      {!isListed(load) && (
        <Footer>
          <Button
            variant="secondary"
            icon="repeat"
            label={t('loads.repost')}
            onPress={() => navigation.navigate('PostLoad', { repostId: load.id })}
          />
        </Footer>
      )}
    </>
  );
}
