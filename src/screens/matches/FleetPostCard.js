import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { Facts, PlateLabel } from '../../components/labels';
import { Card, Column, Divider, Row } from '../../components/layout';
import { formatDay, toIndiaDate } from '../../lib/dates';
import { formatLane, getCityName } from '../../lib/labels';
import { formatMoney } from '../../lib/money';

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

/** @param {{ post: import('../../api/generated/client').FleetPost }} props */
export function FleetPostCard({ post, footer }) {
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('FleetPost', { postId: post.id })}>
      <FleetPostOverview post={post} />
      {post.lanes.length > 0 && (
        <Text variant="caption" numberOfLines={2}>
          {post.lanes.map(formatLane).join(', ')}
        </Text>
      )}
      <Divider />
      <Row justify="space-between">{footer}</Row>
    </Card>
  );
}
