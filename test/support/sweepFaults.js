import { isDeepStrictEqual } from 'node:util';
import { purgePhotoFiles } from '../../src/photos/purgePhotoFiles.js';
import { startSession } from '../../src/store/startSession.js';
import { readDeviceState } from './deviceState.js';

const FAULT_METHODS = ['crashAtCall', 'fillDiskAtCall'];

/** Starts a session and waits for the cleanup that it begins with. */
export async function startSettledSession(services) {
  const session = await startSession(services);
  await purgePhotoFiles(session.services);
  return session;
}

async function runOnce({ createDevice, runOperation, readState }, scheduleFault) {
  const device = await createDevice();
  const session = await startSettledSession(device);
  device.faults.resetCallCount();
  scheduleFault(device.faults);
  let error = null;
  await runOperation(session).catch((cause) => (error = cause));
  const callCount = device.faults.getCallCount();

  device.faults.restart();
  await session.stop().catch(() => {});
  const nextSession = await startSettledSession(device);
  const state = await readState(nextSession.services, nextSession);
  await nextSession.stop();
  return { state, error, callCount };
}

/**
 * Interrupts `runOperation(session)` at each of its storage calls in turn, once as a crash and once
 * as a full disk, restarts the app, and reads the state. `createDevice()` returns fake services
 * with the same content each time, and `readState(services, session)` may be async.
 *
 * Returns `{ pointCount, mixedPoints }`. `mixedPoints` names the runs that ended in neither the
 * state from before the operation nor that of an uninterrupted one.
 */
export async function sweepFaults({ createDevice, runOperation, readState = readDeviceState }) {
  const scenario = { createDevice, runOperation, readState };
  const before = await runOnce({ ...scenario, runOperation: async () => {} }, () => {});
  const after = await runOnce(scenario, () => {});
  if (after.error) throw after.error;
  if (isDeepStrictEqual(before.state, after.state)) {
    throw new Error('runOperation changes nothing that readState returns');
  }

  const mixedPoints = [];
  for (const method of FAULT_METHODS) {
    for (let callNumber = 1; callNumber <= after.callCount; callNumber += 1) {
      const { state } = await runOnce(scenario, (faults) => faults[method](callNumber));
      const isComplete = [before, after].some((run) => isDeepStrictEqual(run.state, state));
      if (!isComplete) mixedPoints.push(`${method}(${callNumber})`);
    }
  }
  return { pointCount: FAULT_METHODS.length * after.callCount, mixedPoints };
}
