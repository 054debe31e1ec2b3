import { type ReactNode, useEffect, useEffectEvent, useLayoutEffect } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, durations, spacing } from '../theme';
import { Portal } from './Portal';

interface OverlayProps {
  justifyContent: 'center' | 'flex-end';
  onClose(): void;
  children: ReactNode;
}

/** The scrim under a sheet or dialog. A tap on it, Android's back and iOS's escape call `onClose`. */
export function Overlay({ justifyContent, onClose, children }: OverlayProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  // A layout effect runs before the portal's content mounts, so a field in it keeps its autoFocus.
  useLayoutEffect(() => Keyboard.dismiss(), []);

  // The newest listener runs first, so subscribing only once keeps the overlays in their order.
  const handleBackPress = useEffectEvent(onClose);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View
        entering={FadeIn.duration(durations.medium)}
        exiting={FadeOut.duration(durations.medium)}
        style={StyleSheet.absoluteFill}
      >
        <Pressable aria-hidden role="none" onPress={onClose} style={styles.scrim} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.content, { justifyContent, paddingTop: insets.top + spacing.lg }]}
      >
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const useStyles = createStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  content: { flex: 1, pointerEvents: 'box-none' },
}));
