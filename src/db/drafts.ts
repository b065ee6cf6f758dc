import type { LocalDateTime, Timestamp } from '@/lib/types';
import type { SqlConnection, SqlReader } from '@/services/types';

import type { Database } from './database';

/** The unsaved state of a form, stored so that it survives the end of the process. */
export interface Draft<Values = unknown> {
  /** The id of the record that the form edits or will create. */
  recordId: string;
  kind: 'batch' | 'sweet';
  /** Identifies the draft to the user: the name of the sweet, or empty. */
  title: string;
  values: Values;
  /** A photo file that `values` refers to, which the photo cleanup must keep. */
  photoUri: string | null;
  /** The `updatedAt` of the record when the form opened; `null` for a new record. */
  recordUpdatedAt: Timestamp | null;
  editedAt: LocalDateTime;
}

type DraftRow = Omit<Draft, 'values'> & { valuesJson: string };

const SELECT_DRAFTS = `
  SELECT record_id AS recordId, kind, title, values_json AS valuesJson, photo_uri AS photoUri,
    record_updated_at AS recordUpdatedAt, edited_at AS editedAt
  FROM draft`;

function toDraft<Values>({ valuesJson, ...row }: DraftRow): Draft<Values> {
  return { ...row, values: JSON.parse(valuesJson) };
}

export async function listDrafts(reader: SqlReader): Promise<Draft[]> {
  const rows = await reader.query<DraftRow>(`${SELECT_DRAFTS} ORDER BY edited_at DESC`);
  return rows.map(toDraft);
}

export async function getDraft<Values>(
  reader: SqlReader,
  recordId: string
): Promise<Draft<Values> | null> {
  const [row] = await reader.query<DraftRow>(`${SELECT_DRAFTS} WHERE record_id = ?`, [recordId]);
  return row ? toDraft(row) : null;
}

export async function saveDraft(database: Database, draft: Draft): Promise<void> {
  await database.runTransaction((connection) =>
    connection.run(
      `INSERT OR REPLACE INTO draft
         (record_id, kind, title, values_json, photo_uri, record_updated_at, edited_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [
        draft.recordId,
        draft.kind,
        draft.title,
        JSON.stringify(draft.values),
        draft.photoUri,
        draft.recordUpdatedAt,
        draft.editedAt,
      ]
    )
  );
}

/** Deletes the draft of `recordId`, if any, inside the caller's transaction. */
export async function deleteDraftRow(connection: SqlConnection, recordId: string): Promise<void> {
  await connection.run('DELETE FROM draft WHERE record_id = ?', [recordId]);
}

export function deleteDraft(database: Database, recordId: string): Promise<void> {
  return database.runTransaction((connection) => deleteDraftRow(connection, recordId));
}

/** An `outdated` draft was deleted, because its record changed after the draft's form opened. */
export type DraftStatus = 'restored' | 'outdated';

/** Returns the draft of `recordId` if it matches `storedRecord`, and deletes an outdated one. */
export async function resolveDraft<Values>(
  database: Database,
  recordId: string,
  storedRecord: { updatedAt: Timestamp } | null
): Promise<{ draft?: Draft<Values>; draftStatus?: DraftStatus }> {
  const draft = await getDraft<Values>(database, recordId);
  if (!draft) {
    return {};
  }
  if (draft.recordUpdatedAt !== (storedRecord?.updatedAt ?? null)) {
    await deleteDraft(database, recordId);
    return { draftStatus: 'outdated' };
  }
  return { draft, draftStatus: 'restored' };
}
