import { takeSnapshot } from '../../../src/store/startAutoSnapshots.js';
import { startSession } from '../../../src/store/startSession.js';
import { createFakeServices } from '../../fakes/createFakeServices.js';
import { startDevice } from '../../support/backupDriver.js';
import { createRandomDataset } from '../../support/randomDataset.js';

test('the app starts although a temporary file cannot be deleted', async () => {
  const services = createFakeServices();
  services.files.addFile('temporary/locked', 'abc');
  jest.spyOn(services.files, 'remove').mockImplementation(() => {
    throw new Error('EPERM');
  });
  await expect(startSession(services)).resolves.toHaveProperty('store');
});

test('temporary files are deleted even when the database does not open', async () => {
  const services = createFakeServices();
  services.files.addFile('temporary/half-a-backup', 'abc');
  services.sqlite.corrupt();
  await startSession(services).catch(() => {});
  expect(services.files.list('temporary')).toEqual([]);
});

test('a foreign file in the recovery directory does not lead to recovery', async () => {
  const services = createFakeServices();
  services.files.addFile('recovery/.DS_Store', 'abc');
  await expect(startSession(services)).resolves.toHaveProperty('store');
});

test('a database file that has vanished leads to recovery', async () => {
  const { store, services, stop } = await startDevice(createRandomDataset(1));
  await store.dispatch(takeSnapshot());
  await stop();
  await services.sqlite.moveAside('lost');
  await expect(startSession(services)).rejects.toMatchObject({ code: 'DATABASE_CORRUPT' });
});

test('a garbled stored value is reported as corruption', async () => {
  const { services, stop } = await startDevice(createRandomDataset(1));
  await stop();
  services.sqlite.query(`UPDATE epitaphBlocks SET lines = '["a'`);
  const onCorruption = jest.fn();
  const { store } = await startSession(services, { onCorruption });
  await store.dispatch(takeSnapshot());
  expect(onCorruption).toHaveBeenCalled();
});
