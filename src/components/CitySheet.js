import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCitySearch } from '../hooks/cities';
import { getCityName } from '../lib/labels';
import { Sheet } from './Sheet';
import { Input } from './form/Input';
import { ListRow, RowGroup } from './rows';
import { EmptyState, QueryView } from './states';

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

  const searchInput = (
    <Input
      autoFocus
      icon="search-outline"
      aria-label={t('cities.search')}
      placeholder={t('cities.search')}
      maxLength={120}
      value={search}
      onChangeText={setSearch}
    />
  );
  return (
    <Sheet title={title} header={searchInput} isTall onClose={onClose}>
      <QueryView query={cities} isInline>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon="search-outline"
              title={t('cities.emptyTitle')}
              message={t('cities.emptyMessage')}
            />
          ) : (
            <RowGroup>
              {anyLabel && !search && (
                <ListRow icon="map-outline" title={anyLabel} onPress={() => selectCity(null)} />
              )}
              {items.map((city) => (
                <ListRow
                  key={city.id}
                  icon={ICONS[city.kind]}
                  title={getCityName(city)}
                  subtitle={city.state}
                  onPress={() => selectCity(city)}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
