import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { OrgLabel } from '../../components/OrgLabel';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Input } from '../../components/form/Input';
import { Card } from '../../components/layout';
import { EmptyState, QueryView } from '../../components/states';
import { useYardSearch } from '../../hooks/yards';
import { getCityName } from '../../lib/labels';
import { formatOpeningHours } from '../../lib/yard';

/** Picks any yard on the platform. */
export function YardSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = useYardSearch(text);
  const label = t('appointment.searchYards');
  const renderYard = (yard) => (
    <Card key={yard.id} gap="xs" onPress={() => onSelect(yard)}>
      <Text weight="bold">{yard.name}</Text>
      <Text variant="caption">{`${getCityName(yard.city)} · ${formatOpeningHours(yard)}`}</Text>
      <OrgLabel org={yard.org} />
    </Card>
  );
  return (
    <Sheet
      title={t('appointment.yard')}
      isTall
      onClose={onClose}
      header={
        <Input
          icon="search-outline"
          aria-label={label}
          placeholder={label}
          value={text}
          onChangeText={setText}
        />
      }
    >
      <QueryView query={query} isInline>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderYard)
          ) : (
            <EmptyState
              icon="layers-outline"
              title={t('appointment.noYardTitle')}
              message={t('appointment.noYardMessage')}
            />
          )
        }
      </QueryView>
    </Sheet>
  );
}
