import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Screen, TabHeader } from '../../components';
import { useCollection } from '../../runtime';
import type { TabScreenProps } from '../routes';
import { TagList } from './TagList';

export function TagsScreen({ navigation }: TabScreenProps<'Tags'>): ReactNode {
  const { t } = useTranslation();
  const hasTags = useCollection((state) => state.tags.size > 0);

  return (
    <Screen header={<TabHeader title={t('common.tabs.tags')} />} isScrollable={!hasTags}>
      {hasTags ? (
        <TagList onSelect={(tag) => navigation.navigate('Products', { tagId: tag.id })} />
      ) : (
        <EmptyState
          icon="tag-multiple-outline"
          title={t('tags.empty.title')}
          message={t('tags.empty.message')}
          action={{
            label: t('tags.empty.action'),
            variant: 'soft',
            onPress: () => navigation.navigate('Products'),
          }}
        />
      )}
    </Screen>
  );
}
