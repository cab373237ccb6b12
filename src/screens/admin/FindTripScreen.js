import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/PagedList';
import { Screen, Toolbar } from '../../components/Screen';
import { TripCard } from '../../components/TripCard';
import { SearchInput } from '../../components/form/Input';
import { useTripSearch } from '../../hooks/admin';

export function FindTripScreen() {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  return (
    <Screen title={t('admin.tools.FindTrip')}>
      <Toolbar>
        <SearchInput
          autoFocus
          autoCapitalize="characters"
          label={t('admin.searchTrips')}
          value={search}
          onChangeText={setSearch}
        />
      </Toolbar>
      <PagedList
        query={useTripSearch(search)}
        renderItem={(trip) => <TripCard trip={trip} />}
        empty={{
          icon: 'search-outline',
          title: t(search ? 'admin.noTrip' : 'admin.tools.FindTrip'),
          message: t('admin.findTripMessage'),
        }}
      />
    </Screen>
  );
}
