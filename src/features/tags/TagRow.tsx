import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconButton, ListRow } from '../../components';
import { spacing } from '../../theme';
import type { TagUsage } from './tagUsage';

interface TagRowProps {
  usage: TagUsage;
  onPress(): void;
  onOpenMenu(): void;
}

export function TagRow({
  usage: { tag, productCount },
  onPress,
  onOpenMenu,
}: TagRowProps): ReactNode {
  const { t } = useTranslation();

  // The menu button is a sibling of the row, because VoiceOver skips a button inside a button.
  return (
    <Card isFlush style={styles.card}>
      <View style={styles.row}>
        <ListRow
          icon="tag-outline"
          tone={productCount > 0 ? 'primary' : 'neutral'}
          title={tag.name}
          subtitle={t('tags.productCount', { count: productCount })}
          trailing={null}
          onPress={onPress}
        />
      </View>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        label={t('tags.options', { name: tag.name })}
        onPress={onOpenMenu}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: spacing.sm,
    paddingEnd: spacing.sm,
  },
  row: { flex: 1 },
});
