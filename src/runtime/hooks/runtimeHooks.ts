import { noop } from 'es-toolkit';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import type { Profile } from '../../db/records';
import type { Services } from '../../services';
import type { PreferencesState } from '../../store/preferences';
import type { SessionActions, SessionState } from '../session';
import { useRuntime } from './RuntimeProvider';

export function useServices(): Services {
  return useRuntime().services;
}

export function useIsOnline(): boolean {
  return useStore(useRuntime().deviceStatus, (status) => status.isOnline);
}

export function useIsForeground(): boolean {
  return useStore(useRuntime().deviceStatus, (status) => status.isForeground);
}

export function usePreferences<T>(selector: (state: PreferencesState) => T): T {
  return useStore(useRuntime().preferences, selector);
}

export function useSession<T>(selector: (state: SessionState) => T): T {
  return useStore(useRuntime().session, selector);
}

export function useSessionActions(): SessionActions {
  return useRuntime().sessionActions;
}

/** The profile's language, or "system" when there is no account. */
export function useLanguagePreference(): Profile['language'] {
  const collection = useSession((session) => session.account?.collection);
  return useSyncExternalStore(
    collection?.subscribe ?? subscribeToNothing,
    () => collection?.getState().profile.language ?? 'system',
  );
}

function subscribeToNothing(): () => void {
  return noop;
}
