import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { CitySheet } from '../../components/CitySheet';
import { Text } from '../../components/Text';
import { ChipGroup, Segments } from '../../components/choices';
import { Field, PickerControl } from '../../components/form/Input';
import { useField } from '../../components/form/useField';
import { Card, Column, Row } from '../../components/layout';
import { getCityName } from '../../lib/labels';

const LEG_MODES = ['road', 'rail', 'sea'];
const MAX_LEG_COUNT = 6;

function LegCard({ number, leg, from, to, isLast, onChange, onRemove }) {
  const { t } = useTranslation();
  const [isCityOpen, setIsCityOpen] = useState(false);
  const formatEnd = (city) => (city ? getCityName(city) : '…');
  const endLabel = t('legs.endOf', { number });
  return (
    <Card gap="sm">
      <Row>
        <Column isFlexible>
          <Text variant="label">{t('legs.number', { number })}</Text>
          {(from || to) && <Text weight="semibold">{`${formatEnd(from)} → ${formatEnd(to)}`}</Text>}
        </Column>
        {onRemove && (
          <IconButton icon="trash-outline" isPlain label={t('legs.remove', { number })} onPress={onRemove} />
        )}
      </Row>
      <ChipGroup
        label={t('legs.number', { number })}
        options={LEG_MODES.map((value) => ({ value, label: t(`mode.${value}`) }))}
        value={leg.mode}
        isStretched
        onChange={(mode) => onChange({ mode })}
      />
      {!isLast && (
        <PickerControl
          label={endLabel}
          text={to && getCityName(to)}
          placeholder={t('legs.chooseEnd')}
          icon="search-outline"
          onPress={() => setIsCityOpen(true)}
        />
      )}
      {isCityOpen && (
        <CitySheet
          title={endLabel}
          onSelect={(city) => onChange({ to: city })}
          onClose={() => setIsCityOpen(false)}
        />
      )}
    </Card>
  );
}

/** Holds `legs` as `{ mode, to }`. Each starts where the one before ends, and the last ends at the destination. */
function LegsField({ form }) {
  const { t } = useTranslation();
  const findError = (legs) => (legs.slice(0, -1).some((leg) => !leg.to) ? 'leg_end_missing' : null);
  const { value: legs, onChange, error } = useField({ form, name: 'legs', findError });
  const [origin, destination] = form.watch(['origin', 'destination']);
  const lastIndex = legs.length - 1;
  return (
    <Field error={error}>
      <Column gap="sm">
        {legs.map((leg, index) => (
          <LegCard
            key={index}
            number={index + 1}
            leg={leg}
            from={index === 0 ? origin : legs[index - 1].to}
            to={index === lastIndex ? destination : leg.to}
            isLast={index === lastIndex}
            onChange={(changes) =>
              onChange(legs.map((other) => (other === leg ? { ...leg, ...changes } : other)))
            }
            onRemove={legs.length > 2 ? () => onChange(legs.filter((other) => other !== leg)) : undefined}
          />
        ))}
        {legs.length < MAX_LEG_COUNT && (
          <Button
            variant="secondary"
            icon="add"
            label={t('legs.add')}
            onPress={() => onChange([...legs.slice(0, -1), { mode: 'rail', to: null }, legs[lastIndex]])}
          />
        )}
      </Column>
    </Field>
  );
}

/** Holds `mode`, and `legs` for a mixed route. */
export function ModeFields({ form }) {
  const { t } = useTranslation();
  const mode = useField({ form, name: 'mode' });
  const options = [...LEG_MODES, 'multimodal'].map((value) => ({ value, label: t(`mode.${value}`) }));
  return (
    <>
      <Segments options={options} value={mode.value} onChange={mode.onChange} />
      {mode.value === 'multimodal' && <LegsField form={form} />}
    </>
  );
}
