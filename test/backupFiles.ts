// Builders of backup files and their records, with only the fields that the format requires.
import { SEED_INGREDIENTS, SEED_REASONS } from '@/lib/seedRecords';

import { BREAKAGE, GHEE } from './builders';

type Fields = Record<string, unknown>;

export const OLDER = '2027-01-01T00:00:00.000Z';
export const NEWER = '2027-01-03T00:00:00.000Z';
const DEFAULT_TIMESTAMP = '2027-01-02T00:00:00.000Z';

export function createTestId(serialNumber: number): string {
  return `aaaaaaaa-0000-4000-8000-${String(serialNumber).padStart(12, '0')}`;
}

export const SWEET_ID = createTestId(1);
export const BATCH_ID = createTestId(2);

export function buildFileSweet(overrides: Fields = {}) {
  return {
    id: SWEET_ID,
    name: 'Kaju Katli',
    defaultUnit: 'pcs',
    archived: false,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildFileWaste(overrides: Fields = {}) {
  return { id: createTestId(3), reasonId: BREAKAGE.id, quantity: 16, ...overrides };
}

export function buildFileIngredientRow(overrides: Fields = {}) {
  return { id: createTestId(4), ingredientId: GHEE.id, amount: 1.5, unit: 'kg', ...overrides };
}

/** By default, 200 pcs of the default sweet, with no rows. */
export function buildFileBatch(overrides: Fields = {}) {
  return {
    id: BATCH_ID,
    sweetId: SWEET_ID,
    producedAt: '2027-01-02T05:30:00+05:30',
    unit: 'pcs',
    quantityProduced: 200,
    createdAt: DEFAULT_TIMESTAMP,
    updatedAt: DEFAULT_TIMESTAMP,
    ingredients: [],
    waste: [],
    ...overrides,
  };
}

/** Returns the text of a backup. By default it has one sweet, the seed records and one batch. */
export function buildFile(overrides: Fields = {}): string {
  return JSON.stringify({
    format: 'sweet-batch-log',
    schemaVersion: 1,
    exportedAt: '2027-01-05T15:40:00.000Z',
    sweets: [buildFileSweet()],
    ingredients: SEED_INGREDIENTS.map((ingredient) => ({ ...ingredient, archived: false })),
    wasteReasons: SEED_REASONS.map(({ id, name }) => ({ id, label: name, archived: false })),
    batches: [buildFileBatch()],
    ...overrides,
  });
}

/** Returns `content` between the start and end markers of a JPEG, as base64. */
export function buildPhotoBase64(content: string): string {
  return Buffer.from(`\xff\xd8${content}\xff\xd9`, 'latin1').toString('base64');
}
