import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { createTemporaryDirectory } from '@test/cleanup';
import { countOpenHandles, expoFileSystemMock } from '@test/fakes/expoFileSystemMock';

import { createFileService } from './fileService';

jest.mock(
  'expo-file-system',
  () => jest.requireActual('../../test/fakes/expoFileSystemMock').expoFileSystemMock
);

const { Paths } = expoFileSystemMock;
const files = createFileService('shop');

function createPickedFile(byteCount: number) {
  const uri = `${Paths.cache}/picked.bin`;
  writeFileSync(fileURLToPath(uri), Buffer.alloc(byteCount));
  return uri;
}

function readExport(fileName: string) {
  return readFileSync(fileURLToPath(files.getUri('exports', fileName)), 'utf8');
}

beforeEach(() => {
  Paths.document = pathToFileURL(createTemporaryDirectory()).href;
  Paths.cache = pathToFileURL(createTemporaryDirectory()).href;
});

describe('getUri', () => {
  it('resolves a photo in the current document directory', () => {
    Paths.document = 'file:///new-container/Documents';

    expect(files.getUri('photos', 'a.jpg')).toBe(
      'file:///new-container/Documents/shop/photos/a.jpg'
    );
  });

  it('resolves an export in the cache directory, which the share sheet can read', () => {
    Paths.cache = 'file:///container/Caches';

    expect(files.getUri('exports', 'a.json')).toBe('file:///container/Caches/shop/exports/a.json');
  });
});

describe('writeFile', () => {
  it('creates the directory and joins chunks that split a character', async () => {
    const bytes = Buffer.from('काजू 🍬');

    await files.writeFile('exports', 'a.json', [bytes.subarray(0, 4), bytes.subarray(4)]);

    expect(readExport('a.json')).toBe('काजू 🍬');
  });

  it('keeps nothing of a longer file that it overwrites', async () => {
    await files.writeFile('exports', 'a.json', [Buffer.from('first export')]);

    await files.writeFile('exports', 'a.json', [Buffer.from('second')]);

    expect(readExport('a.json')).toBe('second');
  });

  it('closes the file if the chunk source throws', async () => {
    function* generateChunks() {
      yield Buffer.from('partial');
      throw new Error('Query failed');
    }

    await expect(files.writeFile('exports', 'a.json', generateChunks())).rejects.toThrow(
      'Query failed'
    );
    expect(countOpenHandles()).toBe(0);
  });
});

describe('readChunks', () => {
  it.each([
    [0, []],
    [10, [10]],
    [262_144, [262_144]],
    [524_289, [262_144, 262_144, 1]],
  ])('reads a file of %d bytes as chunks of %j', async (byteCount, expectedLengths) => {
    const lengths: number[] = [];

    for await (const chunk of files.readChunks(createPickedFile(byteCount))) {
      lengths.push(chunk.length);
    }

    expect(lengths).toEqual(expectedLengths);
  });

  it('closes the file if the reader stops early', async () => {
    const iterator = files.readChunks(createPickedFile(524_288))[Symbol.asyncIterator]();
    await iterator.next();

    await iterator.return?.();

    expect(countOpenHandles()).toBe(0);
  });

  it('yields to the event loop between chunks', async () => {
    const iterator = files.readChunks(createPickedFile(10))[Symbol.asyncIterator]();
    const handleTimeout = jest.fn();
    await iterator.next();
    setTimeout(handleTimeout, 0);

    await iterator.next();

    expect(handleTimeout).toHaveBeenCalled();
  });
});

describe('listFiles', () => {
  it('returns no names before the directory exists', async () => {
    expect(await files.listFiles('photos')).toEqual([]);
  });

  it('returns the file names of its own namespace', async () => {
    await files.writeFile('photos', 'a.jpg', []);
    await createFileService('sample').writeFile('photos', 'b.jpg', []);

    expect(await files.listFiles('photos')).toEqual(['a.jpg']);
  });
});

describe('readBase64', () => {
  it('encodes the content', async () => {
    await files.writeFile('photos', 'a.jpg', [Uint8Array.of(0xff, 0xd8, 0xff)]);

    expect(await files.readBase64('photos', 'a.jpg')).toBe('/9j/');
  });

  it('returns null for a missing file', async () => {
    expect(await files.readBase64('photos', 'missing.jpg')).toBeNull();
  });
});

describe('deleteFile', () => {
  it('deletes the file', async () => {
    await files.writeFile('photos', 'a.jpg', []);

    await files.deleteFile('photos', 'a.jpg');

    expect(await files.listFiles('photos')).toEqual([]);
  });

  it('does nothing for a missing file', async () => {
    await expect(files.deleteFile('photos', 'missing.jpg')).resolves.toBeUndefined();
  });
});

describe('deleteTemporaryFile', () => {
  it('deletes the file', async () => {
    const uri = createPickedFile(1);

    await files.deleteTemporaryFile(uri);

    expect(existsSync(fileURLToPath(uri))).toBe(false);
  });

  it('does nothing after the system has cleared the cache', async () => {
    await expect(files.deleteTemporaryFile(`${Paths.cache}/missing.bin`)).resolves.toBeUndefined();
  });
});
