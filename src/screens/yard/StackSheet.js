import { useTranslation } from 'react-i18next';
import { Sheet } from '../../components/Sheet';
import { SubmitButton } from '../../components/form/FormBody';
import { StepperField } from '../../components/form/choiceFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Row } from '../../components/layout';

/** Chooses a stack by its numbers, for those who cannot tap it on the drawing. */
export function StackSheet({ block, onSelect, onClose }) {
  const { t } = useTranslation();
  const form = useApiForm({ defaultValues: { row: 1, bay: 1 }, onSubmit: onSelect, onSuccess: onClose });
  return (
    <Sheet title={t('block.named', { name: block.name })} onClose={onClose}>
      <Row>
        <StepperField
          form={form}
          name="row"
          label={t('placement.row')}
          min={1}
          max={block.rowCount}
          isFlexible
        />
        <StepperField
          form={form}
          name="bay"
          label={t('placement.bay')}
          min={1}
          max={block.bayCount}
          isFlexible
        />
      </Row>
      <SubmitButton form={form} label={t('common.done')} />
    </Sheet>
  );
}
