import { saveBatch } from '@/db/batchMutations';
import { setArchived } from '@/db/catalog';
import type { Database } from '@/db/database';
import { saveIngredient } from '@/db/ingredients';
import { saveSweet } from '@/db/sweets';
import { saveWasteReason } from '@/db/wasteReasons';
import { toLocalDateTime } from '@/lib/dates';
import { createId } from '@/lib/ids';
import { MAX_QUANTITY } from '@/lib/quantity';

/** Adds three batches at `now`, and catalog records, that are at the limits of every layout. */
export async function seedExtremeRecords(database: Database, now: Date): Promise<void> {
  const sweetDefaults = {
    defaultUnit: 'kg',
    description: '',
    photoUri: null,
    unitValue: null,
  } as const;
  const longSweet = {
    ...sweetDefaults,
    id: createId(),
    name: 'Shahi Kesar Pista Badam Anjeer Dry Fruit Roll, Diwali Hamper',
    photoUri: 'missing.jpg',
    unitValue: 125_050,
  };
  const hindiSweet = { ...sweetDefaults, id: createId(), name: 'मूँग दाल की बर्फ़ी' };
  const archivedSweet = { ...sweetDefaults, id: createId(), name: 'Ghevar' };
  for (const sweet of [longSweet, hindiSweet, archivedSweet]) {
    await saveSweet(database, sweet, now);
  }
  await setArchived(database, { table: 'sweet', id: archivedSweet.id, archived: true }, now);

  const reason = {
    id: createId(),
    name: 'Returned unsold from the railway station counter after 10 pm',
  };
  const ingredient = {
    id: createId(),
    name: 'Kashmiri mongra saffron, soaked overnight in warm rose water',
    defaultUnit: 'g',
  } as const;
  await saveWasteReason(database, reason, now);
  await saveIngredient(database, ingredient, now);

  const batches = [
    { sweetId: hindiSweet.id, quantityProduced: 4000, totalWaste: 4000 },
    { sweetId: longSweet.id, quantityProduced: 876_543_210, totalWaste: 1 },
    { sweetId: longSweet.id, quantityProduced: MAX_QUANTITY, totalWaste: 123_456_789 },
  ];
  for (const { totalWaste, ...batch } of batches) {
    await saveBatch(
      database,
      {
        ...batch,
        id: createId(),
        producedAt: toLocalDateTime(now),
        unit: 'kg',
        notes: 'Made for the festival orders. '.repeat(12),
        waste: [
          {
            id: createId(),
            reasonId: reason.id,
            quantity: totalWaste,
            note: 'The boxes came back damp. '.repeat(6),
          },
        ],
        ingredients: [
          { id: createId(), ingredientId: ingredient.id, amount: MAX_QUANTITY, unit: 'g' },
        ],
      },
      now
    );
  }
}
