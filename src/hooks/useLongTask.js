import { useEffect, useRef, useState } from 'react';
import { yieldToInterface } from '../storage/createYielder.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useServices } from './useServices.js';

/**
 * `useAsyncAction` for long work: keeps the screen awake, and calls
 * `task({ signal, onProgress }, ...args)`. `progress` is the last fraction (0 to 1) passed to
 * `onProgress`. `cancel()` and unmounting abort `signal`.
 */
export function useLongTask(task) {
  const { system } = useServices();
  const [progress, setProgress] = useState(0);
  const controllerRef = useRef(null);

  const action = useAsyncAction(async (...args) => {
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    // Whole percents keep a task from causing more than 100 renders.
    const onProgress = (fraction) => setProgress(Math.floor(fraction * 100) / 100);
    const releaseWakeLock = system.keepAwake();
    setProgress(0);
    try {
      await yieldToInterface();
      await task({ signal, onProgress }, ...args);
    } finally {
      releaseWakeLock();
    }
  });

  useEffect(() => () => controllerRef.current?.abort(), []);

  return { ...action, progress, cancel: () => controllerRef.current?.abort() };
}
