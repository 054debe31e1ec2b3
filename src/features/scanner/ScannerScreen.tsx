import type { ReactNode } from 'react';

import { Screen } from '../../components';

export function ScannerScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
