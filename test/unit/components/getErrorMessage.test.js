import { getErrorMessage } from '../../../src/components/getErrorMessage.js';

test.each([
  'CAMERA_DENIED',
  'FILE_UNREADABLE',
  'IMAGE_UNREADABLE',
  'PICKER_BUSY',
  'PICKER_FAILED',
  'SHARE_FAILED',
  'STORAGE_FULL',
  'WRITE_FAILED',
])("the adapters' code %s has a message of its own", (code) => {
  expect(getErrorMessage({ code })).not.toBe('That did not work. Try again.');
});
