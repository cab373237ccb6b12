import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { useApiForm } from '../../components/form/useApiForm';
import { useUpdateOrg } from '../../hooks/settings';
import { useUser } from '../../session/sessionStore';
import { CompanyFields } from './CompanyFields';

const NOTICE_TONES = { verified: 'success', pending: 'info', unverified: 'warning', rejected: 'error' };

export function CompanyScreen({ navigation }) {
  const { t } = useTranslation();
  const { name, taxId, docUrls, verifyStatus, rejectionReason } = useUser().org ?? {};
  const updateOrg = useUpdateOrg();
  const form = useApiForm({
    defaultValues: { name, taxId, docUrls },
    onSubmit: updateOrg.mutateAsync,
    onSuccess() {
      showSuccess(t('company.saved'));
      navigation.goBack();
    },
  });
  return (
    <Screen title={t('company.title')}>
      <FormBody
        form={form}
        submitLabel={t(verifyStatus === 'verified' ? 'common.saveChanges' : 'company.submit')}
      >
        <Notice
          tone={NOTICE_TONES[verifyStatus]}
          message={t(`company.status.${verifyStatus}`, { reason: rejectionReason })}
        />
        <CompanyFields form={form} />
      </FormBody>
    </Screen>
  );
}
