import { useRef, useState } from 'react';

/**
 * Wraps an async `action` for a button. `run(...args)` ignores calls while one is running, so a
 * double tap acts once, and never rejects: a failure lands in `error`.
 */
export function useAsyncAction(action) {
  const [state, setState] = useState({ isRunning: false, error: null });
  const isRunningRef = useRef(false);

  async function run(...args) {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setState({ isRunning: true, error: null });
    let error = null;
    try {
      await action(...args);
    } catch (cause) {
      if (cause.code !== 'CANCELLED') error = cause;
    }
    isRunningRef.current = false;
    setState({ isRunning: false, error });
  }

  const clearError = () => setState((current) => ({ ...current, error: null }));

  return { ...state, run, clearError };
}
