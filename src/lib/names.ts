import { TRANSLATIONS, type Language, LANGUAGES } from '@/i18n/translations';

import { SEED_INGREDIENTS, SEED_REASONS } from './seedRecords';
import { createNameKey, createSearchKey } from './text';
import type { CatalogRecord } from './types';

export type NamedRecord = Pick<CatalogRecord, 'id' | 'name'>;

const SEED_RECORDS = [...SEED_REASONS, ...SEED_INGREDIENTS];

/** Returns the name to display. A seed record is translated until the user renames it. */
export function translateName(record: NamedRecord, language: Language): string {
  const seed = SEED_RECORDS.find(({ id, name }) => id === record.id && name === record.name);
  return seed ? TRANSLATIONS[language].common.seedNames[seed.name] : record.name;
}

function listTranslatedNames(record: NamedRecord): string[] {
  return LANGUAGES.map((language) => translateName(record, language));
}

/** Returns the records whose name contains `query` in any language, ignoring case and accents. */
export function searchByName<T extends NamedRecord>(records: T[], query: string): T[] {
  const queryKey = createSearchKey(query);

  return records.filter((record) =>
    listTranslatedNames(record).some((name) => createSearchKey(name).includes(queryKey))
  );
}

/** Returns the record that has `name` in any language. */
export function findByName<T extends NamedRecord>(records: T[], name: string): T | undefined {
  const nameKey = createNameKey(name);

  return records.find((record) => listTranslatedNames(record).map(createNameKey).includes(nameKey));
}
