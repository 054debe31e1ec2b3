import { createStore, type StoreApi } from 'zustand';

import { getDevEndpoints, type Endpoints } from '../endpoints';
import { createFakeControls, type FakeControls } from '../fakes/fakeControls';

export interface PreviewSettings {
  endpoints: Endpoints;
  /** The phone's font size setting, as a factor. */
  textScale: number;
  /** Draws the status bar and home indicator, with their insets, also without the frame. */
  hasSystemBars: boolean;
}

declare global {
  interface Window {
    /** For Playwright and the browser console. */
    fakeControls: FakeControls;
  }
}

/** Keeps the state of `store` across reloads, and equal in the page and its iframe. */
function syncWithSessionStorage<State>(key: string, store: StoreApi<State>): StoreApi<State> {
  const loadState = (): void => store.setState(JSON.parse(sessionStorage.getItem(key) ?? '{}'));
  loadState();
  window.addEventListener('storage', (event) => {
    if (event.key === key) loadState();
  });
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
  return store;
}

export const controls = syncWithSessionStorage('preview-controls', createFakeControls());

export const settings = syncWithSessionStorage(
  'preview-settings',
  createStore<PreviewSettings>(() => ({
    endpoints: getDevEndpoints(location.hostname),
    textScale: 1,
    hasSystemBars: false,
  })),
);

window.fakeControls = controls;
