import noop from 'lodash/noop';

import { openDatabase } from '@/db/database';
import type { SqliteService } from '@/services/types';
import {
  createTestDevice,
  importFile,
  readShopData,
  type TestDevice,
  undoImport,
} from '@test/backupDevice';
import {
  buildFile,
  buildFileBatch,
  buildFileIngredientRow,
  buildFileSweet,
  buildFileWaste,
  buildPhotoBase64,
  createTestId,
  NEWER,
  OLDER,
} from '@test/backupFiles';
import { NOW } from '@test/builders';
import { simulateFullDisk } from '@test/database';
import month from '@test/fixtures/backup-month.json';

import { cleanUpAtLaunch } from '../storageCleanup';

/** Builds a version of one shop that differs from the others in its rows and its photo. */
function buildShopFile(version: number, updatedAt: string) {
  const rows = {
    waste: [buildFileWaste({ quantity: version })],
    ingredients: [buildFileIngredientRow({ amount: version })],
  };
  return buildFile({
    sweets: [buildFileSweet({ photoBase64: buildPhotoBase64(`photo ${version}`), updatedAt })],
    batches: [
      buildFileBatch({ ...rows, updatedAt }),
      buildFileBatch({ id: createTestId(10 + version) }),
    ],
  });
}

const SNAPSHOT_FILE = buildShopFile(1, OLDER);
const DEVICE_FILE = buildShopFile(2, OLDER);
const IMPORTED_FILE = buildShopFile(3, NEWER);

const OPERATIONS = {
  merge: (device: TestDevice) => importFile(device, IMPORTED_FILE, 'merge'),
  replace: (device: TestDevice) => importFile(device, IMPORTED_FILE, 'replace'),
  undo: undoImport,
};

/** Decides from its index whether a write fails, given the index of the injected failure. */
const FAILURE_RULES = {
  'one write fails': (writeIndex: number, failureIndex: number) => writeIndex === failureIndex,
  'the app dies': (writeIndex: number, failureIndex: number) => writeIndex >= failureIndex,
};

async function createDeviceWithSnapshot() {
  const device = await createTestDevice(SNAPSHOT_FILE);
  await importFile(device, DEVICE_FILE, 'replace');
  return device;
}

/** Runs `operation` with failing writes, then restarts the app on the same storage. */
async function runWithFailures(
  operation: (device: TestDevice) => Promise<unknown>,
  shouldFail: (writeIndex: number) => boolean
) {
  const device = await createDeviceWithSnapshot();
  await device.database.close();

  let isInjectionEnabled = false;
  let writeCount = 0;
  function guardWrite<Arguments extends unknown[], Result>(
    write: (...args: Arguments) => Promise<Result>
  ) {
    return async (...args: Arguments) => {
      if (isInjectionEnabled && shouldFail(writeCount++)) {
        throw new Error('Injected write failure');
      }
      return write(...args);
    };
  }

  const sqlite: SqliteService = {
    ...device.sqlite,
    deleteDatabase: guardWrite(device.sqlite.deleteDatabase),
    openConnection: guardWrite(async (databaseName: string) => {
      const connection = await device.sqlite.openConnection(databaseName);
      return {
        ...connection,
        run: guardWrite(connection.run),
        execute: guardWrite(connection.execute),
      };
    }),
  };
  const files = {
    ...device.files,
    writeFile: guardWrite(device.files.writeFile),
    deleteFile: guardWrite(device.files.deleteFile),
  };
  const database = await openDatabase(sqlite);

  isInjectionEnabled = true;
  const [result] = await Promise.allSettled([operation({ ...device, sqlite, files, database })]);
  await database.close();

  const restartedDevice = { ...device, database: await openDatabase(device.sqlite) };
  await cleanUpAtLaunch(restartedDevice, NOW);
  return { device: restartedDevice, status: result.status, writeCount };
}

/** Reads the device's data, and then the data that an undo restores. */
async function readDataAndSnapshot(device: TestDevice) {
  const data = await readShopData(device);
  await undoImport(device);
  const snapshotData = await readShopData(device);
  await device.database.close();
  return { data, snapshotData };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation(noop);
});

describe.each(Object.entries(FAILURE_RULES))('when %s', (_ruleName, shouldFail) => {
  it.each(Object.entries(OPERATIONS))(
    'at any write, %s keeps all the old data or reports success with all the new',
    async (_operationName, operation) => {
      const successfulRun = await runWithFailures(operation, () => false);
      const expectedByStatus = {
        rejected: await readDataAndSnapshot(await createDeviceWithSnapshot()),
        fulfilled: await readDataAndSnapshot(successfulRun.device),
      };
      expect(expectedByStatus.fulfilled).not.toEqual(expectedByStatus.rejected);
      expect(successfulRun.writeCount).toBeGreaterThan(20);

      for (let failureIndex = 0; failureIndex < successfulRun.writeCount; failureIndex++) {
        const { device, status } = await runWithFailures(operation, (writeIndex) =>
          shouldFail(writeIndex, failureIndex)
        );

        expect({ failureIndex, ...(await readDataAndSnapshot(device)) }).toEqual({
          failureIndex,
          ...expectedByStatus[status],
        });
      }
    }
  );
});

describe('when SQLite reports a full disk', () => {
  it('keeps all the old data', async () => {
    const device = await createDeviceWithSnapshot();
    const expectedData = await readShopData(device);
    await simulateFullDisk(device.database);

    await expect(importFile(device, JSON.stringify(month), 'replace')).rejects.toThrow('full');

    expect(await readShopData(device)).toEqual(expectedData);
  });

  it('imports once space is free again', async () => {
    const device = await createTestDevice();
    const freeDisk = await simulateFullDisk(device.database);
    await expect(importFile(device, JSON.stringify(month), 'merge')).rejects.toThrow('full');
    await freeDisk();

    const { summary } = await importFile(device, JSON.stringify(month), 'merge');

    expect(summary.added.batches).toBe(84);
  });
});
