import { screen } from '@testing-library/react-native';

import type { PhotoFormValues } from '@/db/draftPhotos';
import type { Draft } from '@/db/drafts';
import { createId } from '@/lib/ids';
import type { FileService } from '@/services/types';

import type { TestServices } from './fakes/testServices';

/** Makes the next pick return a temporary file with `content`, and returns its URI. */
export function mockPickedPhoto({ files, photos }: TestServices, content: string): string {
  const uri = files.createTemporaryFile('picked.jpg', content);
  photos.pickPhoto.mockResolvedValueOnce({ status: 'picked', uri });
  return uri;
}

export function writeTestPhoto(files: FileService, fileName: string, content = fileName) {
  return files.writeFile('photos', fileName, [Buffer.from(content)]);
}

/** Returns the content of each file in the photo directory. */
export async function listStoredPhotos({ files }: Pick<TestServices, 'files'>) {
  const fileNames = await files.listFiles('photos');
  return fileNames.map((fileName) => String(files.getContent(files.getUri('photos', fileName))));
}

/** Returns the rendered photos. They are decorative, so they are hidden from role queries. */
export function queryPhotos(container: Pick<typeof screen, 'queryAllByTestId'> = screen) {
  return container.queryAllByTestId('sweet-photo', { includeHiddenElements: true });
}

export function listPhotoUris(container?: Pick<typeof screen, 'queryAllByTestId'>): string[] {
  return queryPhotos(container).map((photo) => photo.props.source[0].uri);
}

/** By default, the draft of a new sweet whose picker is closed. */
export function buildPhotoDraft(
  values: Partial<PhotoFormValues>,
  overrides: Partial<Draft> = {}
): Draft {
  return {
    recordId: createId(),
    kind: 'sweet',
    title: '',
    values: { photoUri: null, isPhotoPending: false, ...values },
    photoUri: values.photoUri ?? null,
    recordUpdatedAt: null,
    editedAt: '2027-01-08T15:00:00+05:30',
    ...overrides,
  };
}
