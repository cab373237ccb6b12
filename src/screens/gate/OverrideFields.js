import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ChoiceField } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { formatArrivalWindow } from '../../lib/gate';
import { TYPED_FIELDS } from './useGateReadings';

const OTHER_REASON = 'other';
const REASONS_BY_CHECK = {
  arrival: ['roadJam', 'breakdown', 'heldAtTerminal'],
  face: ['licenceSeen'],
  plate: ['truckChanged'],
  container: ['containerChanged'],
  appointment: ['customerConfirmed'],
};

/** @param {import('../../api/generated/client').GateCheck} check */
function listReasonKeys({ kind, outcome }) {
  return kind in TYPED_FIELDS && outcome === 'not_checked' ? ['numbersSeen'] : REASONS_BY_CHECK[kind];
}

/** Holds `overrideReason` and `otherReason`. Send them through `toOverrideReason`. */
export function OverrideFields({ form, appointment, failedChecks }) {
  const { t } = useTranslation();
  const failedKinds = failedChecks.map(({ kind }) => kind);
  const isOtherContainer = failedChecks.some(
    ({ kind, outcome }) => kind === 'container' && outcome === 'mismatch',
  );
  const describeCause = () => {
    if (failedKinds.includes('arrival')) return t('override.window', formatArrivalWindow(appointment));
    if (!failedKinds.includes('appointment')) return t('override.checks');
    return t(appointment.orgId ? 'override.lapsed' : 'override.walkIn');
  };
  const reasons = [...new Set(failedChecks.flatMap(listReasonKeys))].map((key) =>
    t(`override.reasons.${key}`),
  );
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
