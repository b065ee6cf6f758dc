import type { ComponentType } from 'react';

import type { DeviceLocale } from '@/lib/locale';
import type { Preferences } from '@/lib/preferences';

export type SqlValue = string | number | null;

export interface SqlReader {
  /** Runs a query with positional `parameters` and returns every row. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlReader {
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  /** Runs any number of statements without parameters. */
  execute(sql: string): Promise<void>;
  close(): Promise<void>;
}

export interface SqliteService {
  openConnection(databaseName: string): Promise<SqlConnection>;
  /** Deletes a closed database. Does nothing if it does not exist. */
  deleteDatabase(databaseName: string): Promise<void>;
  /** Returns the plain path that `ATTACH` and `VACUUM INTO` accept. */
  getDatabasePath(databaseName: string): string;
}

/** `photos` is permanent. `exports` is in the cache, which the system may clear. */
export type StorageDirectory = 'photos' | 'exports';

export type ByteChunks = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface FileService {
  /** Returns the current URI of a stored file. The URI can change between launches. */
  getUri(directory: StorageDirectory, fileName: string): string;
  listFiles(directory: StorageDirectory): Promise<string[]>;
  /** Creates or overwrites a file, holding one chunk in memory at a time. */
  writeFile(directory: StorageDirectory, fileName: string, chunks: ByteChunks): Promise<void>;
  /** Returns `null` if the file does not exist. */
  readBase64(directory: StorageDirectory, fileName: string): Promise<string | null>;
  /** Does nothing if the file does not exist. */
  deleteFile(directory: StorageDirectory, fileName: string): Promise<void>;
  /** Reads the file at a `uri` that a picker, the resizer or the printer returned. */
  readChunks(uri: string): AsyncIterable<Uint8Array>;
  /** Deletes the cached file at a `uri` that a picker, the resizer or the printer returned. */
  deleteTemporaryFile(uri: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; uri: string } | { status: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoService {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Returns the URI of a photo that was picked while Android had killed the app. */
  getPendingPhoto(): Promise<string | null>;
  /** Writes a temporary JPEG (80%, longest edge at most 1200 px) and returns its URI. */
  resizePhoto(uri: string): Promise<string>;
  openPermissionSettings(): Promise<void>;
}

export interface PickedDocument {
  uri: string;
  name: string;
  byteCount: number;
}

export interface DocumentService {
  /** Returns `null` if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}

export interface SharingService {
  /** Opens the share sheet. The system does not report whether the user completed the share. */
  shareFile(uri: string, mimeType: string): Promise<'opened' | 'unavailable'>;
  shareText(text: string): Promise<void>;
}

export interface PrintService {
  /** Writes `html` to a temporary A4 PDF and returns its URI. */
  printToPdf(html: string): Promise<string>;
}

export interface DisplayService {
  /** Returns the system's font size multiplier. */
  getFontScale(): number;
  /** Applies `theme` to the system's dialogs, pickers and menus inside the app. */
  setSystemTheme(theme: Preferences['theme']): void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  label: string;
  value: Date;
  maximumDate?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  onChange: (value: Date) => void;
  /** Called when a picker that is a system dialog closes. An inline picker never calls it. */
  onClose: () => void;
}

/** Everything that only a device provides. An entry point builds it and passes it to `AppRoot`. */
export interface Services {
  sqlite: SqliteService;
  files: FileService;
  photos: PhotoService;
  documents: DocumentService;
  sharing: SharingService;
  printing: PrintService;
  display: DisplayService;
  locale: DeviceLocale;
  /** The system's date or time picker, shown while the component is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
