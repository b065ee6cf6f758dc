import { getDocumentAsync } from 'expo-document-picker';

import { documentService } from './documentService';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 512 })) }));

const ASSET = { uri: 'file:///cache/DocumentPicker/1.json', name: 'backup.json', lastModified: 0 };

beforeEach(() => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });
});

it('accepts any MIME type and requests a copy, so the original is never deleted', async () => {
  await documentService.pickDocument();

  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('returns null if the user cancels', async () => {
  expect(await documentService.pickDocument()).toBeNull();
});

it('returns the uri, name and size of the picked file', async () => {
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ ...ASSET, size: 2048 }] });

  expect(await documentService.pickDocument()).toEqual({
    uri: 'file:///cache/DocumentPicker/1.json',
    name: 'backup.json',
    byteCount: 2048,
  });
});

it('measures the copy if the provider reports no size', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets: [ASSET] });

  expect(await documentService.pickDocument()).toMatchObject({ byteCount: 512 });
});
