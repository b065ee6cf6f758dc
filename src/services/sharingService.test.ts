import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { sharingService } from './sharingService';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const URI = 'file:///cache/chashni/exports/batch-log-2027-01-08.json';

beforeEach(() => {
  jest.mocked(isAvailableAsync).mockResolvedValue(true);
  jest.mocked(shareAsync).mockReset();
});

it('opens the share sheet with the file and its MIME type', async () => {
  expect(await sharingService.shareFile(URI, 'application/json')).toBe('opened');
  expect(shareAsync).toHaveBeenCalledWith(URI, { mimeType: 'application/json' });
});

it('opens no share sheet where sharing is unavailable', async () => {
  jest.mocked(isAvailableAsync).mockResolvedValue(false);

  expect(await sharingService.shareFile(URI, 'application/json')).toBe('unavailable');
  expect(shareAsync).not.toHaveBeenCalled();
});

it('rejects if the share sheet fails to open', async () => {
  jest.mocked(shareAsync).mockRejectedValue(new Error('Failed to share the file'));

  await expect(sharingService.shareFile(URI, 'application/json')).rejects.toThrow(
    'Failed to share'
  );
});

it('shares text as a message', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharingService.shareText('काजू कतली: 200 नग');

  expect(shareSpy).toHaveBeenCalledWith({ message: 'काजू कतली: 200 नग' });
});
