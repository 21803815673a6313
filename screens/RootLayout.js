import Ionicons from '@expo/vector-icons/Ionicons';
import { useQuery } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationThemeProvider, Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { Button } from '../components/Button';
import { PhotoDecoderHost } from '../components/scan/PhotoDecoderHost';
import { StateMessage } from '../components/StateMessage';
import { ToastHost } from '../components/Toast';
import { FontFiles } from '../constants/Fonts';
import { ProProvider } from '../contexts/ProContext';
import { QueryProvider } from '../contexts/QueryProvider';
import { useServices } from '../contexts/ServicesContext';
import { ThemeProvider, useTheme } from '../contexts/ThemeContext';
import { usePendingProductRetry } from '../hooks/usePendingProductRetry';
import { useSettings } from '../hooks/useSettings';
import { getText } from '../locales';
import { ClinicalGate } from './ClinicalGate';
import { prepareFirstScan } from './prepareFirstScan';

export default function RootLayout() {
  const { appearance } = useServices();
  const { theme } = useSettings();

  useEffect(() => {
    appearance.setTheme(theme);
  }, [appearance, theme]);

  return (
    <QueryProvider>
      <ThemeProvider mode={theme}>
        <StartupGate>
          <ProProvider>
            <ClinicalGate>
              <RootStack />
            </ClinicalGate>
          </ProProvider>
          <ToastHost />
        </StartupGate>
      </ThemeProvider>
    </QueryProvider>
  );
}

/** Renders nothing until the settings are loaded: the defaults would bypass the lock and PHI masking. */
function StartupGate({ children }) {
  const { settings } = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...FontFiles, ...Ionicons.font });
  const settingsQuery = useQuery({
    queryKey: ['startup'],
    queryFn: () => settings.loadSettings().then(() => true),
  });
  const isLoading = settingsQuery.isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (settingsQuery.isSuccess) return children;
  return (
    <StateMessage icon="alert-circle-outline" {...getText('common.startFailed')}>
      <Button label={getText('common.tryAgain')} onPress={() => settingsQuery.refetch()} />
    </StateMessage>
  );
}

function RootStack() {
  const { colors, isDark } = useTheme();
  usePendingProductRetry();
  useEffect(prepareFirstScan, []);
  return (
    <NavigationThemeProvider value={isDark ? DarkTheme : DefaultTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack
        screenOptions={{
          headerShown: false,
          presentation: 'modal',
          contentStyle: { backgroundColor: colors.page },
        }}
      >
        <Stack.Screen name="(tabs)" options={{ presentation: 'card' }} />
      </Stack>
      <PhotoDecoderHost />
    </NavigationThemeProvider>
  );
}
