import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/choices';
import { ContainerDetailFields, toDetailInput } from '../../components/form/ContainerDetailFields';
import { Field, PickerControl } from '../../components/form/Input';
import { ChoiceField } from '../../components/form/choiceFields';
import { IdentifierField } from '../../components/form/textFields';
import { omitBlank } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { Row } from '../../components/layout';
import { QueryView, Skeleton } from '../../components/states';
import { useGateSlots } from '../../hooks/appointments';
import { formatTime, toIndiaDate } from '../../lib/dates';
import { YardSheet } from '../yard/YardSheet';

/** With fewer places left than this, a slot shows how many. */
const SCARCE_COUNT = 4;

/** Holds `yard`, with its `id` and `name`. */
export function YardField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'yard' });
  const [isOpen, setIsOpen] = useState(false);
  function selectYard(yard) {
    setIsOpen(false);
    onChange(yard);
  }
  return (
    <Field label={t('appointment.yard')} error={error}>
      <PickerControl
        label={t('appointment.yard')}
        text={value?.name}
        placeholder={t('common.choose')}
        icon="search-outline"
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <YardSheet onSelect={selectYard} onClose={() => setIsOpen(false)} />}
    </Field>
  );
}

/** Holds `slotStart`: one of the yard's free hours on `date`, or `bookedSlot`, which the appointment already has. */
export function SlotField({ form, yardId, date, bookedSlot }) {
  const { t } = useTranslation();
  const query = useGateSlots(yardId, date);
  const isOnDate = (slotStart) => toIndiaDate(slotStart) === date;
  const { value, onChange, error } = useField({
    form,
    name: 'slotStart',
    findError: (slotStart) => (isOnDate(slotStart) ? null : 'required'),
  });
  const slots =
    query.data?.items.filter(({ slotStart, freeCount }) => freeCount > 0 || slotStart === bookedSlot) ?? [];
  const describeSlot = ({ slotStart, freeCount }) =>
    freeCount < SCARCE_COUNT && slotStart !== bookedSlot
      ? t('appointment.scarceSlot', { time: formatTime(slotStart), freeCount })
      : formatTime(slotStart);
  return (
    <Field
      label={t('appointment.freeSlots')}
      hint={query.data && slots.length === 0 ? t('appointment.noSlots') : null}
      error={error}
    >
      <QueryView query={query} isInline skeleton={<Skeleton cardCount={1} />}>
        {() => (
          <Row role="radiogroup" aria-label={t('appointment.freeSlots')} isWrapping>
            {slots.map((slot) => (
              <Chip
                key={slot.slotStart}
                role="radio"
                label={describeSlot(slot)}
                style={styles.slot}
                isSelected={slot.slotStart === value}
                onPress={() => onChange(slot.slotStart)}
              />
            ))}
          </Row>
        )}
      </QueryView>
    </Field>
  );
}

/** Holds `appointmentType`, `containerNo` and, for a drop, `container`. Send them through `toPurposeInput`. */
export function PurposeFields({ form }) {
  const { t } = useTranslation();
  const isDrop = form.watch('appointmentType') === 'drop';
  return (
    <>
      <ChoiceField
        form={form}
        name="appointmentType"
        label={t('appointment.purpose')}
        options={['drop', 'pickup'].map((value) => ({ value, label: t(`appointment.type.${value}`) }))}
      />
      <IdentifierField
        form={form}
        name="containerNo"
        label={t('container.number')}
        hint={isDrop ? null : t('appointment.emptyHint')}
        isOptional={!isDrop}
      />
      {isDrop && <ContainerDetailFields form={form} prefix="container." />}
    </>
  );
}

export function toPurposeInput({ appointmentType, containerNo, container }) {
  return {
    appointmentType,
    containerNo: omitBlank(containerNo),
    container: appointmentType === 'drop' ? toDetailInput(container) : undefined,
  };
}

const styles = StyleSheet.create({ slot: { minWidth: '22.5%', paddingHorizontal: 6 } });
