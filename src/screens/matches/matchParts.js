import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar, OrgLabel } from '../../components/OrgLabel';
import { Text } from '../../components/Text';
import { ProgressBar } from '../../components/figures';
import { Facts, PlateLabel, Tag } from '../../components/labels';
import { Column, Row, Tappable } from '../../components/layout';
import { formatDay, toIndiaDate } from '../../lib/dates';
import { formatDistance, getCityName } from '../../lib/labels';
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
  const parts = [
    [
      t(match.hasBid ? 'matches.bid' : match.load ? 'matches.ownPrice' : 'matches.price'),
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

/** An org that opens its profile. */
export function OrgLink({ org, trailing }) {
  const navigation = useNavigation();
  return (
    <Tappable onPress={() => navigation.navigate('Profile', { orgId: org.id })}>
      <Row gap="md">
        <Avatar name={org.name} />
        <Column isFlexible>
          <OrgLabel org={org} isProminent />
        </Column>
        {trailing}
      </Row>
    </Tappable>
  );
}

/** @param {{ post: import('../../api/generated/client').FleetPost }} props */
export function FleetPostOverview({ post }) {
  const { t } = useTranslation();
  const availability =
    post.availableFrom <= toIndiaDate()
      ? t('fleetPosts.freeNow')
      : t('fleetPosts.freeFrom', { day: formatDay(post.availableFrom) });
  return (
    <>
      <Row align="flex-start">
        <Column gap="xs" isFlexible>
          <Text variant="heading">
            {getCityName(post.city)} <Text variant="caption">{post.city.stateCode}</Text>
          </Text>
          <PlateLabel plate={post.vehiclePlate} />
        </Column>
        <Column align="flex-end" gap="xs">
          {post.askingRatePerKm && <Text variant="figure">{formatMoney(post.askingRatePerKm)}</Text>}
          <Text variant="caption">
            {t(post.askingRatePerKm ? 'fleetPosts.perKm' : 'fleetPosts.openToOffers')}
          </Text>
        </Column>
      </Row>
      <Facts
        items={[
          t(`vehicleKind.${post.vehicleKind}`),
          t('units.tonnes', { weight: post.capacityT }),
          availability,
        ]}
      />
    </>
  );
}
