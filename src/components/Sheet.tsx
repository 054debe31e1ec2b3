import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStyles, durations, radii, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Text } from './Text';

const DISMISS_DISTANCE = 80;

export interface SheetProps {
  title: string;
  onClose(): void;
  /** Fills the screen and leaves scrolling to the children, for a virtualised list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/** A bottom sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, isFullHeight = false, children }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: () => {
      if (dragOffset.get() > DISMISS_DISTANCE) scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, { duration: durations.fast }));
    },
  });
  const heightStyle = isFullHeight ? styles.fullHeight : styles.contentHeight;
  const bodyStyle = [styles.body, { paddingBottom: insets.bottom + spacing.lg }];

  return (
    <Overlay justifyContent="flex-end" onClose={onClose}>
      <Animated.View
        entering={SlideInDown.duration(durations.slow)}
        exiting={SlideOutDown.duration(durations.medium)}
        style={heightStyle}
      >
        <Animated.View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.sheet, heightStyle, dragStyle]}
        >
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
            </View>
          </GestureDetector>
          {isFullHeight ? (
            <View style={[bodyStyle, styles.fullHeight]}>{children}</View>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={bodyStyle}>
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  contentHeight: { flexShrink: 1 },
  fullHeight: { flex: 1 },
  sheet: {
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
    backgroundColor: colors.background,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1, paddingStart: spacing.xs },
  body: { gap: spacing.lg, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
