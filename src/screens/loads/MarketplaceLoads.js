import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LoadCard } from '../../components/LoadCard';
import { PagedList } from '../../components/PagedList';
import { Toolbar } from '../../components/Screen';
import { useMarketplace } from '../../hooks/loads';
import { FilterChips } from './FilterChips';
import { LaneFilter } from './LaneFilter';

export function MarketplaceLoads() {
  const { t } = useTranslation();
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
  return (
    <>
      <Toolbar>
        <LaneFilter origin={origin} destination={destination} onChange={changeFilter} />
        <FilterChips filter={filter} onChange={changeFilter} />
      </Toolbar>
      <PagedList
        query={loads}
        renderItem={(load) => <LoadCard load={load} />}
        empty={{ icon: 'storefront-outline', ...empty }}
      />
    </>
  );
}
