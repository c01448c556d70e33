import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { createForegroundWatch } from '../location/createForegroundWatch.js';
import { useServices } from './useServices.js';

/**
 * Follows the user while the screen has focus. Returns `{ fix, isPermitted, requestPermission }`.
 * `fix` is null until the first one arrives. `requestPermission()` opens the system settings when
 * the system will not ask again.
 */
export function useCurrentPosition() {
  const services = useServices();
  const { location, system } = services;
  const [fix, setFix] = useState(null);
  const [isPermitted, setIsPermitted] = useState(false);
  const refreshRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const watch = createForegroundWatch(services, { onFix: setFix, onForeground: refreshWatch });

      async function refreshWatch() {
        // The user may have walked on while the watch was stopped.
        setFix(null);
        const { isGranted } = await services.location.getPermission();
        setIsPermitted(isGranted);
        watch.resume();
      }

      refreshRef.current = refreshWatch;
      refreshWatch();
      return watch.stop;
    }, [services]),
  );

  async function requestPermission() {
    const { isGranted, canAskAgain } = await location.getPermission();
    if (isGranted || canAskAgain) await location.requestPermission();
    else await system.openSettings();
    await refreshRef.current();
  }

  return { fix, isPermitted, requestPermission };
}
