import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Text } from '../../components/Text';
import { IdentifierField } from '../../components/form/textFields';
import { Row } from '../../components/layout';
import { Section } from '../../components/rows';
import { YardSheet } from '../yard/YardSheet';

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
