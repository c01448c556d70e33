import { describePhotoFile } from '../../../src/photos/describePhotoFile.js';
import { parsePhotoFileName } from '../../../src/photos/photoFileNames.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';

test('the number follows the last underscore of a name', () => {
  expect(parsePhotoFileName('old_7_12.jpg')).toEqual({ monumentId: 'old_7', photoNumber: 12 });
});

test.each(['../a_1.jpg', 'a/b_1.jpg', 'a_1.png', 'a_.jpg', '_1.jpg', 'a_1.jpg\n'])(
  '%j is no photo file name',
  (fileName) => {
    expect(parsePhotoFileName(fileName)).toBeNull();
  },
);

test('a file of several chunks gets the standard checksums', async () => {
  const { files } = createFakeServices();
  files.addFile('photos/a_1.jpg', 'a'.repeat(1_000_000));
  expect(await describePhotoFile(files, 'photos/a_1.jpg')).toEqual({
    sizeBytes: 1_000_000,
    crc32: 0xdc25bfbc,
    md5: '7707d6ae4e027c70eea2a935c2296f21',
  });
});
