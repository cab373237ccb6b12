import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCarriers } from '../hooks/shipments';
import { Sheet } from './Sheet';
import { Input } from './form/Input';
import { Tag } from './labels';
import { ListRow, RowGroup } from './rows';
import { EmptyState, QueryView } from './states';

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
  const searchInput = (
    <Input
      icon="search-outline"
      aria-label={t('track.searchLines')}
      placeholder={t('track.searchLines')}
      value={search}
      onChangeText={setSearch}
    />
  );
  return (
    <Sheet title={t('track.line')} header={searchInput} isTall onClose={onClose}>
      <QueryView query={useCarriers()} isInline>
        {({ items }) =>
          items.some(isMatch) ? (
            <RowGroup>{items.filter(isMatch).map(renderCarrier)}</RowGroup>
          ) : (
            <EmptyState icon="search-outline" title={t('track.noSuchLine')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}
