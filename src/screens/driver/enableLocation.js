import i18next from 'i18next';
import { askConfirmation } from '../../components/feedback';
import { grantLocationAccess, switchLocationOn } from '../../location/tracking';

/**
 * Asks for whatever tracking still lacks. What is shared, and with whom, is explained before the system's prompt.
 * @param {ReturnType<typeof import('../../location/tracking').useLocationAccess>} access
 */
export async function enableLocation({ hasConsent, permission }) {
  if (hasConsent && permission !== 'undetermined') return switchLocationOn();
  const question = {
    title: i18next.t('location.consentTitle'),
    message: i18next.t('location.consentMessage'),
    confirmLabel: i18next.t('location.agree'),
  };
  if (await askConfirmation(question)) await grantLocationAccess();
}
