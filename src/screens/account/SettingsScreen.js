import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/PagedList';
import { Body, Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { runMutation, showSuccess } from '../../components/feedback';
import { SubmitButton } from '../../components/form/FormBody';
import { CodeField, PhoneField, TextField } from '../../components/form/textFields';
import { useApiForm } from '../../components/form/useApiForm';
import { Tag } from '../../components/labels';
import { CardRow, ListRow, RowGroup } from '../../components/rows';
import { useUpdateUser } from '../../hooks/account';
import {
  useChangePhone,
  useEndSession,
  useExportData,
  useRequestPhoneCode,
  useSessions,
} from '../../hooks/settings';
import { formatAge } from '../../lib/dates';
import { formatPhone } from '../../lib/identifiers';
import { useUser } from '../../session/sessionStore';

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
    <Sheet title={t('profile.userName')} onClose={onClose}>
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
  const { t } = useTranslation();
  const [phone, setPhone] = useState(null);
  const requestCode = useRequestPhoneCode();
  const changePhone = useChangePhone();
  const numberForm = useApiForm({
    defaultValues: { phone: '' },
    onSubmit: (input) => requestCode.mutateAsync(input).then(() => setPhone(input.phone)),
  });
  const codeForm = useApiForm({
    defaultValues: { code: '' },
    onSubmit: ({ code }) => changePhone.mutateAsync({ phone, code }),
    onSuccess() {
      showSuccess(t('settings.phoneChanged'));
      onClose();
    },
  });
  return (
    <Sheet title={t('signIn.changeNumber')} onClose={onClose}>
      {phone ? (
        <>
          <CodeField
            form={codeForm}
            name="code"
            label={t('common.code')}
            hint={t('signIn.codeHint', { phone })}
          />
          <SubmitButton form={codeForm} label={t('common.confirm')} />
          <Button variant="secondary" label={t('settings.changeOrResend')} onPress={() => setPhone(null)} />
        </>
      ) : (
        <>
          <PhoneField
            form={numberForm}
            name="phone"
            label={t('settings.newNumber')}
            hint={t('settings.newNumberHint')}
          />
          <SubmitButton form={numberForm} label={t('signIn.sendCode')} />
        </>
      )}
    </Sheet>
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
  const { t } = useTranslation();
  const user = useUser();
  const exportData = useExportData();
  const [sheetName, setSheetName] = useState(null);
  const OpenSheet = SHEETS[sheetName];
  return (
    <Screen title={t('accountLinks.Settings')}>
      <Body>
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
            icon="mail-outline"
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

export function DevicesScreen() {
  const { t } = useTranslation();
  const endSession = useEndSession();

  function renderDevice({ id, deviceName, lastUsedAt, isCurrent }) {
    const name = deviceName ?? t('settings.unknownDevice');
    const question = {
      title: t('settings.signOutDevice', { name }),
      confirmLabel: t('account.signOut'),
      isDestructive: true,
    };
    return (
      <CardRow
        icon="phone-portrait-outline"
        title={name}
        subtitle={t('settings.lastUsed', { age: formatAge(lastUsedAt) })}
        trailing={
          isCurrent ? (
            <Tag tone="success" label={t('settings.thisDevice')} />
          ) : (
            <Button
              variant="danger"
              label={t('account.signOut')}
              onPress={() => runMutation(endSession, { input: id, question })}
            />
          )
        }
      />
    );
  }

  return (
    <Screen title={t('settings.devices')}>
      <PagedList
        query={useSessions()}
        renderItem={renderDevice}
        empty={{ icon: 'phone-portrait-outline', title: t('errors.unauthenticated') }}
      />
    </Screen>
  );
}
