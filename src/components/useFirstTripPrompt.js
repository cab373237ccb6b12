import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { canCarryLoads } from '../lib/roles';
import { useUser } from '../session/sessionStore';

/** The `message` and `action` of an `EmptyState` that tells the user how to get a trip. */
export function useFirstTripPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return canCarryLoads(useUser())
    ? {
        message: t('trips.emptyProvider'),
        action: {
          label: t('market.title.loads'),
          onPress: () => navigation.navigate('Market', { view: 'loads' }),
        },
      }
    : {
        message: t('trips.emptyShipper'),
        action: { label: t('postLoad.title'), onPress: () => navigation.navigate('PostLoad') },
      };
}
