import { openSettings } from 'expo-linking';
import i18next from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { askConfirmation } from '../../components/feedback';
import { ListRow, RowGroup } from '../../components/rows';
import { grantLocationAccess, useLocationAccess } from '../../location/tracking';

const HELP_ICONS = {
  battery: 'battery-half-outline',
  always: 'locate-outline',
  autostart: 'power-outline',
  charger: 'flash-outline',
};

/** Explains what is shared and with whom, before the system's own prompt. */
export async function askLocationConsent() {
  const question = {
    title: i18next.t('location.consentTitle'),
    message: i18next.t('location.consentMessage'),
    confirmLabel: i18next.t('location.agree'),
  };
  if (await askConfirmation(question)) await grantLocationAccess();
}

function BatteryHelpSheet({ onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('location.helpTitle')} onClose={onClose}>
      <Text color="secondary">{t('location.helpMessage')}</Text>
      <RowGroup>
        {Object.entries(HELP_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`location.help.${name}`)}
            subtitle={t(`location.helpNote.${name}`)}
          />
        ))}
      </RowGroup>
      <Button label={t('common.openSettings')} onPress={openSettings} />
    </Sheet>
  );
}

/** For a trip in transit: whether location is being shared, and how to fix it if not. */
export function LocationNotice() {
  const { t } = useTranslation();
  const { hasConsent, permission, canTrack } = useLocationAccess();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (permission === null) return null;
  if (!canTrack) {
    const needsSettings = hasConsent && permission === 'denied';
    const action = needsSettings
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('location.turnOn'), onPress: askLocationConsent };
    return <Notice tone="warning" icon="locate-outline" message={t('location.off')} action={action} />;
  }
  return (
    <>
      <Notice
        tone="success"
        icon="locate-outline"
        message={t('location.on')}
        action={{ label: t('location.keepOn'), onPress: () => setIsHelpOpen(true) }}
      />
      {isHelpOpen && <BatteryHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </>
  );
}
