import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Input } from '../../components/form/Input';
import { IdentifierField } from '../../components/form/textFields';
import { Row } from '../../components/layout';
import { ListRow, RowGroup, Section } from '../../components/rows';
import { EmptyState, QueryView } from '../../components/states';
import { useYardSearch } from '../../hooks/carrierLinks';
import { getCityName } from '../../lib/labels';

function YardSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const label = t('linkForm.searchYards');
  const renderYard = (yard) => (
    <ListRow
      key={yard.id}
      title={yard.name}
      subtitle={getCityName(yard.city)}
      onPress={() => onSelect(yard)}
    />
  );
  return (
    <Sheet
      title={t('linkForm.addYard')}
      header={
        <Input
          icon="search-outline"
          aria-label={label}
          placeholder={label}
          maxLength={120}
          value={search}
          onChangeText={setSearch}
        />
      }
      isTall
      onClose={onClose}
    >
      <QueryView query={useYardSearch(search)} isInline>
        {({ items }) =>
          items.length > 0 ? (
            <RowGroup>{items.map(renderYard)}</RowGroup>
          ) : (
            <EmptyState icon="search-outline" title={t('linkForm.noSuchYard')} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

/** The yards of an EDI link, each with the code by which the line knows it. */
export function LinkedYardsField({ form }) {
  const { t } = useTranslation();
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'yards' });
  const [isChoosing, setIsChoosing] = useState(false);
  function addYard({ id, name }) {
    append({ yardId: id, name, code: '' }, { shouldFocus: false });
    setIsChoosing(false);
  }
  return (
    <Section
      title={t('linkForm.yards')}
      action={{ label: t('linkForm.addYard'), onPress: () => setIsChoosing(true) }}
    >
      <Text variant="caption">{t('linkForm.yardsHint')}</Text>
      {fields.map(({ id, name }, index) => (
        <Row key={id} align="flex-end">
          <IdentifierField
            form={form}
            name={`yards.${index}.code`}
            label={t('linkForm.yardCode', { name })}
            maxLength={25}
            isFlexible
          />
          <IconButton icon="trash-outline" label={t('common.remove')} onPress={() => remove(index)} />
        </Row>
      ))}
      {isChoosing && <YardSheet onSelect={addYard} onClose={() => setIsChoosing(false)} />}
    </Section>
  );
}
