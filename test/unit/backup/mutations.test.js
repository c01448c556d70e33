import * as fc from 'fast-check';
import { unzipSync } from 'fflate';
import { REFUSAL_MESSAGES } from '../../../src/backup/refusalMessages.js';
import { getErrorMessage } from '../../../src/components/getErrorMessage.js';
import {
  createBackupBytes,
  openContent,
  readDataFile,
  restoreContent,
  startDevice,
  zipEntries,
} from '../../support/backupDriver.js';
import { readDeviceState } from '../../support/deviceState.js';
import { createRandomDataset } from '../../support/randomDataset.js';

// Each test restores or restarts a few hundred times.
jest.setTimeout(180_000);

// Every loop of a restore makes storage calls, and every buffer is read from the file or written
// to one. So these two limits bound time and memory without a clock.
const MAX_CALL_COUNT = 400;
const MAX_WRITTEN_BYTES = 100_000;

const PARAMETERS = { seed: 4, numRuns: 150 };

let storedArchive;
let originalState;

beforeAll(async () => {
  const origin = await startDevice(createRandomDataset(3, { monumentCount: 2 }));
  storedArchive = await createBackupBytes(origin);
  originalState = readDeviceState(origin.services);
});

/** Restores `content` on a new device. Returns the session, or null after a clean refusal. */
async function restoreOrRefuse(content) {
  const session = await startDevice();
  const { faults, files } = session.services;
  const emptyState = readDeviceState(session.services);
  files.setAvailableSpace(100 * 2 ** 20 + MAX_WRITTEN_BYTES);
  faults.resetCallCount();
  try {
    await restoreContent(session, content);
    return session;
  } catch (error) {
    if (!(error.code in REFUSAL_MESSAGES)) throw error;
    expect(getErrorMessage(error, REFUSAL_MESSAGES)).not.toMatch(/undefined|NaN/);
    expect(readDeviceState(session.services)).toEqual(emptyState);
    return null;
  } finally {
    expect(faults.getCallCount()).toBeLessThan(MAX_CALL_COUNT);
    expect(files.getOpenHandleCount()).toBe(0);
  }
}

function mutateBytes(bytes, { edits, cutLength }) {
  const mutatedBytes = bytes.slice();
  for (const { position, isInDirectory, value } of edits) {
    const range = isInDirectory ? 600 : bytes.length;
    mutatedBytes[bytes.length - 1 - (position % range)] = value;
  }
  return mutatedBytes.subarray(0, bytes.length - (cutLength % bytes.length));
}

const byteMutation = fc.record({
  edits: fc.array(
    fc.record({
      position: fc.noBias(fc.nat()),
      isInDirectory: fc.boolean(),
      value: fc.nat(255),
    }),
    { minLength: 1, maxLength: 3 },
  ),
  cutLength: fc.oneof({ arbitrary: fc.constant(0), weight: 9 }, { arbitrary: fc.nat(), weight: 1 }),
});

test.each([
  ['stored', () => storedArchive],
  ['deflated', () => zipEntries(unzipSync(storedArchive), { mtime: '2027-05-20' })],
])('a mutated %s archive is refused, or restores nothing wrong', async (_, createArchive) => {
  const archive = createArchive();
  let restoredCount = 0;
  const property = fc.asyncProperty(byteMutation, async (mutation) => {
    const session = await restoreOrRefuse(mutateBytes(archive, mutation));
    if (session === null) return;
    restoredCount += 1;
    const state = readDeviceState(session.services);
    const photoFiles = state.photoFiles.map((bytes, i) => bytes ?? originalState.photoFiles[i]);
    expect({ ...state, photoFiles }).toEqual(originalState);
  });
  await fc.assert(property, PARAMETERS);
  expect(restoredCount).toBeGreaterThan(20);
});

test('a mutated data.json is refused, or restores data that can be backed up again', async () => {
  const position = fc.noBias(fc.nat());
  const value = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(undefined, '', -1, 0.5, 1e300, '../a_1.jpg'),
  );
  let restoredCount = 0;
  const property = fc.asyncProperty(
    position,
    position,
    value,
    async (index, fieldIndex, newValue) => {
      const document = readDataFile(storedArchive);
      const objects = [document, ...Object.values(document).filter(Array.isArray).flat()];
      const object = objects[index % objects.length];
      const fields = Object.keys(object);
      object[fields[fieldIndex % fields.length]] = newValue;
      const session = await restoreOrRefuse(document);
      if (session === null) return;
      restoredCount += 1;
      session.services.files.setAvailableSpace(2 ** 30);
      await openContent(session, await createBackupBytes(session));
    },
  );
  await fc.assert(property, PARAMETERS);
  expect(restoredCount).toBeGreaterThan(20);
});
