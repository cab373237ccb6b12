import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotosField } from '../../components/form/PhotosField';
import { IdentifierField, TextField } from '../../components/form/textFields';
import { CardRow } from '../../components/rows';

const MAX_PHOTO_COUNT = 6;

/** Holds `sealNo`, `damageNote` and `photoUrls`, behind one row until it is tapped. */
export function ConditionFields({ form }) {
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
