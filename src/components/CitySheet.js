import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitySearch } from '../hooks/cities';
import { getCityName } from '../lib/labels';
import { getRegionName } from './Lane';
import { SearchSheet } from './SearchSheet';
import { ListRow } from './rows';

const ICONS = {
  city: 'location-outline',
  port: 'boat-outline',
  depot: 'cube-outline',
  industrial_area: 'business-outline',
  foreign_port: 'globe-outline',
};

/** Searches places. With `anyLabel`, a first row selects null. */
export function CitySheet({ title, anyLabel, onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const cities = useCitySearch(search);

  function selectCity(city) {
    onSelect(city);
    onClose();
  }

  function renderRows({ items }) {
    const rows = items.map((city) => (
      <ListRow
        key={city.id}
        icon={ICONS[city.kind]}
        title={getCityName(city)}
        subtitle={getRegionName(city)}
        onPress={() => selectCity(city)}
      />
    ));
    if (!anyLabel || search) return rows;
    return [
      <ListRow key="any" icon="map-outline" title={anyLabel} onPress={() => selectCity(null)} />,
      ...rows,
    ];
  }

  return (
    <SearchSheet
      title={title}
      searchLabel={t('cities.search')}
      search={search}
      onSearch={setSearch}
      query={cities}
      renderRows={renderRows}
      empty={{ title: t('cities.emptyTitle'), message: t('cities.emptyMessage') }}
      onClose={onClose}
    />
  );
}
