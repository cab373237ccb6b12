import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { i18next, LANGUAGE_NAMES } from '../i18n';

/** Choices that belong to this phone. A null `language` follows the phone's. */
export const usePreferences = create(
  persist(() => ({ language: null, workspace: null, locationConsentUserId: null, yardId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

function findPhoneLanguage() {
  return getLocales().find((locale) => locale.languageCode in LANGUAGE_NAMES)?.languageCode ?? 'en';
}

export async function restorePreferences() {
  await usePreferences.persist.rehydrate();
  await i18next.changeLanguage(usePreferences.getState().language ?? findPhoneLanguage());
}

export async function setLanguage(language) {
  usePreferences.setState({ language });
  await i18next.changeLanguage(language);
}
