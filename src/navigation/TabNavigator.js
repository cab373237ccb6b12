import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { useTextStyle } from '../components/Text';
import { hasAnyRole } from '../lib/roles';
import { TripTracker } from '../location/TripTracker';
import { useUser } from '../session/sessionStore';
import { colors } from '../theme';
import { TABS } from './tabs';
import { useAlertTaps } from './useAlertTaps';
import { useWorkspaces } from './workspaces';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 60;

export function TabNavigator() {
  const { t } = useTranslation();
  const user = useUser();
  const { current: workspace } = useWorkspaces();
  const insets = useSafeAreaInsets();
  const { fontFamily, fontSize, lineHeight } = useTextStyle({ variant: 'label', weight: 'semibold' });
  useAlertTaps();
  if (!workspace) return null;

  const buildOptions = ({ route: { name } }) => ({
    title: t(`tabs.${name}`),
    tabBarAccessibilityLabel: t(`tabs.${name}`),
    headerShown: false,
    tabBarHideOnKeyboard: true,
    tabBarActiveTintColor: colors.ink,
    tabBarInactiveTintColor: colors.secondary,
    tabBarLabelStyle: { fontFamily, fontSize, lineHeight, fontWeight: 'normal' },
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? TABS[name].icon : `${TABS[name].icon}-outline`}
        size={23}
        color={focused ? 'ink' : 'secondary'}
      />
    ),
  });
  return (
    <>
      {hasAnyRole(user, 'driver') && <TripTracker />}
      <Tab.Navigator key={workspace.name} screenOptions={buildOptions}>
        {workspace.listTabs(user).map((name) => (
          <Tab.Screen key={name} name={name} component={TABS[name].component} />
        ))}
      </Tab.Navigator>
    </>
  );
}
