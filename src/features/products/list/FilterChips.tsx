import { difference } from 'es-toolkit';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type ScrollViewInstance, StyleSheet } from 'react-native';

import { Chip } from '../../../components';
import { spacing } from '../../../theme';
import { RatingIcon } from '../../rating/RatingIcon';
import { RATINGS } from '../../rating/ratings';
import { listMostUsedTags } from '../../tags/tagUsage';
import { useTagUsages } from '../../tags/useTagUsages';
import type { FilterResult } from './filterEntries';
import type { FilterControls } from './useProductFilter';

// The search field and the Tags tab reach the other tags.
const MAX_TAG_CHIP_COUNT = 20;

interface FilterChipsProps {
  controls: FilterControls;
  ratingCounts: FilterResult['ratingCounts'];
}

/** Selected tags come first, so that a filter is never active out of view. */
export function FilterChips({ controls, ratingCounts }: FilterChipsProps): ReactNode {
  const { t } = useTranslation();
  const { filter, toggleRating, toggleTag, clearChips } = controls;
  const scrollRef = useRef<ScrollViewInstance>(null);
  const usages = useTagUsages();
  const mostUsedTags = useMemo(() => listMostUsedTags(usages, MAX_TAG_CHIP_COUNT), [usages]);

  useEffect(() => {
    scrollRef.current?.scrollTo({ x: 0, animated: false });
  }, [filter.tags]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.chips}
      style={styles.scrollView}
    >
      <Chip
        label={t('products.filters.all')}
        isSelected={filter.ratings.length === 0 && filter.tags.length === 0}
        onPress={clearChips}
      />
      {filter.tags.map((tag) => (
        <Chip
          key={tag.id}
          label={tag.name}
          trailingIcon="close"
          isSelected
          onPress={() => toggleTag(tag)}
        />
      ))}
      {RATINGS.map((rating) => (
        <Chip
          key={rating}
          label={t('products.filters.ratingCount', { total: ratingCounts[rating] })}
          accessibilityLabel={t('products.filters.rating', {
            rating: t(`rating.label.${rating}`),
            count: ratingCounts[rating],
          })}
          leading={<RatingIcon rating={rating} size={20} />}
          isSelected={filter.ratings.includes(rating)}
          onPress={() => toggleRating(rating)}
        />
      ))}
      {difference(mostUsedTags, filter.tags).map((tag) => (
        <Chip key={tag.id} label={tag.name} isSelected={false} onPress={() => toggleTag(tag)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
});
