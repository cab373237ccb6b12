import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { Body, Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { runMutation } from '../../components/feedback';
import { OptionList } from '../../components/form/choiceFields';
import { TextField } from '../../components/form/textFields';
import { CardRow, Section } from '../../components/rows';
import { useConfirmEmail, useRequestEmailCode, useUpdateUser } from '../../hooks/account';
import { useAlertPermission } from '../../hooks/tracking';
import { formatPhone } from '../../lib/identifiers';
import { useUser } from '../../session/sessionStore';
import { ContactSheet } from '../account/ContactSheet';

function EmailSheet(sheetProps) {
  return (
    <ContactSheet
      name="email"
      renderField={(props) => (
        <TextField {...props} inputMode="email" autoComplete="email" autoCapitalize="none" />
      )}
      requestCode={useRequestEmailCode()}
      confirmCode={useConfirmEmail()}
      {...sheetProps}
    />
  );
}

export function AlertSettingsScreen() {
  const { t } = useTranslation();
  const user = useUser();
  const permission = useAlertPermission();
  const updateUser = useUpdateUser();
  const [emailPurpose, setEmailPurpose] = useState(null);
  const saveChannel = (alertChannel) =>
    runMutation(updateUser, { input: { alertChannel }, successMessage: t('alertSettings.saved') });
  const selectChannel = (channel) =>
    channel === 'email' && !user.email ? setEmailPurpose('channel') : saveChannel(channel);

  const options = [
    { value: 'sms', icon: 'chatbox-outline', label: t('alertSettings.sms'), note: formatPhone(user.phone) },
    {
      value: 'email',
      icon: 'mail-outline',
      label: t('alertSettings.email'),
      note: user.email ?? t('alertSettings.noEmail'),
    },
    {
      value: 'none',
      icon: 'phone-portrait-outline',
      label: t('alertSettings.none'),
      note: t('alertSettings.noneNote'),
    },
  ];
  return (
    <Screen title={t('accountLinks.AlertSettings')}>
      <Body>
        {permission === 'denied' && (
          <Notice
            tone="warning"
            icon="notifications-off-outline"
            message={t('alertSettings.refused')}
            action={{ label: t('common.openSettings'), onPress: openSettings }}
          />
        )}
        <Section title={t('alertSettings.urgentTitle')}>
          <Text color="secondary">{t('alertSettings.urgentMessage')}</Text>
          <OptionList options={options} value={user.alertChannel} onChange={selectChannel} />
        </Section>
        <Section title={t('alertSettings.address')}>
          <CardRow
            icon="at-outline"
            title={user.email ?? t('alertSettings.addEmail')}
            subtitle={t('alertSettings.addressNote')}
            onPress={() => setEmailPurpose('address')}
          />
        </Section>
      </Body>
      {emailPurpose && (
        <EmailSheet
          onConfirmed={() => emailPurpose === 'channel' && saveChannel('email')}
          onClose={() => setEmailPurpose(null)}
        />
      )}
    </Screen>
  );
}
