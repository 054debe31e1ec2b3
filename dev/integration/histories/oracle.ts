import { isEqual, uniq } from 'es-toolkit';

import type { PullPage } from '../../../src/api/wireTypes';
import type { LoggedEdit } from './editLog';

type ServerRecord = Record<string, unknown>;

/**
 * Checks the server's final state against the protocol's promise, and describes each violation.
 * It resolves no conflict itself and shares no logic with the app or the server: it only asks,
 * for each saved edit, whether the edit is visible or the promise allows its loss.
 */
export function findViolations(log: LoggedEdit[], finalState: PullPage): string[] {
  const { products, tags, purchases, profile, tombstones } = finalState;
  const records: ServerRecord[] = [...products, ...tags, ...purchases, { ...profile }];

  function getSurvivorId(id: string): string {
    const mergedIntoId = tombstones.find((tombstone) => tombstone.id === id)?.mergedIntoId;
    return mergedIntoId ? getSurvivorId(mergedIntoId) : id;
  }

  /** The edits of `id` and of every record that was merged with it. */
  function listEdits(id: string): LoggedEdit[] {
    return log.filter((edit) => getSurvivorId(edit.id) === getSurvivorId(id));
  }

  function wasEverDeleted(id: string): boolean {
    return listEdits(id).some((edit) => edit.fields === null);
  }

  function listNewerEdits(edit: LoggedEdit): LoggedEdit[] {
    return listEdits(edit.id).filter((other) => {
      // On one device the order of edits counts, whatever its clock does.
      const isSameSource = other.deviceIndex === edit.deviceIndex && other.id === edit.id;
      if (isSameSource) return log.indexOf(other) > log.indexOf(edit);
      return other.time && edit.time && other.time.latest >= edit.time.earliest;
    });
  }

  function isVisible(edit: LoggedEdit, field: string, finalValue: unknown): boolean {
    const value = edit.fields?.[field];
    // A merge fills empty fields, joins both notes and unites the tags.
    const wasMerged = listEdits(edit.id).some((other) => other.id !== edit.id);
    if (field === 'productId') return finalValue === getSurvivorId(value as string);
    if (field === 'tagIds') {
      const savedIds = (value as string[]).map(getSurvivorId);
      const finalIds = finalValue as string[];
      return (
        savedIds.every((id) => finalIds.includes(id) || wasEverDeleted(id)) &&
        (wasMerged || finalIds.every((id) => savedIds.includes(id)))
      );
    }
    if (wasMerged && value === null) return true;
    if (wasMerged && field === 'notes') return String(finalValue).includes(value as string);
    return isEqual(finalValue, value);
  }

  function checkEdit(edit: LoggedEdit): string[] {
    if (!edit.time) return ['never reached the server'];
    const record = records.find(({ id }) => id === getSurvivorId(edit.id));
    const newerEdits = listNewerEdits(edit);

    if (edit.fields === null) {
      const isAllowed = record?.id !== edit.id || newerEdits.some(({ fields }) => fields);
      return isAllowed ? [] : ['was undone without a newer edit'];
    }

    const isDeletionAllowed =
      newerEdits.some(({ fields }) => fields === null) ||
      listEdits(edit.id).some(
        ({ fields }) => typeof fields?.productId === 'string' && wasEverDeleted(fields.productId),
      );
    if (isDeletionAllowed) return [];
    if (!record) return ['lost its record'];

    return Object.keys(edit.fields)
      .filter((field) => !newerEdits.some(({ fields }) => fields && field in fields))
      .filter((field) => !isVisible(edit, field, record[field]))
      .map((field) => `lost ${field} to ${JSON.stringify(record[field])}`);
  }

  return [
    ...log.flatMap((edit) => checkEdit(edit).map((text) => `${JSON.stringify(edit)} ${text}`)),
    ...findIntegrityViolations(finalState),
  ];
}

function findIntegrityViolations({ products, tags, purchases }: PullPage): string[] {
  const liveIds = new Set([...products, ...tags].map(({ id }) => id));
  const references = [
    ...products.flatMap(({ tagIds = [] }) => tagIds),
    ...purchases.map(({ productId }) => productId),
  ];
  const uniqueKeys = [
    ...products.flatMap(({ barcode }) => (barcode ? Number(barcode) : [])),
    ...tags.map(({ name }) => name.toLowerCase()),
  ];
  return [
    ...references.filter((id) => !liveIds.has(id)).map((id) => `Dangling reference to ${id}`),
    ...(uniq(uniqueKeys).length < uniqueKeys.length ? [`Duplicate among ${uniqueKeys}`] : []),
  ];
}
