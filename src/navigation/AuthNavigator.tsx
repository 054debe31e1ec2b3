import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import type { AuthRoutes } from '../features/auth/authRoutes';
import { CodeScreen } from '../features/auth/email/CodeScreen';
import { EmailSignInScreen } from '../features/auth/email/EmailSignInScreen';
import { PasswordSetupScreen } from '../features/auth/email/PasswordSetupScreen';
import { VerificationProvider } from '../features/auth/email/verification';
import { WelcomeScreen } from '../features/auth/welcome/WelcomeScreen';

const Stack = createNativeStackNavigator<AuthRoutes>();

export function AuthNavigator(): ReactNode {
  return (
    <VerificationProvider>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="EmailSignIn" component={EmailSignInScreen} />
        <Stack.Screen name="PasswordSetup" component={PasswordSetupScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </VerificationProvider>
  );
}
