export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`schemaVersion ${schemaVersion} is newer than the supported ${supportedVersion}`);
  }
}

export class RecordNotFoundError extends Error {
  constructor(table: string, id: string) {
    super(`Table ${table} has no row with id ${id}`);
  }
}

export class DuplicateNameError extends Error {
  constructor(table: string, name: string) {
    super(`Table ${table} already has a row with name "${name}"`);
  }
}
