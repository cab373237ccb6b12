import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SearchSheet } from '../../components/SearchSheet';
import { StatusTag } from '../../components/labels';
import { ListRow } from '../../components/rows';
import { useYardSearch } from '../../hooks/yards';
import { getCityName } from '../../lib/labels';
import { formatOpeningHours } from '../../lib/yard';

/** Picks any yard on the platform. */
export function YardSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  /** @param {import('../../api/generated/client').YardListing} yard */
  const renderYard = (yard) => (
    <ListRow
      key={yard.id}
      title={yard.name}
      subtitle={`${yard.org.name}\n${getCityName(yard.city)} · ${formatOpeningHours(yard)}`}
      trailing={
        yard.org.verifyStatus === 'verified' ? undefined : (
          <StatusTag type="verification" status="unverified" />
        )
      }
      onPress={() => onSelect(yard)}
    />
  );
  return (
    <SearchSheet
      title={t('appointment.yard')}
      searchLabel={t('appointment.searchYards')}
      search={search}
      onSearch={setSearch}
      query={useYardSearch(search)}
      renderRows={({ items }) => items.map(renderYard)}
      empty={{ title: t('appointment.noYardTitle'), message: t('appointment.noYardMessage') }}
      onClose={onClose}
    />
  );
}
