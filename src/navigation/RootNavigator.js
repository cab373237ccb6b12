import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { OnboardingScreen } from '../screens/account/ProfileSetupScreen';
import { RestoreScreen, SuspendedScreen } from '../screens/account/holdScreens';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { useSessionStore, useUser } from '../session/sessionStore';
import { TabNavigator } from './TabNavigator';
import { STACK_SCREENS } from './screens';
import { useWorkspaces } from './workspaces';

const Stack = createNativeStackNavigator();

export function RootNavigator() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  const user = useUser();
  const hasWorkspace = useWorkspaces().current !== undefined;

  function listScreens() {
    if (!isSignedIn) return { SignIn: SignInScreen };
    if (user.deletionRequestedAt) return { Restore: RestoreScreen };
    if (hasWorkspace) return { Tabs: TabNavigator, ...STACK_SCREENS };
    const { DeleteAccount, SupportChat } = STACK_SCREENS;
    const firstScreen = user.org?.suspensionReason
      ? { Suspended: SuspendedScreen }
      : { Onboarding: OnboardingScreen };
    return { ...firstScreen, DeleteAccount, SupportChat };
  }

  return (
    // `lastUnhandled` opens a link that arrived before sign-in, once the user has signed in.
    <Stack.Navigator UNSTABLE_routeNamesChangeBehavior="lastUnhandled" screenOptions={{ headerShown: false }}>
      {Object.entries(listScreens()).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
