import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { useRequiredContext } from '../lib/useRequiredContext';
import { createStyles, durations, radii, shadows, sizes, spacing } from '../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const DISPLAY_DURATION_MS = 4000;
const DISPLAY_DURATION_WITH_ACTION_MS = 8000;

interface Toast {
  message: string;
  action?: { label: string; onPress(): unknown };
}

const ToastContext = createContext<Toast | null>(null);
const SetToastContext = createContext<((toast: Toast | null) => void) | null>(null);

/** Returns a function that shows a toast in place of the current one. It outlives the screen. */
export function useToast(): (toast: Toast) => void {
  return useRequiredContext(SetToastContext, 'ToastProvider');
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;
    const duration = toast.action ? DISPLAY_DURATION_WITH_ACTION_MS : DISPLAY_DURATION_MS;
    const timer = setTimeout(() => setToast(null), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <SetToastContext value={setToast}>
      <ToastContext value={toast}>{children}</ToastContext>
    </SetToastContext>
  );
}

/** Draws the current toast. The focused screen renders it, clear of its own bottom controls. */
export function ToastOutlet(): ReactNode {
  const styles = useStyles();
  const toast = use(ToastContext);
  const setToast = useRequiredContext(SetToastContext, 'ToastProvider');
  if (!toast) return null;
  const { message, action } = toast;

  return (
    <Animated.View
      role="status"
      entering={FadeInDown.duration(durations.medium)}
      style={styles.toast}
    >
      <Text variant="bodySmall" color="onInverse" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="rowTitle" color="inversePrimary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: sizes.touchTarget },
}));
