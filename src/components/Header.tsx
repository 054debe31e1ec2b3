import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  titleLineCount?: number;
  /** `close` for a task that the user abandons, `back` for a screen that they navigated into. */
  dismissal?: 'back' | 'close';
  trailing?: ReactNode;
}

/** The header of a stack screen. */
export function Header({
  title,
  titleLineCount = 2,
  dismissal = 'back',
  trailing,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={dismissal === 'back' ? 'arrow-left' : 'close'}
        label={dismissal === 'back' ? t('common.back') : t('common.close')}
        onPress={navigation.goBack}
      />
      <View style={styles.title}>
        {title ? (
          <Text role="heading" variant="subtitle" numberOfLines={titleLineCount}>
            {title}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}

interface TabHeaderProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
}

/** The header of a tab's root screen. */
export function TabHeader({ title, leading, trailing }: TabHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      {leading}
      <Text role="heading" variant="headline" numberOfLines={1} style={styles.tabTitle}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 56,
    paddingHorizontal: spacing.gutter,
  },
  title: { flex: 1, paddingStart: spacing.xs },
  tabTitle: { flex: 1 },
});
