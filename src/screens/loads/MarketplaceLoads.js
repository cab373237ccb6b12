import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../components/LoadCard';
import { PagedList } from '../../components/PagedList';
import { Toolbar } from '../../components/Screen';
import { Chip } from '../../components/choices';
import { useMarketplace } from '../../hooks/loads';
import { useOwnMatches } from '../../hooks/matches';
import { canCarryLoads } from '../../lib/roles';
import { useUser } from '../../session/sessionStore';
import { MatchTag } from '../matches/matchParts';
import { FilterChips } from './FilterChips';
import { LaneFilter } from './LaneFilter';

/** Memoized, because fetching a page renders the list three times while it scrolls. */
const ListedLoad = memo(function ListedLoad({ load, score }) {
  return <LoadCard load={load} trailing={score !== undefined && <MatchTag score={score} />} />;
});

export function MarketplaceLoads({ navigation }) {
  const { t } = useTranslation();
  const isCarrier = canCarryLoads(useUser());
  const matches = useOwnMatches({ enabled: isCarrier }).items;
  const [filter, setFilter] = useState({});
  const { origin, destination, ...rest } = filter;
  const loads = useMarketplace({ ...rest, originCityId: origin?.id, destinationCityId: destination?.id });
  const changeFilter = (changes) => setFilter({ ...filter, ...changes });
  const empty = Object.values(filter).some(Boolean)
    ? {
        title: t('market.noMatchTitle'),
        message: t('market.noMatchMessage'),
        action: { label: t('market.clearFilters'), variant: 'secondary', onPress: () => setFilter({}) },
      }
    : { title: t('market.emptyTitle'), message: t('market.emptyMessage') };
  const renderLoad = (load) => (
    <ListedLoad load={load} score={matches.find(({ id }) => id === load.id)?.score} />
  );
  return (
    <>
      <Toolbar>
        <LaneFilter origin={origin} destination={destination} onChange={changeFilter} />
        <FilterChips
          filter={filter}
          names={[(origin || destination) && 'radius', 'size', 'date', 'price'].filter(Boolean)}
          onChange={changeFilter}
        >
          {isCarrier && (
            <Chip label={t('returnLoads.title')} onPress={() => navigation.navigate('ReturnLoads')} />
          )}
          {isCarrier && (
            <Chip
              label={t('savedLanes.title')}
              icon="notifications-outline"
              onPress={() => navigation.navigate('SavedLanes')}
            />
          )}
        </FilterChips>
      </Toolbar>
      <PagedList query={loads} renderItem={renderLoad} empty={{ icon: 'storefront-outline', ...empty }} />
    </>
  );
}
