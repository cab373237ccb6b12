import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { ProgressBar } from '../../components/figures';
import { Tag } from '../../components/labels';
import { Column, Row } from '../../components/layout';
import { formatDistance } from '../../lib/labels';
import { formatMoney } from '../../lib/money';

const GOOD_PERCENT = 80;

export function MatchTag({ score }) {
  const { t } = useTranslation();
  const percent = Math.round(score * 100);
  return (
    <Tag tone={percent >= GOOD_PERCENT ? 'success' : 'neutral'} label={t('matches.score', { percent })} />
  );
}

/**
 * The three parts of a match's score. `org` is the one whose rating counts.
 * @param {{ match: import('../../api/generated/client').MatchRank }} props
 */
export function MatchReasons({ match, org }) {
  const { t } = useTranslation();
  // Without a bid or an asking rate, the amount is the load's target price.
  const isOwnRate = match.load && match.amount !== match.load.targetPrice;
  const parts = [
    [
      t(match.hasBid ? 'matches.bid' : isOwnRate ? 'matches.ownPrice' : 'matches.price'),
      formatMoney(match.amount),
      match.priceFit,
    ],
    [t('matches.distance'), formatDistance(match.distanceKm), match.proximity],
    [
      t('matches.rating'),
      org.ratingCount > 0 ? `★ ${match.rating.toFixed(1)}` : t('matches.unrated'),
      match.rating / 5,
    ],
  ];
  return (
    <Column gap="sm">
      <Row gap="md" align="flex-end">
        {parts.map(([label, value, fraction]) => (
          <Column key={label} gap="xs" isFlexible>
            <Text variant="label">{label}</Text>
            <Text weight="semibold">{value}</Text>
            <ProgressBar fraction={fraction} />
          </Column>
        ))}
      </Row>
      {match.isPreferredLane && (
        <Text variant="caption" weight="medium" color="success">
          {t('matches.preferredLane')}
        </Text>
      )}
    </Column>
  );
}
