import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import { Stack, ThemeProvider } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { CurrentUserRefresher } from '@/components/account/CurrentUserRefresher';
import { ServerDataProvider } from '@/components/app/ServerDataProvider';
import { ReceiptSync } from '@/components/billing/ReceiptSync';
import { LogbookPreloader } from '@/components/logbook/LogbookPreloader';
import { navigationTheme } from '@/components/navigation/navigationTheme';
import { ToastHost } from '@/components/ui/Toast';
import { useSavedSession } from '@/hooks/account/useSavedSession';

export { RecoveryScreen as ErrorBoundary } from '@/components/account/RecoveryScreen';

void SplashScreen.preventAutoHideAsync();

// Puts the tabs under a screen that a link opens from a cold start, so that Back works.
export const unstable_settings = { anchor: '(tabs)' };

const fonts = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  ...MaterialCommunityIcons.font,
};

// A native modal would cover the toasts, so these screens are cards that only move like one.
const modalOptions = { animation: 'slide_from_bottom' } as const;

export default function RootLayout() {
  const isSessionRestored = useSavedSession();
  const [areFontsLoaded, fontError] = useFonts(fonts);
  // The system font is better than a splash screen that never ends.
  const isReady = isSessionRestored && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <ThemeProvider value={navigationTheme}>
        <ServerDataProvider>
          <CurrentUserRefresher />
          <ReceiptSync />
          <LogbookPreloader />
          <StatusBar style="light" />
          <Stack screenOptions={{ headerShown: false }}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="sign-in" options={modalOptions} />
            <Stack.Screen name="trips/new" options={modalOptions} />
          </Stack>
          <ToastHost />
        </ServerDataProvider>
      </ThemeProvider>
    </GestureHandlerRootView>
  );
}
