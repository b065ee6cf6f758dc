import type { BatchUnit, IngredientUnit } from './units';

/** An integer count of thousandths of a unit: 1.5 kg is 1500 and 200 pcs is 200000. */
export type Thousandths = number;
/** An integer count of tenths of a percent: 8.0% is 80. */
export type Permille = number;
/** An integer count of hundredths of the currency: ₹12 is 1200. */
export type MinorUnits = number;
/** A calendar day, `YYYY-MM-DD`. */
export type LocalDate = string;
/** A local time with its UTC offset, `2027-01-08T00:30:00+05:30`. */
export type LocalDateTime = string;
/** A UTC instant as `Date.toISOString` writes it, so string order is time order. */
export type Timestamp = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

/** The fields that sweets, ingredients and waste reasons share. */
export interface CatalogRecord {
  id: string;
  name: string;
  archived: boolean;
  updatedAt: Timestamp;
}

export interface Sweet extends CatalogRecord {
  defaultUnit: BatchUnit;
  description: string;
  /** A file name in the photo directory, whose path changes when iOS updates the app. */
  photoUri: string | null;
  /** The value of one `defaultUnit`. */
  unitValue: MinorUnits | null;
  createdAt: Timestamp;
}

export interface Ingredient extends CatalogRecord {
  defaultUnit: IngredientUnit;
}

export interface WasteReason extends CatalogRecord {
  builtIn: boolean;
}

export interface BatchIngredient {
  id: string;
  ingredientId: string;
  amount: Thousandths;
  unit: IngredientUnit;
}

export interface WasteEntry {
  id: string;
  reasonId: string;
  /** In the unit of its batch. */
  quantity: Thousandths;
  note: string;
}

export interface Batch {
  id: string;
  sweetId: string;
  producedAt: LocalDateTime;
  unit: BatchUnit;
  quantityProduced: Thousandths;
  /** The value of one `unit` when the batch was logged. */
  unitValue: MinorUnits | null;
  notes: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
  ingredients: BatchIngredient[];
  waste: WasteEntry[];
}

/** A batch with its waste entries summed: the input of every list and total. */
export interface BatchSummary {
  id: string;
  sweetId: string;
  sweetName: string;
  photoUri: string | null;
  producedAt: LocalDateTime;
  producedDate: LocalDate;
  unit: BatchUnit;
  quantityProduced: Thousandths;
  totalWaste: Thousandths;
  unitValue: MinorUnits | null;
}
