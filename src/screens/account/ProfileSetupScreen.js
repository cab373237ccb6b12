import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';
import { Screen, TabScreen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { OptionList } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { ListRow, RowGroup } from '../../components/rows';
import { signOut, useCreateOrg } from '../../hooks/account';
import { formatPhone } from '../../lib/identifiers';
import { useUser } from '../../session/sessionStore';
import { CompanyFields } from './CompanyFields';
import { Invitations } from './Invitations';

const ORG_TYPE_ICONS = {
  shipper: 'cube-outline',
  fleet_owner: 'bus-outline',
  transport_company: 'swap-horizontal-outline',
  agent_broker: 'people-outline',
  yard_operator: 'layers-outline',
};

function OrgTypeField({ form }) {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name: 'type' });
  const options = Object.entries(ORG_TYPE_ICONS).map(([type, icon]) => ({
    value: type,
    icon,
    label: t(`orgType.${type}`),
    note: t(`orgTypeNote.${type}`),
  }));
  return (
    <Field label={t('profile.type')} error={error}>
      <OptionList options={options} value={value} onChange={onChange} />
    </Field>
  );
}

function ProfileForm({ onCreated, footer, children }) {
  const { t } = useTranslation();
  const user = useUser();
  const createOrg = useCreateOrg();
  const form = useApiForm({
    defaultValues: { type: null, userName: user.name, name: '', taxId: '', docUrls: [] },
    onSubmit: createOrg.mutateAsync,
    onSuccess() {
      showSuccess(t('profile.created'));
      onCreated?.();
    },
  });
  return (
    <FormBody form={form} submitLabel={t('profile.submit')}>
      {children}
      <OrgTypeField form={form} />
      <TextField
        form={form}
        name="userName"
        label={t('profile.userName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CompanyFields form={form} />
      {footer}
    </FormBody>
  );
}

/** The first screen of a new number: accept an invitation, or set up a company. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  return (
    <TabScreen
      eyebrow={formatPhone(user.phone)}
      title={t('profile.title')}
      actions={<LinkButton label={t('account.signOut')} onPress={signOut} />}
    >
      <ProfileForm
        footer={
          <RowGroup>
            <ListRow title={t('support.chat')} onPress={() => navigation.navigate('SupportChat')} />
            <ListRow title={t('deletion.title')} onPress={() => navigation.navigate('DeleteAccount')} />
          </RowGroup>
        }
      >
        <Invitations />
      </ProfileForm>
    </TabScreen>
  );
}

/** For a driver who sets up a company later. */
export function ProfileSetupScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('profile.title')}>
      <ProfileForm onCreated={() => navigation.goBack()} />
    </Screen>
  );
}
