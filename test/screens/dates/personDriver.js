import { advanceTime, launchApp, press } from '../../support/appDriver.js';
import { buildRecord, createSeededServices } from '../../support/builders.js';

const AUTOSAVE_DELAY_MS = 500;

/** Opens the editor of a monument with `persons` and an epitaph of `lines`. */
export async function openMonument({ persons = [{}], lines, epitaphBlocks = [] } = {}) {
  const record = buildRecord({
    number: 1,
    persons,
    epitaphBlocks: lines ? [{ lines }] : epitaphBlocks,
  });
  const services = await launchApp(await createSeededServices({ records: [record] }));
  await press(/^Old Hill/);
  await press(/^Monument 1,/);
  return services;
}

export async function readSavedPersons({ sqlite }) {
  await advanceTime(AUTOSAVE_DELAY_MS);
  return sqlite.query('SELECT * FROM persons ORDER BY "order"');
}
