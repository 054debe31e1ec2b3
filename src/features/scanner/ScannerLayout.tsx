import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ToastOutlet } from '../../components';
import { createStyles, radii, spacing } from '../../theme';
import { DarkHeader } from '../shared/DarkHeader';

// The picture extends this far under the header and the panel alike, so that its centre, where
// the camera focuses, stays in the viewfinder when the card or the keyboard appears.
const CAMERA_OVERFLOW = 160;
// Directly below the header.
const TOAST_OFFSET = 60;
// A shorter window cannot hold both the controls and the panel above the keyboard.
const MIN_HEIGHT_FOR_CONTROLS = 600;

interface ScannerLayoutProps {
  camera: ReactNode;
  /** Takes the height that the other parts leave. */
  viewfinder: ReactNode;
  controls: ReactNode;
  /** The top of the bottom panel, which stays above the keyboard. */
  card: ReactNode;
  /** The input at the bottom of the panel. */
  children: ReactNode;
}

export function ScannerLayout({
  camera,
  viewfinder,
  controls,
  card,
  children,
}: ScannerLayoutProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { height, fontScale } = useWindowDimensions();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const areControlsHidden = isKeyboardVisible && height < MIN_HEIGHT_FOR_CONTROLS * fontScale;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <View style={styles.header}>
        <DarkHeader title={t('scanner.title')} onClose={navigation.goBack} />
      </View>
      <View style={styles.viewfinder}>
        <View style={styles.camera}>{camera}</View>
        {viewfinder}
      </View>
      {!areControlsHidden && controls}
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        {card}
        <View style={styles.input}>{children}</View>
      </View>
      <View style={[styles.toast, { top: insets.top + TOAST_OFFSET }]}>
        {isFocused && <ToastOutlet />}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.cameraBackground },
  header: { zIndex: 1 },
  viewfinder: { flex: 1 },
  camera: {
    position: 'absolute',
    top: -CAMERA_OVERFLOW,
    right: 0,
    bottom: -CAMERA_OVERFLOW,
    left: 0,
  },
  toast: {
    zIndex: 1,
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.surface,
  },
  input: { paddingHorizontal: spacing.gutter, paddingVertical: 14 },
}));
