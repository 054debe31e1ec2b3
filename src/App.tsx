import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Services } from './services';

export function App({ services }: { services: Services }): ReactNode {
  return <SafeAreaProvider key={services.config.apiUrl} />;
}
