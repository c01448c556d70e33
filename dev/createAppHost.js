import { openDatabase } from '../src/database/openDatabase.js';
import { createTaskQueue } from '../src/models/createTaskQueue.js';

const POLL_INTERVAL_MS = 50;

/** Mounts and unmounts the app, so that dev tools never write under its open connection. */
export function createAppHost(services) {
  const listeners = new Set();
  const enqueue = createTaskQueue();
  let isRunning = true;
  let connectionCount = 0;

  async function openCountedConnection() {
    connectionCount += 1;
    const connection = await services.sqlite.open().catch((error) => {
      connectionCount -= 1;
      throw error;
    });
    let closing = null;
    const close = () => (closing ??= connection.close().finally(() => (connectionCount -= 1)));
    return { ...connection, close };
  }

  function setRunning(value) {
    isRunning = value;
    listeners.forEach((listener) => listener());
  }

  function restartApp(taskWhileStopped) {
    return enqueue(async () => {
      setRunning(false);
      try {
        do {
          await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
        } while (connectionCount > 0);
        return await taskWhileStopped?.();
      } finally {
        setRunning(true);
      }
    });
  }

  return {
    services: { ...services, sqlite: { ...services.sqlite, open: openCountedConnection } },
    isRunning: () => isRunning,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    restartApp,
    restartWithDatabase: (task) =>
      restartApp(async () => {
        const database = await openDatabase(services.sqlite);
        try {
          return await task(database);
        } finally {
          await database.close();
        }
      }),
  };
}
