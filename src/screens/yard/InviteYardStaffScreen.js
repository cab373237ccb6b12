import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { OptionList } from '../../components/form/choiceFields';
import { PhoneField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useInviteYardStaff } from '../../hooks/yards';

const ROLES_BY_JOB = {
  gate: ['gate_operator'],
  yard: ['yard_operator'],
  both: ['yard_operator', 'gate_operator'],
};

export function InviteYardStaffScreen({ navigation }) {
  const { t } = useTranslation();
  const invite = useInviteYardStaff();
  const form = useApiForm({
    defaultValues: { phone: '', job: 'gate' },
    onSubmit: ({ phone, job }) => invite.mutateAsync({ phone, roles: ROLES_BY_JOB[job] }),
    onSuccess() {
      showSuccess(t('staff.invited'));
      navigation.goBack();
    },
  });
  const options = Object.entries(ROLES_BY_JOB).map(([job, roles]) => ({
    value: job,
    label: roles.map((role) => t(`role.${role}`)).join(' + '),
    note: t(`staff.jobs.${job}`),
  }));
  return (
    <Screen title={t('staff.title')}>
      <FormBody form={form} submitLabel={t('staff.send')}>
        <PhoneField form={form} name="phone" label={t('common.mobileNumber')} hint={t('staff.phoneHint')} />
        <OptionList
          options={options}
          value={form.watch('job')}
          onChange={(job) => form.setValue('job', job)}
        />
      </FormBody>
    </Screen>
  );
}
