import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { OrgLink } from '../../components/OrgLink';
import { Body, Footer } from '../../components/Screen';
import { Card, Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { useLoadBids } from '../../hooks/bids';
import { getBookNowPrice, isListed } from '../../lib/loads';
import { canCarryLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { BidCard } from './BidCard';
import { LoadCharges } from './LoadCharges';
import { LoadHeader, LoadTrips } from './loadParts';
import { useBidWithdrawal } from './useBidWithdrawal';

function OwnBid({ bid, load }) {
  const { t } = useTranslation();
  const withdrawal = useBidWithdrawal(bid);
  return (
    <Section title={t('bids.title')} action={withdrawal && { ...withdrawal, color: 'error' }}>
      <BidCard bid={bid} load={load} />
    </Section>
  );
}

/** @param {{ load: import('../../api/generated/client').Load }} props */
export function BidderView({ load, onRefresh }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const bids = useLoadBids(load.id);
  const ownBid = bids.data?.[0];
  const canOffer = isListed(load) && canCarryLoads(user) && load.posterOrgId !== user.orgId;
  return (
    <>
      <Body onRefresh={() => Promise.all([onRefresh(), bids.refetch()])}>
        <LoadHeader load={load} />
        <Card>
          <OrgLink org={load.poster} />
        </Card>
        {canOffer && load.viewerContract && (
          <Notice message={t('contracts.setsPrice', { amount: getBookNowPrice(load) })} />
        )}
        {canOffer && !load.broadcast && !load.viewerContract && <Notice message={t('loads.fixedPrice')} />}
        {ownBid && <OwnBid bid={ownBid} load={load} />}
        {load.bookedCount > 0 && <LoadTrips load={load} />}
        <Section title={t('loads.view.charges')}>
          <LoadCharges load={load} />
        </Section>
      </Body>
      {canOffer && (
        <Footer>
          <Row align="stretch">
            {load.broadcast && !load.viewerContract && (
              <Button
                flex={2}
                variant="secondary"
                label={t(ownBid?.status === 'active' ? 'bids.change' : 'bids.bid')}
                onPress={() => navigation.navigate('Bid', { loadId: load.id })}
              />
            )}
            <Button
              flex={3}
              label={t('booking.bookNow', { amount: getBookNowPrice(load) })}
              onPress={() => navigation.navigate('BookNow', { loadId: load.id })}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}
