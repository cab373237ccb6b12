import { createNavigationContainerRef } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { STACK_SCREENS } from './screens';
import { TABS } from './tabs';

export const navigationRef = createNavigationContainerRef();

/** `PostLoad` has the path `post-load`, and its params are the query: `haulyard://trip?tripId=…`. */
function buildPaths(screens) {
  return Object.fromEntries(
    Object.keys(screens).map((name) => [name, name.replace(/(?<=.)[A-Z]/g, '-$&').toLowerCase()]),
  );
}

export const linking = {
  prefixes: [createURL('/')],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: buildPaths(TABS) },
      ...buildPaths(STACK_SCREENS),
      SignIn: 'sign-in',
      Onboarding: 'onboarding',
    },
  },
};
