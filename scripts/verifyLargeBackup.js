// Round-trips a small archive and one above 4 GiB on real files, each in a process of its own, and
// compares their peak memory. It needs `unzip` and 10 GB in the system's temporary directory.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { createHash, randomFillSync } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import zlib from 'node:zlib';
import { zipSync } from 'fflate';
import { listBackups } from '../src/backup/backupFiles.js';
import { openBackupFile } from '../src/backup/openBackupFile.js';
import { getPhotoPath } from '../src/storage/paths.js';
import { backUpData } from '../src/store/backupThunks.js';
import { restoreSource } from '../src/store/restoreThunks.js';
import { startSession } from '../src/store/startSession.js';
import { createNodeServices } from '../test/fakes/createNodeServices.js';
import { buildCatalog, buildRecord } from '../test/support/builders.js';
import { storeDataset } from '../test/support/randomDataset.js';

const PHOTO_BYTES = 3_000_000;
const SMALL_PHOTO_COUNT = 150;
const LARGE_PHOTO_COUNT = 1500;
const MAX_MEMORY_RATIO = 1.5;

// A whole archive, so a local header, a directory header and an end record, then a descriptor's
// and a ZIP64 locator's signatures.
const ZIP_SIGNATURES = Buffer.concat([
  zipSync({ 'data.json': new Uint8Array(9) }),
  Buffer.from('PK\x07\x08PK\x06\x07', 'latin1'),
]);

function writeRecords(files, photoCount) {
  const bytes = new Uint8Array(PHOTO_BYTES);
  return Array.from({ length: photoCount }, (_, index) => {
    randomFillSync(bytes);
    bytes.set(ZIP_SIGNATURES, 1000);
    bytes.set(ZIP_SIGNATURES, PHOTO_BYTES - ZIP_SIGNATURES.length);
    const md5 = createHash('md5').update(bytes).digest('hex');
    const photo = { sizeBytes: PHOTO_BYTES, crc32: zlib.crc32(bytes), md5 };
    const record = buildRecord({ number: index + 1, photos: [photo] });
    files.addFile(getPhotoPath(record.photos[0].fileName), bytes);
    return record;
  });
}

async function runRoundTrip(directory, photoCount) {
  const origin = createNodeServices(path.join(directory, 'origin'));
  const records = writeRecords(origin.files, photoCount);
  await storeDataset({ catalogs: [buildCatalog()], records, snippets: [] }, origin);
  const originSession = await startSession(origin);
  await originSession.store.dispatch(backUpData());
  await originSession.stop();

  const photos = records.flatMap((record) => record.photos);
  for (const { fileName } of photos) origin.files.remove(getPhotoPath(fileName));
  const [backup] = listBackups(origin.files);
  const archiveUri = origin.files.getUri(backup.path);
  execFileSync('unzip', ['-tq', fileURLToPath(archiveUri)]);

  const { store, services, stop } = await startSession(
    createNodeServices(path.join(directory, 'target')),
  );
  const report = await store.dispatch(restoreSource(await openBackupFile(services, archiveUri)));
  await stop();
  assert.equal(report.monumentCount, photoCount);
  for (const { fileName, md5 } of photos) {
    assert.equal(services.files.getMd5(getPhotoPath(fileName)), md5, `MD5 of ${fileName}`);
  }
  const peakMemoryBytes = process.resourceUsage().maxRSS * 1024;
  return { photoCount, archiveBytes: backup.sizeBytes, peakMemoryBytes };
}

function runInChildProcess(photoCount) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'lapidarium-large-backup-'));
  try {
    const args = [fileURLToPath(import.meta.url), directory, String(photoCount)];
    return JSON.parse(execFileSync(process.execPath, args));
  } finally {
    fs.rmSync(directory, { recursive: true });
  }
}

const [childDirectory, childPhotoCount] = process.argv.slice(2);
if (childDirectory) {
  console.log(JSON.stringify(await runRoundTrip(childDirectory, Number(childPhotoCount))));
} else {
  const [small, large] = [SMALL_PHOTO_COUNT, LARGE_PHOTO_COUNT].map(runInChildProcess);
  console.table([small, large]);
  assert.ok(large.archiveBytes > 2 ** 32, `archiveBytes ${large.archiveBytes} is below 4 GiB`);
  const memoryRatio = large.peakMemoryBytes / small.peakMemoryBytes;
  assert.ok(memoryRatio < MAX_MEMORY_RATIO, `memoryRatio ${memoryRatio} exceeds the limit`);
  console.log('unzip -t accepted both archives, and every photo came back with its MD5.');
}
