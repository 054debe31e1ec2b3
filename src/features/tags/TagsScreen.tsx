import type { ReactNode } from 'react';

import { Screen } from '../../components';

export function TagsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
