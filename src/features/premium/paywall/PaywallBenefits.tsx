import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../components';

const BENEFITS = [
  { name: 'unlimited', icon: 'infinity' },
  { name: 'prices', icon: 'chart-line' },
  { name: 'nutrition', icon: 'nutrition' },
  { name: 'organic', icon: 'leaf' },
] as const;

export function PaywallBenefits(): ReactNode {
  const { t } = useTranslation();

  return (
    <ListGroup>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow key={name} icon={icon} title={t(`premium.paywall.benefits.${name}`)} />
      ))}
    </ListGroup>
  );
}
