import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';

import type { Contribution } from '../api/wireTypes';
import type { Entitlement } from './entitlement';
import { parseJson } from './parseJson';
import type { OutboxEntry, UploadEntry } from './queueEntries';
import { createRecordTables, type RecordTables, type RecordWrite } from './records';

export const ACCOUNT_DATABASE_NAME = 'cartlight-account';

const FORMAT_VERSION = '1';
const FORMAT_VERSION_KEY = 'formatVersion';
const CHECKPOINT_KEY = 'checkpoint/current';
const ENTITLEMENT_KEY = 'entitlement/current';
// SQLite on older Android versions binds at most 999 variables in a statement.
const MAX_KEYS_PER_CALL = 900;

// One field tells a row from foreign JSON. Validating whole rows would multiply the launch time.
const REQUIRED_FIELDS: Record<string, string> = {
  op: 'op',
  upload: 'imageKey',
  checkpoint: 'cursor',
  contribution: 'status',
  entitlement: 'checkedAt',
};

export interface Checkpoint {
  cursor: number;
  /** When a pull last reached its final page. */
  lastSyncedAt: string | null;
}

export interface AccountData {
  records: RecordTables;
  /** In sequence order. */
  outbox: OutboxEntry[];
  uploads: UploadEntry[];
  checkpoint: Checkpoint;
  contributions: Contribution[];
  entitlement: Entitlement | null;
}

export interface Transaction {
  records?: readonly RecordWrite[];
  outboxEntries?: readonly OutboxEntry[];
  removedOutboxEntries?: readonly OutboxEntry[];
  uploads?: readonly UploadEntry[];
  removedUploads?: readonly UploadEntry[];
  checkpoint?: Checkpoint;
  contribution?: Contribution;
  entitlement?: Entitlement;
}

export interface AccountDatabase {
  loadData(): Promise<AccountData>;
  /** Stores all of `transaction` or none of it. */
  commit(transaction: Transaction): Promise<void>;
}

export function createAccountDatabase(storage: AsyncStorage): AccountDatabase {
  async function checkFormatVersion(): Promise<void> {
    const version = await storage.getItem(FORMAT_VERSION_KEY);
    if (version === null) {
      await storage.setItem(FORMAT_VERSION_KEY, FORMAT_VERSION);
    } else if (version !== FORMAT_VERSION) {
      throw new Error(`Storage format ${version} is unsupported; expected ${FORMAT_VERSION}.`);
    }
  }

  async function removeKeys(keys: string[]): Promise<void> {
    for (const batch of chunk(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(batch);
  }

  /** Fills `tables` from the keys `<table>/<id>`, and returns the keys that hold no row. */
  async function readTables(
    tables: Record<string, Map<string, unknown>>,
  ): Promise<{ removedKeys: string[]; unreadableKeys: string[] }> {
    const removedKeys: string[] = [];
    const unreadableKeys: string[] = [];
    for (const keys of chunk(await storage.getAllKeys(), MAX_KEYS_PER_CALL)) {
      const texts = await storage.getMany(keys);
      for (const key of keys) {
        const separatorIndex = key.indexOf('/');
        const tableName = key.slice(0, separatorIndex);
        const table = tables[tableName];
        if (!table) continue;
        const row = parseJson(texts[key]);
        if (row === null) removedKeys.push(key);
        else if (isRowOfTable(row, tableName)) table.set(key.slice(separatorIndex + 1), row);
        else unreadableKeys.push(key);
      }
    }
    return { removedKeys, unreadableKeys };
  }

  async function loadData(): Promise<AccountData> {
    await checkFormatVersion();
    const records = createRecordTables();
    const tables = {
      ...records,
      op: new Map<string, OutboxEntry>(),
      upload: new Map<string, UploadEntry>(),
      checkpoint: new Map<string, Checkpoint>(),
      contribution: new Map<string, Contribution>(),
      entitlement: new Map<string, Entitlement>(),
    };
    const { removedKeys, unreadableKeys } = await readTables(tables);

    const checkpoint = tables.checkpoint.get('current') ?? { cursor: 0, lastSyncedAt: null };
    try {
      if (unreadableKeys.length > 0) {
        // A pull from the start brings back the server's copy of each unreadable record.
        checkpoint.cursor = 0;
        await commit({ checkpoint });
      }
      await removeKeys([...removedKeys, ...unreadableKeys]);
    } catch {
      // A full disk must not prevent reading. The next load repeats the cleanup.
    }

    return {
      records,
      outbox: [...tables.op.values()].sort((first, second) => first.sequence - second.sequence),
      uploads: [...tables.upload.values()],
      checkpoint,
      contributions: [...tables.contribution.values()],
      entitlement: tables.entitlement.get('current') ?? null,
    };
  }

  async function commit(transaction: Transaction): Promise<void> {
    const entries = serializeWrites(transaction);
    const removedKeys = [
      ...(transaction.removedOutboxEntries ?? []).map(getOutboxKey),
      ...(transaction.removedUploads ?? []).map(getUploadKey),
    ];
    if (Object.keys(entries).length === 0) return removeKeys(removedKeys);

    // A set and a remove cannot share a transaction, so null marks the key until the next load.
    for (const key of removedKeys) entries[key] = 'null';
    await storage.setMany(entries);
  }

  return { loadData, commit };
}

function isRowOfTable(row: unknown, tableName: string): boolean {
  const requiredField = REQUIRED_FIELDS[tableName] ?? 'updatedAt';
  return typeof row === 'object' && row !== null && requiredField in row;
}

function getOutboxKey(entry: OutboxEntry): string {
  return `op/${entry.op.id}`;
}

function getUploadKey(upload: UploadEntry): string {
  return `upload/${upload.imageKey}`;
}

function serializeWrites(transaction: Transaction): Record<string, string> {
  const { records = [], outboxEntries = [], uploads = [] } = transaction;
  const { checkpoint, contribution, entitlement } = transaction;
  const entries: Record<string, string> = {};
  function addEntry(key: string, value: object): void {
    entries[key] = JSON.stringify(value);
  }

  for (const { entity, id, record } of records) addEntry(`${entity}/${id}`, record);
  for (const entry of outboxEntries) addEntry(getOutboxKey(entry), entry);
  for (const upload of uploads) addEntry(getUploadKey(upload), upload);
  if (checkpoint) addEntry(CHECKPOINT_KEY, checkpoint);
  if (contribution) addEntry(`contribution/${contribution.productId}`, contribution);
  if (entitlement) addEntry(ENTITLEMENT_KEY, entitlement);
  return entries;
}
