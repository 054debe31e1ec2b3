import type { ReactNode } from 'react';

import { Screen } from '../../../components';

export function EditProductScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
