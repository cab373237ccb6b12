import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ChoiceField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { formatArrivalWindow } from '../../lib/gate';

const OTHER_REASON = 'other';
const REASONS_BY_CHECK = {
  arrival: ['roadJam', 'breakdown', 'heldAtTerminal'],
  face: ['licenceSeen'],
  plate: ['truckChanged'],
  container: ['containerChanged'],
  appointment: ['customerConfirmed'],
};

/** Holds `overrideReason` and `otherReason`. Send them through `toOverrideReason`. */
export function OverrideFields({ form, appointment, failedKinds, isOtherContainer }) {
  const { t } = useTranslation();
  const describeCause = () => {
    if (failedKinds.includes('arrival')) return t('override.window', formatArrivalWindow(appointment));
    if (!failedKinds.includes('appointment')) return t('override.checks');
    return t(appointment.orgId ? 'override.lapsed' : 'override.walkIn');
  };
  const reasons = failedKinds
    .flatMap((kind) => REASONS_BY_CHECK[kind])
    .map((key) => t(`override.reasons.${key}`));
  const options = [
    ...reasons.map((label) => ({ value: label, label })),
    { value: OTHER_REASON, label: t('override.other') },
  ];
  return (
    <>
      <Notice tone="error" message={`${describeCause()} ${t('override.prompt')}`} />
      {isOtherContainer && <Notice tone="warning" message={t('override.otherContainer')} />}
      <ChoiceField
        form={form}
        name="overrideReason"
        label={t('override.label')}
        options={options}
        isStretched={false}
        findError={(reason) => (options.some(({ value }) => value === reason) ? null : 'required')}
      />
      {form.watch('overrideReason') === OTHER_REASON && (
        <TextField form={form} name="otherReason" label={t('common.reason')} multiline maxLength={1000} />
      )}
    </>
  );
}

export function toOverrideReason({ overrideReason, otherReason }) {
  return overrideReason === OTHER_REASON ? otherReason : overrideReason;
}
