import type { ReactNode } from 'react';

import { Screen } from '../../../components';

export function ProductImageScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
