import { MAX_NAME_LENGTH } from '@/lib/limits';
import type { NamedRecord } from '@/lib/names';
import { createNameKey } from '@/lib/text';

import type { Rename } from './types';

function appendSuffix(name: string, suffixNumber: number): string {
  const suffix = ` (${suffixNumber})`;
  const characters = Array.from(name).slice(0, MAX_NAME_LENGTH - suffix.length);
  return characters.join('').trimEnd() + suffix;
}

/** Lists the renames that make `records` unique among themselves and among `reservedNames`. */
export function resolveNameConflicts(records: NamedRecord[], reservedNames: string[]): Rename[] {
  const usedKeys = new Set(reservedNames.map(createNameKey));
  const lastSuffixNumbers = new Map<string, number>();

  function reserveName(name: string): boolean {
    const key = createNameKey(name);
    const isFree = !usedKeys.has(key);
    usedKeys.add(key);
    return isFree;
  }

  // Free names are reserved first, so that a suffix never takes the name of a later record.
  const conflictingRecords = records.filter((record) => !reserveName(record.name));

  return conflictingRecords.map(({ id, name }) => {
    let suffixNumber = lastSuffixNumbers.get(name) ?? 2;
    while (!reserveName(appendSuffix(name, suffixNumber))) {
      suffixNumber++;
    }
    lastSuffixNumbers.set(name, suffixNumber);
    return { id, originalName: name, name: appendSuffix(name, suffixNumber) };
  });
}
