import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { ListRow, RowGroup } from '../../components/rows';
import { useLocationAccess } from '../../location/tracking';
import { enableLocation } from './enableLocation';

const HELP_ICONS = {
  battery: 'battery-half-outline',
  always: 'locate-outline',
  autostart: 'power-outline',
  charger: 'flash-outline',
};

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
  const access = useLocationAccess();
  const { hasConsent, permission, canTrack } = access;
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  if (permission === null) return null;
  if (!canTrack) {
    const needsSettings = hasConsent && permission === 'denied';
    const action = needsSettings
      ? { label: t('common.openSettings'), onPress: openSettings }
      : { label: t('location.turnOn'), onPress: () => enableLocation(access) };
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
