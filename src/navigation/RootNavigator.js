import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OnboardingScreen } from '../screens/account/ProfileSetupScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useSessionStore } from '../session/sessionStore';
import { TabNavigator } from './TabNavigator';
import { STACK_SCREENS } from './screens';
import { useWorkspaces } from './workspaces';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const hasWorkspace = useWorkspaces().current !== undefined;

  function listScreens() {
    if (!isSignedIn) return { SignIn: SignInScreen };
    return hasWorkspace ? { Tabs: TabNavigator, ...STACK_SCREENS } : { Onboarding: OnboardingScreen };
  }

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {Object.entries(listScreens()).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
