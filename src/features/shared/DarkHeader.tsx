import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { IconButton, Text } from '../../components';
import { spacing, useTheme } from '../../theme';

interface DarkHeaderProps {
  title: string;
  onClose(): void;
}

/** The header and status bar over a camera picture or a photo, light in both themes. */
export function DarkHeader({ title, onClose }: DarkHeaderProps): ReactNode {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.header, { paddingTop: insets.top + 6 }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <Scrim />
      <IconButton icon="close" label={t('common.close')} variant="camera" onPress={onClose} />
      <Text
        role="heading"
        variant="subtitle"
        color="onCamera"
        numberOfLines={1}
        style={styles.title}
      >
        {title}
      </Text>
    </View>
  );
}

/** Keeps the title legible over a bright picture. */
function Scrim(): ReactNode {
  const { cameraBackground } = useTheme().colors;
  const gradientId = useId();

  return (
    <View aria-hidden style={styles.scrim}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x2="0" y2="1">
            <Stop offset="0.6" stopColor={cameraBackground} stopOpacity={0.6} />
            <Stop offset="1" stopColor={cameraBackground} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: 6,
  },
  title: { flex: 1 },
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: -spacing.xxl,
    left: 0,
    pointerEvents: 'none',
  },
});
