const MAX_UNDO_STEP_COUNT = 1000;

export const EMPTY_HISTORY = { past: [], future: [], runKey: null };

/**
 * Records `snapshot`, the state before an edit. Consecutive edits with the same non-null `runKey`
 * form one undo step.
 */
export function recordEdit(history, snapshot, runKey) {
  if (runKey !== null && runKey === history.runKey) return history;
  return { past: [...history.past, snapshot].slice(-MAX_UNDO_STEP_COUNT), future: [], runKey };
}

export function endRun(history) {
  return { ...history, runKey: null };
}

/** Returns `{ history, snapshot }` one step before `currentSnapshot`, or null at the first step. */
export function stepBack({ past, future }, currentSnapshot) {
  if (past.length === 0) return null;
  return {
    history: { past: past.slice(0, -1), future: [...future, currentSnapshot], runKey: null },
    snapshot: past.at(-1),
  };
}

/** The inverse of `stepBack`. */
export function stepForward({ past, future }, currentSnapshot) {
  if (future.length === 0) return null;
  return {
    history: { past: [...past, currentSnapshot], future: future.slice(0, -1), runKey: null },
    snapshot: future.at(-1),
  };
}
