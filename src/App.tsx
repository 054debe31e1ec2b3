import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { RecoveryScreen } from './features/shared/RecoveryScreen';
import { LanguageProvider } from './i18n/LanguageProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { RuntimeProvider, useLanguagePreference, usePreferences } from './runtime';
import type { Services } from './services';
import { ThemeProvider } from './theme';

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <RuntimeProvider services={services}>
            <AppContent />
          </RuntimeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const languagePreference = useLanguagePreference();

  return (
    <ThemeProvider appearance={appearance}>
      <LanguageProvider preference={languagePreference}>
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <RecoveryScreen onRetry={resetErrorBoundary} />
          )}
        >
          <RootNavigator />
        </ErrorBoundary>
      </LanguageProvider>
    </ThemeProvider>
  );
}
