import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashBoundary } from './components/CrashBoundary';
import { FeedbackHost } from './components/feedback';
import { installDevice } from './device/currentDevice';
import { fontAssets } from './fonts';
import { RootNavigator } from './navigation/RootNavigator';
import { linking, navigationRef } from './navigation/linking';
import { queryClient } from './query/queryClient';
import { useAppLifecycle } from './session/useAppLifecycle';
import { navigationTheme, paperTheme } from './theme';

SplashScreen.preventAutoHideAsync();

/** @param {{ device: import('./device/currentDevice').Device }} props */
export function App({ device }) {
  installDevice(device);
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestored = useAppLifecycle();
  const isReady = isRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <QueryClientProvider client={queryClient}>
          <NavigationContainer
            ref={navigationRef}
            theme={navigationTheme}
            linking={linking}
            documentTitle={{ enabled: false }}
          >
            <PaperProvider theme={paperTheme}>
              <StatusBar style="dark" />
              <CrashBoundary>
                <RootNavigator />
              </CrashBoundary>
              <FeedbackHost />
            </PaperProvider>
          </NavigationContainer>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
