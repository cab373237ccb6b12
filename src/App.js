import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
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
import { colors, navigationTheme, paperTheme } from './theme';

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
      {/* The only one: it measures from its parent, so it is right only where it fills the window. */}
      <KeyboardAvoidingView behavior="padding" style={styles.window}>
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
      </KeyboardAvoidingView>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, backgroundColor: colors.background },
});
