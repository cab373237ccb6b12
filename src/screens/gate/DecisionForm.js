import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { ReasonSheet } from '../../components/ReasonSheet';
import { ChipGroup } from '../../components/choices';
import { FormBody } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { CardRow } from '../../components/rows';
import { useDecideGate } from '../../hooks/gate';
import { findReleaseObstacle } from '../../lib/yard';
import { ConditionFields } from './ConditionFields';
import { describeOverride, listOverrideReasons } from './overrides';

const DENY_REASONS = ['wrongTime', 'wrongTruck', 'papersMissing', 'damaged'];

function OverrideChoice({ message, reasons, value, onChange, onOther }) {
  const { t } = useTranslation();
  const options = [
    ...reasons.map((label) => ({ value: label, label })),
    { value: null, label: t('override.other') },
  ];
  return (
    <>
      <Notice tone="error" message={message} />
      <Field label={t('override.label')}>
        <ChipGroup
          label={t('override.label')}
          options={options}
          value={value}
          onChange={(reason) => (reason ? onChange(reason) : onOther())}
        />
      </Field>
    </>
  );
}

/**
 * `children` over the override, the container's condition, and Allow or Deny. Until every photo has been
 * tried, the main button takes the next one.
 * @param {{ result: import('../../api/generated/client').GateChecks }} props
 */
export function DecisionForm({ appointment, result, readings, isChecking, onRecheck, onDecided, children }) {
  const { t } = useTranslation();
  const decide = useDecideGate(appointment.id);
  const [openSheet, setOpenSheet] = useState(null);
  const [hasSkippedPhotos, setHasSkippedPhotos] = useState(false);
  const [chosenReason, setChosenReason] = useState();
  const failedChecks = result.checks.filter(({ outcome }) => outcome !== 'passed');
  const nextType = hasSkippedPhotos ? undefined : readings.nextType;
  const isBusy = isChecking || Boolean(readings.pendingType);
  const isLeaving = readings.request.direction === 'exit';
  const obstacle = isLeaving && result.pickupContainer && findReleaseObstacle(result.pickupContainer);
  const needsOverride = failedChecks.length > 0 && !nextType && !isBusy && !obstacle;
  const reasons = listOverrideReasons(failedChecks);
  // A retaken photo can pass the check that the chosen reason was for.
  const overrideReason = reasons.includes(chosenReason) ? chosenReason : undefined;

  const allowTruck = ({ sealNo, damageNote, photoUrls }, reason) =>
    decide.mutateAsync({
      ...readings.request,
      decision: 'allow',
      overrideReason: reason,
      sealNo: omitBlank(sealNo),
      damageNote: omitBlank(damageNote),
      photoUrls,
    });
  const form = useApiForm({
    defaultValues: { sealNo: '', damageNote: '', photoUrls: [] },
    onSubmit: (condition) => allowTruck(condition, overrideReason),
    onSuccess: onDecided,
  });

  function getMainAction() {
    if (obstacle)
      return { label: t('gate.checkAgain'), submit: onRecheck, errorMessage: t(`errors.${obstacle}`) };
    if (nextType)
      return { label: t(`scan.next.${nextType}`), submit: () => readings.setCameraType(nextType) };
    if (!needsOverride) return { label: t('gate.allow') };
    return {
      label: t('override.allow'),
      submit: overrideReason ? form.submit : () => setOpenSheet('override'),
    };
  }

  const { label, ...formOverrides } = getMainAction();
  return (
    <FormBody
      form={{ ...form, ...formOverrides, isPending: form.isPending || isBusy }}
      submitLabel={label}
      secondaryAction={{ label: t('gate.deny'), variant: 'danger', onPress: () => setOpenSheet('deny') }}
    >
      {children}
      {needsOverride && (
        <OverrideChoice
          message={describeOverride(appointment, failedChecks)}
          reasons={reasons}
          value={overrideReason}
          onChange={setChosenReason}
          onOther={() => setOpenSheet('override')}
        />
      )}
      {readings.scanTypes.includes('container') && <ConditionFields form={form} />}
      {nextType && (
        <CardRow
          icon="play-skip-forward-outline"
          title={t('scan.skip')}
          subtitle={t('scan.skipHint')}
          onPress={() => setHasSkippedPhotos(true)}
        />
      )}
      {openSheet === 'override' && (
        <ReasonSheet
          title={t('override.label')}
          message={describeOverride(appointment, failedChecks)}
          suggestions={reasons}
          submitLabel={t('gate.allow')}
          onSubmit={({ reason }) => allowTruck(form.getValues(), reason).then(onDecided)}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'deny' && (
        <ReasonSheet
          title={t('gate.denyTitle')}
          suggestions={DENY_REASONS.map((key) => t(`gate.denyReasons.${key}`))}
          submitLabel={t('gate.deny')}
          submitVariant="danger"
          onSubmit={({ reason }) =>
            decide.mutateAsync({ ...readings.request, decision: 'deny', denyReason: reason }).then(onDecided)
          }
          onClose={() => setOpenSheet(null)}
        />
      )}
    </FormBody>
  );
}
