import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { DocumentService } from './types';

export const documentService: DocumentService = {
  async pickDocument() {
    // Some providers report another MIME type for JSON, so a filter would disable valid backups.
    const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = result.assets?.[0];
    if (!asset) {
      return null;
    }
    return { uri: asset.uri, name: asset.name, byteCount: asset.size ?? new File(asset.uri).size };
  },
};
