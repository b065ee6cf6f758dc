import { subDays } from 'date-fns/subDays';

import { setLastExportAt } from '@/db/backup/exportQueries';
import { savePreferences } from '@/db/preferences';
import { createTestDevice } from '@test/backupDevice';
import { buildFile, buildFileBatch } from '@test/backupFiles';
import { NOW } from '@test/builders';
import { createTestDatabase, listHistoryScans } from '@test/database';

import { isExportReminderDue } from './exportReminder';

/** The number of days before `NOW` at which each event happened. */
interface History {
  logged: number;
  edited?: number;
  exported?: number;
  dismissed?: number;
}

function getTimestamp(daysAgo: number | undefined) {
  return daysAgo === undefined ? null : subDays(NOW, daysAgo).toISOString();
}

async function createDatabase({ logged, edited = logged, exported, dismissed }: History) {
  const batch = buildFileBatch({
    createdAt: getTimestamp(logged),
    updatedAt: getTimestamp(edited),
  });
  const { database } = await createTestDevice(buildFile({ batches: [batch] }));
  await database.runTransaction((connection) =>
    setLastExportAt(connection, getTimestamp(exported))
  );
  await savePreferences(database, { exportReminderDismissedAt: getTimestamp(dismissed) });
  return database;
}

it.each<[History, boolean]>([
  [{ logged: 6 }, false],
  [{ logged: 7 }, true],
  [{ logged: 30, exported: 20 }, false],
  [{ logged: 2, exported: 20 }, false],
  [{ logged: 8, exported: 20 }, true],
  [{ logged: 8, edited: 1, exported: 20 }, true],
  [{ logged: 30, edited: 8, exported: 20 }, true],
  [{ logged: 30, edited: 1, exported: 20 }, false],
  [{ logged: 30, dismissed: 6 }, false],
  [{ logged: 30, dismissed: 7 }, true],
  [{ logged: 30, exported: -400, dismissed: -400 }, true],
])('for a batch with the history %j (days ago) is due: %s', async (history, expected) => {
  expect(await isExportReminderDue(await createDatabase(history), NOW)).toBe(expected);
});

it('is not due without batches', async () => {
  expect(await isExportReminderDue(await createTestDatabase(), NOW)).toBe(false);
});

it('does not scan the batch history', async () => {
  const database = await createDatabase({ logged: 30 });

  expect(await listHistoryScans(database, (reader) => isExportReminderDue(reader, NOW))).toEqual(
    []
  );
});
