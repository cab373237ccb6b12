import { useTranslation } from 'react-i18next';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { PlateLabel, StatusTag } from '../../components/labels';
import { Card, Column, Row } from '../../components/layout';
import { formatTimeLeft } from '../../lib/dates';
import { formatMoney } from '../../lib/money';

function PriceDifference({ amount }) {
  const { t } = useTranslation();
  if (amount === 0) return <Text variant="caption">{t('bids.atTarget')}</Text>;
  return (
    <Text
      variant="caption"
      weight={amount < 0 ? 'semibold' : 'regular'}
      color={amount < 0 ? 'success' : 'secondary'}
    >
      {t(amount < 0 ? 'bids.under' : 'bids.over', { amount: Math.abs(amount) })}
    </Text>
  );
}

/**
 * `distanceKm` is from the pickup to the bid's trailer, if that is posted.
 * @param {{ bid: import('../../api/generated/client').Bid, load: import('../../api/generated/client').Load }} props
 */
export function BidCard({ bid, load, distanceKm, isSelected, onPress }) {
  const { t } = useTranslation();
  const terms = [
    load.count > 1 && t('loads.containerCount', { count: bid.containerCount }),
    distanceKm !== undefined && t('bids.distanceAway', { distance: distanceKm }),
    t('bids.validFor', { duration: formatTimeLeft(bid.validUntil) }),
  ];
  return (
    <Card
      isSelected={isSelected}
      role={onPress && 'radio'}
      aria-checked={onPress && isSelected}
      onPress={onPress}
    >
      <Row gap="md">
        <Avatar name={bid.bidder.name} />
        <OrgLabel org={bid.bidder} isProminent />
        <Column align="flex-end" style={{ flexGrow: 1 }}>
          <Text variant="figure">{formatMoney(bid.amount)}</Text>
          <PriceDifference amount={bid.amount - load.targetPrice} />
        </Column>
      </Row>
      <Row justify="space-between" isWrapping>
        {bid.vehiclePlate && <PlateLabel plate={bid.vehiclePlate} />}
        {bid.status === 'active' ? (
          <Text variant="caption">{terms.filter(Boolean).join(' · ')}</Text>
        ) : (
          <StatusTag type="bid" status={bid.status} />
        )}
      </Row>
    </Card>
  );
}
