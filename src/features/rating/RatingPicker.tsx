import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, Touchable } from '../../components';
import type { Rating } from '../../db/records';
import { createStyles, radii, spacing, useIsNarrowLayout, useTheme } from '../../theme';
import { playRatingHaptic } from './playRatingHaptic';
import { RatingIcon } from './RatingIcon';
import { RATING_STYLES, RATINGS } from './ratings';

interface RatingPickerProps {
  value: Rating | null | undefined;
  onChange(rating: Rating): void;
}

export function RatingPicker({ value, onChange }: RatingPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();

  return (
    <View
      role="radiogroup"
      aria-label={t('rating.question')}
      style={[styles.group, !isNarrow && styles.horizontalGroup]}
    >
      {RATINGS.map((rating) => {
        const { fill, soft, text } = RATING_STYLES[rating];
        const isSelected = rating === value;
        return (
          <Touchable
            key={rating}
            role="radio"
            aria-checked={isSelected}
            aria-label={t(`rating.label.${rating}`)}
            onPress={() => {
              playRatingHaptic(rating);
              onChange(rating);
            }}
            style={[
              styles.option,
              isNarrow ? styles.rowOption : styles.tileOption,
              isSelected && {
                borderColor: colors[fill],
                backgroundColor: colors[soft],
                boxShadow: `inset 0 0 0 1px ${colors[fill]}`,
              },
            ]}
          >
            <RatingIcon rating={rating} size={46} />
            <Text variant="label" color={isSelected ? text : 'text'} align="center">
              {t(`rating.label.${rating}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  group: { gap: spacing.sm },
  horizontalGroup: { flexDirection: 'row' },
  option: {
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  tileOption: { flex: 1, gap: spacing.sm, paddingVertical: 14 },
  rowOption: { flexDirection: 'row', gap: spacing.md, padding: spacing.sm },
}));
