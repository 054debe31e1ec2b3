import type { ReactNode } from 'react';

import { Screen } from '../../../components';

export function ProductDetailScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
