import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Body, Footer } from '../../components/Screen';
import { Segments } from '../../components/choices';
import { EmptyState, QueryView, Skeleton } from '../../components/states';
import { useLoadBids } from '../../hooks/bids';
import { isListed } from '../../lib/loads';
import { BidCard } from './BidCard';
import { LoadCharges, LoadHeader, LoadTrips } from './loadParts';

function BidList({ load, bids, selectedBid, onSelect }) {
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
          />
        ) : (
          items.map((bid) => (
            <BidCard
              key={bid.id}
              bid={bid}
              load={load}
              isSelected={bid === selectedBid}
              onPress={bid.status === 'active' ? () => onSelect(bid.id) : undefined}
            />
          ))
        )
      }
    </QueryView>
  );
}

/** @param {{ load: import('../../api/generated/client').Load }} props */
export function PosterView({ load, navigation }) {
  const { t } = useTranslation();
  const bids = useLoadBids(load.id);
  const [chosenView, setChosenView] = useState(null);
  const [selectedBidId, setSelectedBidId] = useState(null);
  const view = chosenView ?? (load.status === 'booked' ? 'trips' : 'bids');
  const activeBids = bids.data?.filter((bid) => bid.status === 'active') ?? [];
  const selectedBid = activeBids.find((bid) => bid.id === selectedBidId) ?? activeBids[0];

  const views = [
    { value: 'bids', label: t('loads.view.bids', { number: activeBids.length }) },
    load.bookedCount > 0 && { value: 'trips', label: t('loads.view.trips', { number: load.bookedCount }) },
    { value: 'charges', label: t('loads.view.charges') },
  ];
  return (
    <>
      <Body onRefresh={bids.refetch}>
        <LoadHeader load={load} />
        <Segments options={views.filter(Boolean)} value={view} onChange={setChosenView} />
        {view === 'bids' && (
          <BidList load={load} bids={bids} selectedBid={selectedBid} onSelect={setSelectedBidId} />
        )}
        {view === 'trips' && <LoadTrips load={load} />}
        {view === 'charges' && <LoadCharges load={load} />}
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
