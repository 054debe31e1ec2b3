import type { ReactNode } from 'react';

import { Screen } from '../../components';

export function SyncStatusScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
