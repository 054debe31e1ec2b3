import type { Tag } from '../../../../db/records';
import { toNameKey } from '../../../../lib/text';

/** A tag that the form offers. A new tag has no id, and is created when the form is saved. */
export interface TagOption {
  id?: string;
  name: string;
}

export function toTagOption({ id, name }: Tag): TagOption {
  return { id, name };
}

export function getTagKey({ id, name }: TagOption): string {
  return id ?? toNameKey(name);
}

export function includesTag(tags: TagOption[], tag: TagOption): boolean {
  return tags.some((other) => getTagKey(other) === getTagKey(tag));
}

export function toggleTag(tags: TagOption[], tag: TagOption): TagOption[] {
  return includesTag(tags, tag)
    ? tags.filter((other) => getTagKey(other) !== getTagKey(tag))
    : [...tags, tag];
}
