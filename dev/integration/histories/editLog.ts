import type { Entity } from '../../../src/db/records';

/** An edit that the app reported as saved. */
export interface SavedEdit {
  entity: Entity;
  id: string;
  /** The values that the user changed. Null for a deletion. */
  fields: Record<string, unknown> | null;
}

export interface LoggedEdit extends SavedEdit {
  deviceIndex: number;
  /**
   * Bounds of the time that counts in a conflict, or null while the edit has not reached the
   * server. They differ only when the server replaces a future timestamp with its own time.
   */
  time: { earliest: number; latest: number } | null;
}
