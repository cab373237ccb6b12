import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarriers } from '../hooks/shipments';
import { SearchSheet } from './SearchSheet';
import { Tag } from './labels';
import { ListRow } from './rows';

/** Picks a shipping line or NVOCC from the catalogue. */
export function CarrierSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const isMatch = ({ id, name }) => `${name} ${id}`.toLowerCase().includes(search.trim().toLowerCase());
  const renderCarrier = (carrier) => (
    <ListRow
      key={carrier.id}
      title={carrier.name}
      subtitle={`${t(`carrierKind.${carrier.kind}`)} · ${carrier.id}`}
      trailing={carrier.isConnected ? <Tag tone="success" label={t('track.connected')} /> : undefined}
      onPress={() => {
        onClose();
        onSelect(carrier);
      }}
    />
  );
  return (
    <SearchSheet
      title={t('track.line')}
      searchLabel={t('track.searchLines')}
      search={search}
      onSearch={setSearch}
      query={useCarriers()}
      renderRows={({ items }) => items.filter(isMatch).map(renderCarrier)}
      empty={{ title: t('track.noSuchLine') }}
      onClose={onClose}
    />
  );
}
