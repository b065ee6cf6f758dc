import { EPOCH_TIMESTAMP, SEED_INGREDIENTS, SEED_REASONS } from '@/lib/seedRecords';
import { createNameKey } from '@/lib/text';
import type { SqlConnection } from '@/services/types';

// Quantities are integer thousandths and values are integer minor units.
const SCHEMA = `
  CREATE TABLE meta (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    schema_version INTEGER NOT NULL,
    last_export_at TEXT
  ) STRICT;
  INSERT INTO meta (id, schema_version) VALUES (1, 1);

  CREATE TABLE preference (
    key TEXT PRIMARY KEY,
    value_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE sweet (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    name_key TEXT NOT NULL UNIQUE,
    default_unit TEXT NOT NULL CHECK (default_unit IN ('kg', 'pcs', 'tray', 'box')),
    description TEXT NOT NULL CHECK (length(description) <= 500),
    photo_uri TEXT,
    unit_value INTEGER CHECK (unit_value > 0),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE ingredient (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    name_key TEXT NOT NULL UNIQUE,
    default_unit TEXT NOT NULL CHECK (default_unit IN ('kg', 'g', 'l', 'ml', 'pcs')),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE waste_reason (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    name_key TEXT NOT NULL UNIQUE,
    built_in INTEGER NOT NULL DEFAULT 0 CHECK (built_in IN (0, 1)),
    archived INTEGER NOT NULL DEFAULT 0 CHECK (archived IN (0, 1)),
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE batch (
    id TEXT PRIMARY KEY,
    sweet_id TEXT NOT NULL REFERENCES sweet (id),
    produced_at TEXT NOT NULL,
    produced_date TEXT NOT NULL GENERATED ALWAYS AS (substr(produced_at, 1, 10)) STORED,
    unit TEXT NOT NULL CHECK (unit IN ('kg', 'pcs', 'tray', 'box')),
    quantity_produced INTEGER NOT NULL CHECK (quantity_produced > 0),
    unit_value INTEGER CHECK (unit_value > 0),
    notes TEXT NOT NULL CHECK (length(notes) <= 500),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX batch_by_date ON batch (produced_date, produced_at);
  CREATE INDEX batch_by_sweet ON batch (sweet_id, produced_date, produced_at);
  CREATE INDEX batch_by_sweet_and_unit ON batch (sweet_id, unit, produced_date, produced_at);
  CREATE INDEX batch_by_updated_at ON batch (updated_at);

  CREATE TABLE batch_ingredient (
    id TEXT PRIMARY KEY,
    batch_id TEXT NOT NULL REFERENCES batch (id) ON DELETE CASCADE,
    row_index INTEGER NOT NULL,
    ingredient_id TEXT NOT NULL REFERENCES ingredient (id),
    amount INTEGER NOT NULL CHECK (amount > 0),
    unit TEXT NOT NULL CHECK (unit IN ('kg', 'g', 'l', 'ml', 'pcs'))
  ) STRICT;
  CREATE INDEX batch_ingredient_by_batch ON batch_ingredient (batch_id, row_index);
  CREATE INDEX batch_ingredient_by_ingredient ON batch_ingredient (ingredient_id);

  CREATE TABLE waste_entry (
    id TEXT PRIMARY KEY,
    batch_id TEXT NOT NULL REFERENCES batch (id) ON DELETE CASCADE,
    row_index INTEGER NOT NULL,
    reason_id TEXT NOT NULL REFERENCES waste_reason (id),
    quantity INTEGER NOT NULL CHECK (quantity > 0),
    note TEXT NOT NULL CHECK (length(note) <= 200)
  ) STRICT;
  CREATE INDEX waste_entry_by_batch ON waste_entry (batch_id, row_index, quantity);
  CREATE INDEX waste_entry_by_reason ON waste_entry (reason_id);

  CREATE TABLE snapshot (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    database_name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    photo_uris_json TEXT NOT NULL
  ) STRICT;

  CREATE TABLE draft (
    record_id TEXT PRIMARY KEY,
    kind TEXT NOT NULL CHECK (kind IN ('batch', 'sweet')),
    title TEXT NOT NULL,
    values_json TEXT NOT NULL,
    photo_uri TEXT,
    record_updated_at TEXT,
    edited_at TEXT NOT NULL
  ) STRICT;
`;

export async function createSchema1(connection: SqlConnection): Promise<void> {
  await connection.execute(SCHEMA);

  for (const { id, name } of SEED_REASONS) {
    await connection.run(
      `INSERT INTO waste_reason (id, name, name_key, built_in, updated_at)
       VALUES (?, ?, ?, 1, ?)`,
      [id, name, createNameKey(name), EPOCH_TIMESTAMP]
    );
  }

  for (const { id, name, defaultUnit } of SEED_INGREDIENTS) {
    await connection.run(
      `INSERT INTO ingredient (id, name, name_key, default_unit, updated_at)
       VALUES (?, ?, ?, ?, ?)`,
      [id, name, createNameKey(name), defaultUnit, EPOCH_TIMESTAMP]
    );
  }
}
