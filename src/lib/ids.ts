import { v7 as createUuidV7 } from 'uuid';

/** Creates a record id. Version 7 UUIDs are time-ordered, which keeps index inserts local. */
export function createId(): string {
  return createUuidV7();
}
