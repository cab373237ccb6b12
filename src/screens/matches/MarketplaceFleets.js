import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrgLabel } from '../../components/OrgLabel';
import { PagedList } from '../../components/PagedList';
import { Toolbar } from '../../components/Screen';
import { useFleetPosts } from '../../hooks/matches';
import { FilterChips } from '../loads/FilterChips';
import { LaneFilter } from '../loads/LaneFilter';
import { FleetPostCard } from './FleetPostCard';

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
