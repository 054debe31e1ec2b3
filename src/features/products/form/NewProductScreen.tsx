import type { ReactNode } from 'react';

import { Screen } from '../../../components';

export function NewProductScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
