import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  /** Shortens the title in its middle, for text without word breaks such as an email address. */
  isTitleTruncated?: boolean;
  subtitle?: string;
  /** The current setting, shown after the title. */
  value?: string;
  icon?: IconName;
  /** Colours the icon; `danger` also colours the title. */
  tone?: Tone;
  /** Replaces the chevron of a pressable row. `null` removes it. */
  trailing?: ReactNode;
  onPress?(): void;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  isTitleTruncated = false,
  subtitle,
  value,
  icon,
  tone = 'primary',
  onPress,
  isDisabled = false,
  trailing = onPress && !isDisabled && <Icon name="chevron-right" color="textMuted" />,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  ...touchableProps
}: ListRowProps): ReactNode {
  const titleColor = tone === 'danger' ? 'redText' : 'text';
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />}
      <View style={styles.body}>
        <View style={styles.titles}>
          <Text
            variant="rowTitle"
            color={isDisabled ? 'textMuted' : titleColor}
            numberOfLines={isTitleTruncated ? 1 : undefined}
            ellipsizeMode="middle"
          >
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="textMuted">
              {subtitle}
            </Text>
          ) : null}
        </View>
        {value ? (
          <Text variant="bodySmall" color="textMuted">
            {value}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 58,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  titles: { flexShrink: 1 },
});
