import noop from 'lodash/noop';

import type { Services, SqlConnection } from '@/services/types';

import type { PreviewOptions } from '../previewOptions';

type Fault = NonNullable<PreviewOptions['fault']>;

function isFaultActive(fault: Fault): boolean {
  return globalThis.previewOptions?.fault === fault;
}

async function throwOrHang(failingFault: Fault, hangingFault?: Fault): Promise<void> {
  if (isFaultActive(failingFault)) {
    throw new Error(`Simulated fault "${failingFault}"`);
  }
  if (hangingFault && isFaultActive(hangingFault)) {
    await new Promise(noop);
  }
}

function wrapConnection(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    async query(sql, parameters) {
      await throwOrHang('readsFail', 'readsHang');
      return connection.query(sql, parameters);
    },
    async run(sql, parameters) {
      await throwOrHang('writesFail', 'writesHang');
      return connection.run(sql, parameters);
    },
  };
}

/** Returns `services` that simulate `previewOptions.fault`, so that failure states can be seen. */
export function addFaultInjection(services: Services): Services {
  const { sqlite, photos, sharing } = services;

  return {
    ...services,
    sqlite: {
      ...sqlite,
      async openConnection(databaseName) {
        await throwOrHang('openFails');
        return wrapConnection(await sqlite.openConnection(databaseName));
      },
    },
    photos: {
      ...photos,
      pickPhoto: async (source) =>
        isFaultActive('photosDenied') ? { status: 'denied' } : photos.pickPhoto(source),
    },
    sharing: {
      ...sharing,
      shareFile: async (uri, mimeType) =>
        isFaultActive('sharingUnavailable') ? 'unavailable' : sharing.shareFile(uri, mimeType),
    },
  };
}
