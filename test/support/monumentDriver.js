import { act } from '@testing-library/react-native';
import { advanceTime, launchApp, press } from './appDriver.js';
import { buildRecord, createSeededServices } from './builders.js';

/** Longer than the delays of autosave and thumbnails, and than a double tap. */
export const SETTLE_DURATION_MS = 500;

export async function openCatalog() {
  await press(/^Old Hill, /);
}

export async function openMonument(number) {
  await press(new RegExp(`^Monument ${number},`));
}

/** Launches the app on the list of a catalog whose monuments have the fields in `monuments`. */
export async function launchInCatalog(monuments = []) {
  const services = await createSeededServices({ records: monuments.map(buildRecord) });
  await launchApp(services);
  await openCatalog();
  return services;
}

/** Like `launchInCatalog`, and opens the first of `monuments`. */
export async function launchInMonument(monuments = [{}]) {
  const services = await launchInCatalog(monuments);
  await openMonument(monuments[0].number ?? 1);
  return services;
}

export async function emitFix(services, fix) {
  act(() => services.location.emitFix(fix));
  await advanceTime();
}

/** Returns the stored `columns` of every monument, by ascending number. */
export function queryMonuments(services, columns) {
  return services.sqlite.query(`SELECT ${columns} FROM monuments ORDER BY number`);
}

export function queryPositions(services) {
  return queryMonuments(services, 'lat, lon, accuracyM, locationSource');
}
