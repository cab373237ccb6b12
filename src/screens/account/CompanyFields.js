import { useTranslation } from 'react-i18next';
import { PhotosField } from '../../components/form/PhotosField';
import { IdentifierField, TextField } from '../../components/form/textFields';

/** Holds `name`, `taxId` and `docUrls`. */
export function CompanyFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField form={form} name="name" label={t('profile.companyName')} autoCapitalize="words" />
      <IdentifierField form={form} name="taxId" label={t('profile.taxId')} hint={t('profile.taxIdHint')} />
      <PhotosField
        form={form}
        name="docUrls"
        label={t('profile.document')}
        hint={t('profile.documentHint')}
        maxCount={3}
      />
    </>
  );
}
