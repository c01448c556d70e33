import { startDevice } from '../../support/backupDriver.js';

/** Returns a `startDevice` whose sessions stop after each test. */
export function setUpDevices() {
  const sessions = [];
  afterEach(() => Promise.all(sessions.splice(0).map((session) => session.stop())));
  return async (dataset) => {
    sessions.push(await startDevice(dataset));
    return sessions.at(-1);
  };
}
