// The records that migration 1 inserts, so they must not change. Their ids are fixed, and merging
// the backups of two installations therefore creates no duplicates.
export const SEED_REASONS = [
  { id: '00000000-0000-4000-8000-000000000001', name: 'Trimmings' },
  { id: '00000000-0000-4000-8000-000000000002', name: 'Overcooking' },
  { id: '00000000-0000-4000-8000-000000000003', name: 'Breakage' },
  { id: '00000000-0000-4000-8000-000000000004', name: 'Other' },
] as const;

export const SEED_INGREDIENTS = [
  { id: '00000000-0000-4000-8000-000000000005', name: 'Ghee', defaultUnit: 'kg' },
  { id: '00000000-0000-4000-8000-000000000006', name: 'Mawa', defaultUnit: 'kg' },
  { id: '00000000-0000-4000-8000-000000000007', name: 'Besan', defaultUnit: 'kg' },
  { id: '00000000-0000-4000-8000-000000000008', name: 'Sugar', defaultUnit: 'kg' },
  { id: '00000000-0000-4000-8000-000000000009', name: 'Milk', defaultUnit: 'l' },
  { id: '00000000-0000-4000-8000-000000000010', name: 'Spices', defaultUnit: 'g' },
] as const;

/** The `updatedAt` of a seed record: any edit is newer. */
export const EPOCH_TIMESTAMP = '1970-01-01T00:00:00.000Z';
