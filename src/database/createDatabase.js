import { AppError } from '../models/AppError.js';
import { createTaskQueue } from '../models/createTaskQueue.js';

// expo-sqlite gives every error the same `code`, so only the message tells them apart.
function classifyError(error) {
  if (error instanceof AppError) return error;
  if (/database or disk is full/.test(error.message)) {
    return new AppError('STORAGE_FULL', 'SQLite reported a full disk', { cause: error });
  }
  if (/disk image is malformed|malformed database|not a database/.test(error.message)) {
    return new AppError('DATABASE_CORRUPT', 'SQLite reported a corrupt file', { cause: error });
  }
  // SQLite does not notice damage inside a value, such as the JSON of an epitaph's lines.
  if (error instanceof SyntaxError) {
    return new AppError('DATABASE_CORRUPT', 'a stored value is not JSON', { cause: error });
  }
  return error;
}

async function runTransaction(connection, task) {
  await connection.exec('BEGIN IMMEDIATE');
  try {
    const result = await task(connection);
    await connection.exec('COMMIT');
    return result;
  } catch (error) {
    // After a full disk SQLite has already rolled back, and ROLLBACK would hide the cause.
    await connection.exec('ROLLBACK').catch(() => {});
    throw error;
  }
}

/**
 * Puts one connection behind one queue. `read(task)` and `write(task)` pass the connection to
 * `task` and run nothing else until it settles, so a task sees one consistent state and must not
 * call `read` or `write` itself. `write` is a transaction.
 */
export function createDatabase(connection, { onCorruption } = {}) {
  const enqueue = createTaskQueue();

  async function runTask(task) {
    try {
      return await task(connection);
    } catch (cause) {
      const error = classifyError(cause);
      if (error.code === 'DATABASE_CORRUPT') onCorruption?.(error);
      throw error;
    }
  }

  return {
    read: (task) => enqueue(() => runTask(task)),
    write: (task) => enqueue(() => runTask(() => runTransaction(connection, task))),
    close: () => enqueue(() => connection.close()),
  };
}
