import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { nativeSharing } from '../../src/services/native/sharing';

const mockContentsByUri = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: jest.fn((directory, fileName) => {
    const uri = `${directory}/${fileName}`;
    return { uri, create: jest.fn(), write: (text: string) => mockContentsByUri.set(uri, text) };
  }),
}));

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await nativeSharing.shareText('Join us');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Join us' });
});

test('shareFile shares a cache file that holds the content', async () => {
  await nativeSharing.shareFile({ fileName: 'a.csv', mimeType: 'text/csv', content: 'José' });

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/a.csv', { mimeType: 'text/csv' });
  expect(mockContentsByUri.get('file:///cache/a.csv')).toBe('José');
});
