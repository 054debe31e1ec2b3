import type { ReactNode } from 'react';

import { Screen } from '../../components';

export function SettingsScreen(): ReactNode {
  return <Screen>{null}</Screen>;
}
