import { shareAsync } from 'expo-sharing';
import { sharing } from '../../src/services/sharing.js';
import { createNativeError, withCode } from './expoFileSystem.js';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

test('shares a path as a local URI', async () => {
  await sharing.shareFile('backups/Old Hill.zip', 'application/zip');
  expect(shareAsync).toHaveBeenCalledWith('file:///mock/document/backups/Old%20Hill.zip', {
    mimeType: 'application/zip',
  });
});

test('reports a share that the system refuses', async () => {
  shareAsync.mockRejectedValue(createNativeError('ERR_SHARING_IN_PROGRESS'));
  await expect(sharing.shareFile('a.zip', 'application/zip')).rejects.toEqual(
    withCode('SHARE_FAILED'),
  );
});
