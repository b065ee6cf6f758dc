// The part of expo-file-system that the adapters use, on real files. Like the native modules, it
// throws for a missing file or parent directory, and for a read or write in the wrong mode.
import fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

/** `WriteOnly` neither creates nor truncates the file. */
const FileMode = { ReadOnly: fs.constants.O_RDONLY, WriteOnly: fs.constants.O_WRONLY };

const openDescriptors = new Set<number>();

class Entry {
  readonly path: string;

  constructor(parent: string | Entry, ...segments: string[]) {
    this.path = path.join(
      typeof parent === 'string' ? fileURLToPath(parent) : parent.path,
      ...segments
    );
  }

  get uri() {
    return pathToFileURL(this.path).href;
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }
}

class File extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }

  create({ intermediates = false, overwrite = false } = {}) {
    if (intermediates) {
      fs.mkdirSync(path.dirname(this.path), { recursive: true });
    }
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  delete() {
    fs.unlinkSync(this.path);
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  open(mode: number) {
    const descriptor = fs.openSync(this.path, mode);
    openDescriptors.add(descriptor);

    return {
      /** Returns fewer than `byteCount` bytes near the end of the file, and none at its end. */
      readBytes(byteCount: number) {
        const bytes = new Uint8Array(byteCount);
        return bytes.slice(0, fs.readSync(descriptor, bytes));
      },
      writeBytes: (bytes: Uint8Array) => fs.writeSync(descriptor, bytes),
      close() {
        fs.closeSync(descriptor);
        openDescriptors.delete(descriptor);
      },
    };
  }
}

class Directory extends Entry {
  list() {
    return fs.readdirSync(this.path).map((name) => new File(this, name));
  }
}

export const expoFileSystemMock = {
  File,
  Directory,
  FileMode,
  /** A test sets these to `file://` URIs. */
  Paths: { document: '', cache: '' },
};

export function countOpenHandles(): number {
  return openDescriptors.size;
}
