import { AppError } from '../models/AppError.js';

const SLICE_DURATION_MS = 25;

/** Lets the interface render and handle input. Promises alone do not: it takes a timer. */
export function yieldToInterface() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Returns `yieldIfDue()`, to be awaited between the steps of long work. It yields once per
 * SLICE_DURATION_MS and throws CANCELLED after `signal` aborts.
 */
export function createYielder(signal) {
  let sliceStartedAt = Date.now();
  return async function yieldIfDue() {
    // The difference is negative after the clock is set back.
    if (Math.abs(Date.now() - sliceStartedAt) >= SLICE_DURATION_MS) {
      await yieldToInterface();
      sliceStartedAt = Date.now();
    }
    if (signal?.aborted) throw new AppError('CANCELLED', 'signal aborted the task');
  };
}
