import { io } from 'socket.io-client';

import { type AccountScope, addCleanup } from '../store/accountScope';

const POLL_INTERVAL_MS = 30_000;

interface LiveUpdatesOptions {
  apiUrl: string;
  getAccessToken(): string | undefined;
  /** Called when the server may have changes that this device has not pulled. */
  onChange(): void;
}

export interface LiveUpdates {
  /** Reopens a socket that the server refused or closed, which Socket.IO never does by itself. */
  ensureConnection(): void;
}

/** While the app is online and in the foreground, listens on a socket or else polls. */
export function startLiveUpdates(scope: AccountScope, options: LiveUpdatesOptions): LiveUpdates {
  const { apiUrl, getAccessToken, onChange } = options;
  let presentedToken: string | undefined;
  let cancelPollTimer: (() => void) | null = null;

  const socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: POLL_INTERVAL_MS,
    auth(sendCredentials) {
      presentedToken = getAccessToken();
      sendCredentials({ token: presentedToken });
    },
  });

  function isEnabled(): boolean {
    const { isOnline, isForeground } = scope.deviceStatus.getState();
    return isOnline && isForeground && !scope.signal.aborted;
  }

  function updatePollTimer(): void {
    if (isEnabled() && !socket.connected) {
      cancelPollTimer ??= scope.clock.startTimer(pollServer, POLL_INTERVAL_MS);
    } else {
      cancelPollTimer?.();
      cancelPollTimer = null;
    }
  }

  function pollServer(): void {
    cancelPollTimer = null;
    updatePollTimer();
    onChange();
  }

  function ensureConnection(): void {
    if (!isEnabled()) socket.disconnect();
    else if (!socket.active) socket.connect();
    updatePollTimer();
  }

  socket.on('changed', onChange);
  socket.on('connect', () => {
    updatePollTimer();
    // The server does not replay the events that it emitted while the socket was down.
    onChange();
  });
  socket.on('disconnect', (reason) => {
    updatePollTimer();
    // The server closes the sockets of an ended session, and a request reveals the cause.
    if (reason === 'io server disconnect') onChange();
  });
  socket.on('connect_error', () => {
    if (presentedToken !== getAccessToken()) ensureConnection();
  });

  addCleanup(scope, scope.deviceStatus.subscribe(ensureConnection));
  addCleanup(scope, ensureConnection);
  ensureConnection();
  return { ensureConnection };
}
