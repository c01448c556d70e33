const SYNC_FILE_METHODS = [
  'exists',
  'getSize',
  'getModifiedTime',
  'getMd5',
  'list',
  'remove',
  'getAvailableSpace',
];
const ASYNC_FILE_METHODS = ['move', 'readBytes', 'readText'];

const getFirstHalf = (bytes) => bytes.subarray(0, Math.floor(bytes.length / 2));

/**
 * Wraps every storage call of the fake `files` and `sqlite`, including those of their readers,
 * writers and connections. Returns the wrapped services and `faults`:
 *   getCallCount() / resetCallCount()
 *   crashAtCall(n)     the nth call from now (1 is the next) and all later ones throw without
 *                      effect, except that a crashing write or copy leaves half of its bytes
 *   fillDiskAtCall(n)  from the nth call on, file writes throw STORAGE_FULL, and SQL writes
 *                      "database or disk is full"
 *   hasTriggered()     whether that call was reached
 *   restart()          ends the fault, invalidates open connections and handles, and rolls back an
 *                      open transaction
 */
export function injectFaults({ files, sqlite }) {
  let callCount = 0;
  let fault = null;
  let processId = 0;

  function scheduleFault(type, callNumber) {
    fault = { type, remainingCallCount: callNumber, hasTriggered: false };
  }

  function countCall(ownerProcessId, writePartially) {
    if (ownerProcessId !== processId) throw new Error('Simulated crash: the process has ended');
    callCount += 1;
    if (fault && !fault.hasTriggered && --fault.remainingCallCount === 0) {
      fault.hasTriggered = true;
      if (fault.type === 'crash') {
        writePartially?.();
      } else {
        files.fillDisk();
        sqlite.failWrites('database or disk is full');
      }
    }
    if (fault?.hasTriggered && fault.type === 'crash') throw new Error('Simulated crash');
  }

  /** `ownerProcessId` binds a handle to the process that opened it. */
  function intercept(method, { ownerProcessId, writePartially } = {}) {
    return (...args) => {
      countCall(ownerProcessId ?? processId, writePartially && (() => writePartially(...args)));
      return method(...args);
    };
  }

  function interceptAsync(method, options) {
    const interceptedMethod = intercept(method, options);
    return async (...args) => interceptedMethod(...args);
  }

  function interceptMethods(target, names, wrap, options) {
    return Object.fromEntries(names.map((name) => [name, wrap(target[name], options)]));
  }

  function openReader(path) {
    const reader = files.openReader(path);
    const options = { ownerProcessId: processId };
    return { ...reader, ...interceptMethods(reader, ['read', 'close'], intercept, options) };
  }

  function openWriter(path) {
    const writer = files.openWriter(path);
    const ownerProcessId = processId;
    const writePartially = (bytes) => writer.write(getFirstHalf(bytes));
    return {
      write: intercept(writer.write, { ownerProcessId, writePartially }),
      close: intercept(writer.close, { ownerProcessId }),
    };
  }

  function copyPartially(from, to) {
    if (files.exists(from) && !files.getSize(to)) {
      files.addFile(to, getFirstHalf(files.getBytes(from)));
    }
  }

  async function pickDirectory() {
    const directory = await files.pickDirectory();
    return directory && { ...directory, createFile: intercept(directory.createFile) };
  }

  async function openConnection() {
    const connection = await sqlite.open();
    const options = { ownerProcessId: processId };
    return interceptMethods(connection, Object.keys(connection), interceptAsync, options);
  }

  return {
    files: {
      ...files,
      ...interceptMethods(files, SYNC_FILE_METHODS, intercept),
      ...interceptMethods(files, ASYNC_FILE_METHODS, interceptAsync),
      copy: interceptAsync(files.copy, { writePartially: copyPartially }),
      openReader: intercept(openReader),
      openWriter: intercept(openWriter),
      pickDirectory,
    },
    sqlite: {
      ...sqlite,
      open: interceptAsync(openConnection),
      moveAside: interceptAsync(sqlite.moveAside),
    },
    faults: {
      getCallCount: () => callCount,
      resetCallCount: () => void (callCount = 0),
      crashAtCall: (callNumber) => scheduleFault('crash', callNumber),
      fillDiskAtCall: (callNumber) => scheduleFault('fullDisk', callNumber),
      hasTriggered: () => fault?.hasTriggered ?? false,
      restart() {
        fault = null;
        processId += 1;
        files.freeDisk();
        sqlite.failWrites(null);
        sqlite.disconnect();
      },
    },
  };
}
