import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LinkButton } from '../../components/Button';
import { Body, Screen, TabScreen } from '../../components/Screen';
import { showSuccess } from '../../components/feedback';
import { FormBody } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { OptionList } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { useField } from '../../components/form/useField';
import { ListRow, RowGroup } from '../../components/rows';
import { signOut, useCreateOrg, useInvitations } from '../../hooks/account';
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

function ProfileForm({ onEdited, onCreated, children }) {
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
  const { isDirty } = form;
  useEffect(() => {
    if (isDirty) onEdited?.(true);
  }, [isDirty, onEdited]);
  return (
    <FormBody form={form} submitLabel={t('profile.submit')}>
      <OrgTypeField form={form} />
      <TextField
        form={form}
        name="userName"
        label={t('profile.userName')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <CompanyFields form={form} />
      {children}
    </FormBody>
  );
}

/** The first screen of a new number: accept an invitation, or set up a company. */
export function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useUser();
  const isInvited = useInvitations().data?.items.length > 0;
  // Set by typing too, so that an invitation that arrives meanwhile does not replace the form.
  const [prefersOwnOrg, setPrefersOwnOrg] = useState(false);
  const showsInvitations = isInvited && !prefersOwnOrg;
  const links = (
    <RowGroup>
      {isInvited && (
        <ListRow
          title={t(prefersOwnOrg ? 'invitations.title' : 'accountLinks.ProfileSetup')}
          onPress={() => setPrefersOwnOrg(!prefersOwnOrg)}
        />
      )}
      <ListRow title={t('support.chat')} onPress={() => navigation.navigate('SupportChat')} />
      <ListRow title={t('deletion.title')} onPress={() => navigation.navigate('DeleteAccount')} />
    </RowGroup>
  );
  return (
    <TabScreen
      eyebrow={formatPhone(user.phone)}
      title={t(showsInvitations ? 'invitations.title' : 'profile.title')}
      actions={<LinkButton label={t('account.signOut')} onPress={signOut} />}
    >
      {showsInvitations ? (
        <Body>
          <Invitations />
          {links}
        </Body>
      ) : (
        <ProfileForm onEdited={setPrefersOwnOrg}>{links}</ProfileForm>
      )}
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
