import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { OrgLabel } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Footer, Screen, Toolbar } from '../../components/Screen';
import { Text } from '../../components/Text';
import { StatusTag } from '../../components/labels';
import { Card, Divider, Row } from '../../components/layout';
import { useFleetPosts, useOwnFleetPosts } from '../../hooks/matches';
import { formatLane } from '../../lib/labels';
import { FilterChips } from '../loads/FilterChips';
import { LaneFilter } from '../loads/LaneFilter';
import { FleetPostOverview } from './matchParts';

/** @param {{ post: import('../../api/generated/client').FleetPost }} props */
function FleetPostCard({ post, footer }) {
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

/** The Trailers side of the marketplace. */
export function MarketplaceFleets() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState({});
  const { origin, destination, ...rest } = filter;
  const posts = useFleetPosts({ ...rest, cityId: origin?.id, destinationCityId: destination?.id });
  const changeFilter = (changes) => setFilter({ ...filter, ...changes });
  const action = Object.values(filter).some(Boolean) && {
    label: t('market.clearFilters'),
    variant: 'secondary',
    onPress: () => setFilter({}),
  };
  return (
    <>
      <Toolbar>
        <LaneFilter origin={origin} destination={destination} onChange={changeFilter} />
        <FilterChips
          filter={filter}
          names={[origin && 'radius', 'size', 'availability', 'rate'].filter(Boolean)}
          onChange={changeFilter}
        />
      </Toolbar>
      <PagedList
        query={posts}
        renderItem={(post) => <FleetPostCard post={post} footer={<OrgLabel org={post.org} />} />}
        empty={{
          icon: 'bus-outline',
          title: t('fleetPosts.emptyTitle'),
          message: t(action ? 'market.noMatchMessage' : 'fleetPosts.emptyMessage'),
          action,
        }}
      />
    </>
  );
}

export function OwnFleetPostsScreen({ navigation }) {
  const { t } = useTranslation();
  const renderPost = (post) => (
    <FleetPostCard
      post={post}
      footer={
        <>
          <StatusTag type="fleetPost" status={post.status} />
          {post.status === 'available' && (
            <Text weight="semibold" color="accent">
              {t('matches.seeLoads')}
            </Text>
          )}
        </>
      }
    />
  );
  return (
    <Screen title={t('fleetPosts.ownTitle')}>
      <PagedList
        query={useOwnFleetPosts()}
        renderItem={renderPost}
        empty={{
          icon: 'bus-outline',
          title: t('fleetPosts.noOwnTitle'),
          message: t('fleetPosts.noOwnMessage'),
        }}
      />
      <Footer>
        <Button
          icon="add"
          label={t('fleetPosts.postTitle')}
          onPress={() => navigation.navigate('PostFleet')}
        />
      </Footer>
    </Screen>
  );
}
