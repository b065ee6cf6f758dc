import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const directories: string[] = [];

/** Creates a directory that is deleted after the last test of the file. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'chashni-test-'));
  directories.push(directory);
  return directory;
}

export function deleteTemporaryDirectories(): void {
  directories.splice(0).forEach((directory) => rmSync(directory, { recursive: true }));
}
