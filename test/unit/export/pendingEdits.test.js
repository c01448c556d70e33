import { createExport } from '../../../src/store/exportThunks.js';
import { monumentChanged } from '../../../src/store/monumentsSlice.js';
import { openMonument } from '../../../src/store/monumentThunks.js';
import { startSession } from '../../../src/store/startSession.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';
import { readWorkbook } from '../../support/exportReaders.js';

const monumentId = 'monument-1';

let session;

beforeEach(async () => {
  session = await startSession(await createSeededServices({ records: [buildRecord()] }));
  await session.store.dispatch(openMonument(monumentId));
  session.store.dispatch(monumentChanged({ monumentId, changes: { material: 'granite' } }));
});

afterEach(() => session.stop());

const dispatchExport = () => session.store.dispatch(createExport({ catalogId: 'catalog-1' }));

test('an edit that autosave has not yet written is exported', async () => {
  const { path } = await dispatchExport();
  expect(readWorkbook(session.services.files.getBytes(path)).rows[0].Material).toBe('granite');
});

test('the export fails rather than leave out an edit that cannot be saved', async () => {
  session.services.sqlite.failWrites();
  await expect(dispatchExport()).rejects.toMatchObject({ code: 'WRITE_FAILED' });
});
