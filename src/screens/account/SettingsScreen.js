import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Body, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { ChipGroup } from '../../components/choices';
import { runMutation } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { Field } from '../../components/form/Input';
import { PhoneField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { CardRow, ListRow, RowGroup } from '../../components/rows';
import { useUpdateUser } from '../../hooks/account';
import { useChangePhone, useExportData, useRequestPhoneCode } from '../../hooks/settings';
import { LANGUAGE_NAMES } from '../../i18n';
import { formatPhone } from '../../lib/identifiers';
import { setLanguage } from '../../session/preferences';
import { useUser } from '../../session/sessionStore';
import { ContactSheet } from './ContactSheet';

const CREDIT_NAMES = ['places', 'maps', 'fonts'];

function NameSheet({ onClose }) {
  const { t } = useTranslation();
  const updateUser = useUpdateUser();
  const form = useApiForm({
    defaultValues: { name: useUser().name },
    onSubmit: updateUser.mutateAsync,
    onSuccess: onClose,
  });
  return (
    <Sheet title={t('profile.userName')} isDirty={form.isDirty} onClose={onClose}>
      <TextField
        form={form}
        name="name"
        label={t('profile.userName')}
        isLabelHidden
        autoComplete="name"
        autoCapitalize="words"
      />
      <SubmitButton form={form} label={t('common.save')} />
    </Sheet>
  );
}

function PhoneSheet({ onClose }) {
  return (
    <ContactSheet
      name="phone"
      renderField={(props) => <PhoneField {...props} />}
      requestCode={useRequestPhoneCode()}
      confirmCode={useChangePhone()}
      onClose={onClose}
    />
  );
}

function CreditsSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('settings.credits')} onClose={onClose}>
      <RowGroup>
        {CREDIT_NAMES.map((name) => (
          <ListRow key={name} title={t(`credits.${name}.title`)} subtitle={t(`credits.${name}.text`)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}

const SHEETS = { name: NameSheet, phone: PhoneSheet, credits: CreditsSheet };

export function SettingsScreen({ navigation }) {
  const { t, i18n } = useTranslation();
  const user = useUser();
  const exportData = useExportData();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  return (
    <Screen title={t('accountLinks.Settings')}>
      <Body>
        <Field label={t('account.language')}>
          <ChipGroup
            label={t('account.language')}
            isStretched
            options={Object.entries(LANGUAGE_NAMES).map(([value, label]) => ({ value, label }))}
            value={i18n.language}
            onChange={setLanguage}
          />
        </Field>
        <RowGroup>
          <ListRow
            icon="person-outline"
            title={t('profile.userName')}
            subtitle={user.name}
            onPress={() => setSheetName('name')}
          />
          <ListRow
            icon="call-outline"
            title={t('common.mobileNumber')}
            subtitle={formatPhone(user.phone)}
            onPress={() => setSheetName('phone')}
          />
          <ListRow
            icon="notifications-outline"
            title={t('accountLinks.AlertSettings')}
            subtitle={user.email}
            onPress={() => navigation.navigate('AlertSettings')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('settings.devices')}
            onPress={() => navigation.navigate('Devices')}
          />
        </RowGroup>
        <RowGroup>
          <ListRow
            icon="download-outline"
            title={t('settings.export')}
            subtitle={t('settings.exportNote')}
            isDisabled={exportData.isPending}
            onPress={() => runMutation(exportData, {})}
          />
          <ListRow
            icon="information-circle-outline"
            title={t('settings.credits')}
            onPress={() => setSheetName('credits')}
          />
        </RowGroup>
        <CardRow
          icon="trash-outline"
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Body>
      {OpenSheet && <OpenSheet onClose={() => setSheetName(null)} />}
    </Screen>
  );
}
