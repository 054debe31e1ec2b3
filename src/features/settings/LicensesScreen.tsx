import type { ReactNode } from 'react';

import { Screen } from '../../components';

export function LicensesScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
