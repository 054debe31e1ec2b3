import type { ReactNode } from 'react';

import { Screen } from '../../../components';

export function ProductsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
