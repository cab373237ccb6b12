import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '../../components/ReasonSheet';
import { FormBody } from '../../components/form/FormBody';
import { PhotosField } from '../../components/form/PhotosField';
import { IdentifierField, TextField } from '../../components/form/textFields';
import { omitBlank, useApiForm } from '../../components/form/useApiForm';
import { CardRow } from '../../components/rows';
import { useDecideGate } from '../../hooks/gate';
import { OverrideFields, toOverrideReason } from './OverrideFields';

const MAX_PHOTO_COUNT = 6;

function ConditionFields({ form }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen)
    return (
      <CardRow
        icon="lock-closed-outline"
        title={t('condition.title')}
        subtitle={t('condition.hint')}
        onPress={() => setIsOpen(true)}
      />
    );
  return (
    <>
      <IdentifierField form={form} name="sealNo" label={t('condition.sealNo')} isOptional />
      <TextField
        form={form}
        name="damageNote"
        label={t('condition.damage')}
        multiline
        maxLength={1000}
        isOptional
      />
      <PhotosField
        form={form}
        name="photoUrls"
        label={t('condition.photos')}
        maxCount={MAX_PHOTO_COUNT}
        isOptional
      />
    </>
  );
}

/**
 * `children` over the override, the container's condition, and Allow or Deny. Until every photo has been
 * tried, the main button takes the next one.
 * @param {{ result: import('../../api/generated/client').GateChecks }} props
 */
export function DecisionForm({ appointment, result, readings, isChecking, onDecided, children }) {
  const { t } = useTranslation();
  const decide = useDecideGate(appointment.id);
  const [isDenying, setIsDenying] = useState(false);
  const [hasSkippedPhotos, setHasSkippedPhotos] = useState(false);
  const failedChecks = result.checks.filter(({ outcome }) => outcome !== 'passed');
  const nextType = hasSkippedPhotos ? undefined : readings.nextType;
  const isBusy = isChecking || Boolean(readings.pendingType);
  const needsOverride = failedChecks.length > 0 && !nextType && !isBusy;
  const form = useApiForm({
    defaultValues: { overrideReason: null, otherReason: '', sealNo: '', damageNote: '', photoUrls: [] },
    onSubmit: ({ sealNo, damageNote, photoUrls, ...override }) =>
      decide.mutateAsync({
        ...readings.request,
        decision: 'allow',
        overrideReason: needsOverride ? toOverrideReason(override) : undefined,
        sealNo: omitBlank(sealNo),
        damageNote: omitBlank(damageNote),
        photoUrls,
      }),
    onSuccess: onDecided,
  });
  const mainAction = {
    ...form,
    isPending: form.isPending || isBusy,
    submit: nextType ? () => readings.setCameraType(nextType) : form.submit,
  };
  return (
    <FormBody
      form={mainAction}
      submitLabel={nextType ? t(`scan.next.${nextType}`) : t(needsOverride ? 'override.allow' : 'gate.allow')}
      secondaryAction={{ label: t('gate.deny'), variant: 'danger', onPress: () => setIsDenying(true) }}
    >
      {children}
      {needsOverride && <OverrideFields form={form} appointment={appointment} failedChecks={failedChecks} />}
      {readings.scanTypes.includes('container') && <ConditionFields form={form} />}
      {nextType && (
        <CardRow
          icon="play-skip-forward-outline"
          title={t('scan.skip')}
          subtitle={t('scan.skipHint')}
          onPress={() => setHasSkippedPhotos(true)}
        />
      )}
      {isDenying && (
        <ReasonSheet
          title={t('gate.denyTitle')}
          suggestions={['wrongTime', 'wrongTruck', 'papersMissing', 'damaged'].map((key) =>
            t(`gate.denyReasons.${key}`),
          )}
          submitLabel={t('gate.deny')}
          submitVariant="danger"
          onSubmit={({ reason }) =>
            decide.mutateAsync({ ...readings.request, decision: 'deny', denyReason: reason }).then(onDecided)
          }
          onClose={() => setIsDenying(false)}
        />
      )}
    </FormBody>
  );
}
