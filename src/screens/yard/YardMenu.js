import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { ActionSheet } from '../../components/Sheet';
import { switchYard } from '../../hooks/yards';
import { getCityName } from '../../lib/labels';
import { canPlanYard } from '../../lib/yard';
import { useUser } from '../../session/sessionStore';

/** The current yard's settings, and the org's other yards. */
export function YardMenu({ yards, navigation }) {
  const { t } = useTranslation();
  const isPlanner = canPlanYard(useUser());
  const [isOpen, setIsOpen] = useState(false);
  const others = yards.data.filter(({ id }) => id !== yards.current.id);
  if (!isPlanner && others.length === 0) return null;
  const actions = [
    isPlanner && {
      icon: 'settings-outline',
      title: t('yard.settings'),
      onPress: () => navigation.navigate('YardSetup', { yardId: yards.current.id }),
    },
    isPlanner && {
      icon: 'document-attach-outline',
      title: t('imports.stock.title'),
      onPress: () => navigation.navigate('ImportStock'),
    },
    ...others.map(({ id, name, city }) => ({
      icon: 'swap-horizontal-outline',
      title: t('yard.switchTo', { name }),
      subtitle: getCityName(city),
      onPress: () => switchYard(id),
    })),
    isPlanner && {
      icon: 'add',
      title: t('yard.addAnother'),
      onPress: () => navigation.navigate('YardSetup'),
    },
  ];
  return (
    <>
      <IconButton icon="business-outline" label={t('yard.menu')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={yards.current.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
