import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppProviders } from '@/contexts/AppProviders';
import { useAppFonts } from '@/hooks/useAppFonts';
import { useNetworkLoader } from '@/hooks/useNetworkLoader';
import { useSystemI18n } from '@/hooks/useSystemI18n';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/platform/appServices';
import { DatasetErrorScreen } from '@/screens/DatasetErrorScreen';
import { UnexpectedErrorScreen } from '@/screens/UnexpectedErrorScreen';

/** Root component. The splash screen stays until the fonts and the dataset have loaded. */
export function App({ services }: { services: AppServices }): ReactNode {
  const i18n = useSystemI18n(services);
  const areFontsReady = useAppFonts();
  const networkState = useNetworkLoader(services.openDatabase);
  const isReady = areFontsReady && networkState.status !== 'loading';

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <I18nextProvider i18n={i18n}>
          <StatusBar style="auto" />
          <ErrorBoundary FallbackComponent={UnexpectedErrorScreen}>
            {networkState.status === 'loaded' ? (
              <AppProviders services={services} network={networkState.network}>
                <RootNavigator />
              </AppProviders>
            ) : (
              <DatasetErrorScreen />
            )}
          </ErrorBoundary>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
