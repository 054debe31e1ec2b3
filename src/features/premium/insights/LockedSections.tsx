import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListGroup, ListRow } from '../../../components';
import { useAppNavigation } from '../../routes';

const FEATURES = [
  { name: 'bestPrice', icon: 'tag-check-outline' },
  { name: 'priceHistory', icon: 'chart-line' },
  { name: 'nutrition', icon: 'nutrition' },
  { name: 'ingredients', icon: 'format-list-bulleted' },
  { name: 'organic', icon: 'leaf' },
] as const;

/** What a free user sees in place of the Premium sections. It receives no product data. */
export function LockedSections(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <ListGroup title={t('premium.lockedTitle')}>
      {FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`premium.features.${name}`)}
          accessibilityLabel={t('premium.locked', { feature: t(`premium.features.${name}`) })}
          trailing={<Icon name="lock-outline" color="textMuted" size={20} />}
          onPress={() => navigation.navigate('Paywall')}
        />
      ))}
    </ListGroup>
  );
}
