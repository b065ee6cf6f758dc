import { View } from 'react-native';

import type { DeviceLocale } from '@/lib/locale';
import type { DateTimePickerProps, Services } from '@/services/types';

import { createTemporaryDirectory } from '../cleanup';
import { createFakeFileService } from './fakeFileService';
import { createNodeSqliteService } from './nodeSqliteService';

export const TEST_LOCALE: DeviceLocale = {
  languageTag: 'en-IN',
  decimalSeparator: '.',
  weekStartsOn: 1,
  uses24HourClock: false,
};

/** Pick a value with `fireEvent(screen.getByTestId('date-picker'), 'change', date)`. */
function FakeDateTimePicker({ mode }: DateTimePickerProps) {
  return <View testID={`${mode}-picker`} />;
}

/** The services of one empty device. Pickers cancel unless a test mocks their result. */
export function createTestServices(locale: Partial<DeviceLocale> = {}) {
  const files = createFakeFileService();

  return {
    sqlite: createNodeSqliteService(createTemporaryDirectory()),
    files,
    photos: {
      pickPhoto: jest.fn().mockResolvedValue({ status: 'cancelled' }),
      getPendingPhoto: jest.fn().mockResolvedValue(null),
      resizePhoto: jest.fn(async (uri: string) =>
        files.createTemporaryFile('resized.jpg', files.getContent(uri)!)
      ),
      openPermissionSettings: jest.fn().mockResolvedValue(undefined),
    },
    documents: { pickDocument: jest.fn().mockResolvedValue(null) },
    sharing: {
      shareFile: jest.fn().mockResolvedValue('opened'),
      shareText: jest.fn().mockResolvedValue(undefined),
    },
    printing: {
      printToPdf: jest.fn(async (html: string) => files.createTemporaryFile('print.pdf', html)),
    },
    display: { getFontScale: () => 1, setSystemTheme: jest.fn() },
    locale: { ...TEST_LOCALE, ...locale },
    DateTimePicker: FakeDateTimePicker,
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
