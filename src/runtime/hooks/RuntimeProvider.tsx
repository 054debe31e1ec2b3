import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { createContext, type ReactNode, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { getCurrencies } from 'react-native-localize';

import { useRequiredContext } from '../../lib/useRequiredContext';
import type { Services } from '../../services';
import { systemClock } from '../../store/clock';
import { createRuntime, type Runtime } from '../createRuntime';

const FALLBACK_CURRENCY = 'EUR';

type RuntimeContextValue = Runtime & { services: Services };

const RuntimeContext = createContext<RuntimeContextValue | null>(null);

interface RuntimeProviderProps {
  /** Read once, on mount. */
  services: Services;
  children: ReactNode;
}

export function RuntimeProvider({ services, children }: RuntimeProviderProps): ReactNode {
  const [runtime] = useState(() => ({ ...createPhoneRuntime(services), services }));

  useEffect(() => {
    void runtime.start();
    return () => void runtime.stop();
  }, [runtime]);

  return <RuntimeContext value={runtime}>{children}</RuntimeContext>;
}

export function useRuntime(): RuntimeContextValue {
  return useRequiredContext(RuntimeContext, 'RuntimeProvider');
}

function createPhoneRuntime(services: Services): Runtime {
  return createRuntime({
    services,
    createAsyncStorage,
    clock: systemClock,
    subscribeToForeground,
    deviceCurrency: getCurrencies()[0] ?? FALLBACK_CURRENCY,
    clearImageCache: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
    reportError: (error) => console.error(error),
  });
}

// iOS reports "inactive" under a permission prompt or a purchase sheet, while the app is visible.
function subscribeToForeground(listener: (isForeground: boolean) => void): () => void {
  listener(AppState.currentState !== 'background');
  const subscription = AppState.addEventListener('change', (state) =>
    listener(state !== 'background'),
  );
  return () => subscription.remove();
}
