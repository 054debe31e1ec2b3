import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, type Ref, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, spacing } from '../theme';
import { ToastOutlet } from './Toast';

const SCROLL_EVENT_INTERVAL_MS = 16;

interface ScreenProps {
  header?: ReactNode;
  /** The main actions. They stay at the bottom, and above the keyboard. */
  footer?: ReactNode;
  /** Floats over the bottom of the content. */
  floatingAction?: ReactNode;
  /** False when `children` is a list that scrolls and pads itself. */
  isScrollable?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  onScroll?(offset: number): void;
  children: ReactNode;
}

/** The frame of a screen: safe areas, scrolling, keyboard avoidance and the toast. */
export function Screen({
  header,
  footer,
  floatingAction,
  isScrollable = true,
  scrollRef,
  onScroll,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [footerHeight, setFooterHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {header}
      <View
        style={[styles.headerBorder, isScrolled && isScrollable && styles.visibleHeaderBorder]}
      />
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + spacing.xxl}
          keyboardDismissMode="interactive"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
          onScroll={({ nativeEvent: { contentOffset } }) => {
            setIsScrolled(contentOffset.y > spacing.xs);
            onScroll?.(contentOffset.y);
          }}
          contentContainerStyle={styles.scrollContent}
          style={styles.body}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        style={[Boolean(footer) && styles.footerBar, { paddingBottom: bottomInset }]}
      >
        <View onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardStickyView>
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        enabled={!isAboveTabBar}
        style={[styles.floating, { bottom: footerHeight + bottomInset + spacing.md }]}
      >
        {isFocused && <ToastOutlet />}
        {floatingAction}
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  headerBorder: { height: 1, marginTop: -1 },
  visibleHeaderBorder: { backgroundColor: colors.border },
  body: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
  },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
  floating: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
}));
