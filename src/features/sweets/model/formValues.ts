import pickBy from 'lodash/pickBy';

import type { PhotoFormValues } from '@/db/draftPhotos';
import type { SweetInput } from '@/db/sweets';
import { createId } from '@/lib/ids';
import {
  MINOR_UNITS_PER_UNIT,
  MONEY_DECIMAL_PLACES,
  THOUSANDTHS_PER_MINOR_UNIT,
} from '@/lib/money';
import { type DecimalResult, type DecimalSeparator, parseDecimal } from '@/lib/quantity';
import type { MinorUnits, Sweet } from '@/lib/types';
import type { BatchUnit } from '@/lib/units';

interface UnitFormValues {
  defaultUnit: BatchUnit;
  /** The typed value of one `defaultUnit`; blank for none. */
  unitValue: string;
  /** The values that other units had when they were the default. They are never saved. */
  otherUnitValues: Partial<Record<BatchUnit, string>>;
}

export interface SweetFormValues extends UnitFormValues, PhotoFormValues {
  sweetId: string;
  name: string;
  description: string;
}

export function createNewValues(name: string): SweetFormValues {
  return {
    sweetId: createId(),
    name,
    description: '',
    defaultUnit: 'kg',
    unitValue: '',
    otherUnitValues: {},
    photoUri: null,
    isPhotoPending: false,
  };
}

/** Formats `value` as `12` or `12.50`. */
function formatMoneyInput(value: MinorUnits, separator: DecimalSeparator): string {
  const decimalPlaces = value % MINOR_UNITS_PER_UNIT === 0 ? 0 : MONEY_DECIMAL_PLACES;
  return (value / MINOR_UNITS_PER_UNIT).toFixed(decimalPlaces).replace('.', separator);
}

export function createEditValues(sweet: Sweet, separator: DecimalSeparator): SweetFormValues {
  return {
    ...createNewValues(sweet.name),
    sweetId: sweet.id,
    description: sweet.description,
    defaultUnit: sweet.defaultUnit,
    unitValue: sweet.unitValue === null ? '' : formatMoneyInput(sweet.unitValue, separator),
    photoUri: sweet.photoUri,
  };
}

/** A value never carries over to another unit, and returns when its own unit is chosen again. */
export function changeDefaultUnit(values: UnitFormValues, defaultUnit: BatchUnit): UnitFormValues {
  const { [defaultUnit]: unitValue = '', ...otherUnitValues } = {
    ...values.otherUnitValues,
    [values.defaultUnit]: values.unitValue.trim(),
  };
  return { defaultUnit, unitValue, otherUnitValues: pickBy(otherUnitValues) };
}

export function parseMoney(text: string, separator: DecimalSeparator): DecimalResult {
  return parseDecimal(text, MONEY_DECIMAL_PLACES, separator);
}

/** Converts `values` that passed validation. */
export function toSweetInput(values: SweetFormValues, separator: DecimalSeparator): SweetInput {
  const { value } = parseMoney(values.unitValue, separator);

  return {
    id: values.sweetId,
    name: values.name,
    description: values.description,
    defaultUnit: values.defaultUnit,
    unitValue: value === undefined ? null : value / THOUSANDTHS_PER_MINOR_UNIT,
    photoUri: values.photoUri,
  };
}
