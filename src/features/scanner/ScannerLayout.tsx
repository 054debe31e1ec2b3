import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '../../components';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { DarkHeader } from './DarkHeader';

interface ScannerLayoutProps {
  /** Fills the screen behind everything else. */
  camera: ReactNode;
  /** The content of the bottom panel, which stays above the keyboard. */
  input: ReactNode;
  children: ReactNode;
}

export function ScannerLayout({ camera, input, children }: ScannerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  return (
    <View style={styles.screen}>
      {camera}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.overlay}
      >
        <DarkHeader title={t('scanner.title')} onClose={navigation.goBack} />
        {children}
        <View style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>{input}</View>
      </KeyboardAvoidingView>
      <View style={[styles.toast, { top: insets.top + 2 }]}>{isFocused && <ToastOutlet />}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.cameraBackground },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  panel: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  // Over the title, the only part of this screen that is neither a control nor the viewfinder.
  toast: {
    position: 'absolute',
    left: spacing.gutter + sizes.touchTarget + spacing.sm,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
}));
