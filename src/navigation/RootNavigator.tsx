import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useMemo } from 'react';

import { DialogProvider, PortalProvider, ToastProvider } from '../components';
import { RecoveryScreen } from '../features/shared/RecoveryScreen';
import { useSession, useSessionActions } from '../runtime';
import { useTheme } from '../theme';
import { AppNavigator } from './AppNavigator';
import { AuthNavigator } from './AuthNavigator';

export function RootNavigator(): ReactNode {
  const status = useSession((session) => session.status);
  const { loadSession } = useSessionActions();
  const { isDark, colors } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...colors, card: colors.surface, notification: colors.red },
    }),
    [colors, isDark],
  );

  // The launch screen stays up until the local data is loaded.
  if (status === 'loading') return null;
  if (status === 'storageFailed') return <RecoveryScreen onRetry={loadSession} />;

  return (
    <NavigationContainer theme={navigationTheme} onReady={SplashScreen.hide}>
      <ToastProvider>
        <PortalProvider>
          {/* The key closes a dialog that is open when the session ends. */}
          <DialogProvider key={status}>
            {status === 'signedIn' ? <AppNavigator /> : <AuthNavigator />}
          </DialogProvider>
        </PortalProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
