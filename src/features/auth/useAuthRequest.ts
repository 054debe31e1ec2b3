import { useRef, useState } from 'react';

import { useIsOnline } from '../../runtime';
import { type AuthFailure, toAuthFailure } from './authFailure';

interface AuthRequest<Name> {
  activeRequest: Name | null;
  /** The latest request's failure. */
  failure: AuthFailure | null;
  /** Resolves to the failure of `request`, if any. Does nothing while another request is active. */
  runRequest(name: Name, request: () => Promise<void>): Promise<AuthFailure | null>;
  clearFailure(): void;
}

/** Runs the requests of one sign-in screen, one at a time. */
export function useAuthRequest<Name extends string>(): AuthRequest<Name> {
  const isOnline = useIsOnline();
  const isRunning = useRef(false);
  const [activeRequest, setActiveRequest] = useState<Name | null>(null);
  const [failure, setFailure] = useState<AuthFailure | null>(null);

  async function runRequest(name: Name, request: () => Promise<void>): Promise<AuthFailure | null> {
    if (isRunning.current) return null;
    isRunning.current = true;
    setActiveRequest(name);
    setFailure(null);
    try {
      await request();
      return null;
    } catch (error) {
      const newFailure = toAuthFailure(error, isOnline);
      setFailure(newFailure);
      return newFailure;
    } finally {
      isRunning.current = false;
      setActiveRequest(null);
    }
  }

  return { activeRequest, failure, runRequest, clearFailure: () => setFailure(null) };
}
