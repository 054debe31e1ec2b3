import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type PasswordPurpose = 'register' | 'reset';

/** The screens of a user who is signed out, or whose session has expired. */
export type AuthRoutes = {
  Welcome: undefined;
  EmailSignIn: undefined;
  /** `email` is the text typed so far, which need not be valid. */
  PasswordSetup: { purpose: PasswordPurpose; email: string };
  Code: undefined;
};

export type AuthScreenProps<Name extends keyof AuthRoutes> = NativeStackScreenProps<
  AuthRoutes,
  Name
>;

export function useAuthNavigation(): NativeStackNavigationProp<AuthRoutes> {
  return useNavigation();
}
