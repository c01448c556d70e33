import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'react-redux';
import { keepReceiverWarm } from '../location/keepReceiverWarm.js';
import { useServices } from './useServices.js';

/** Keeps the GPS receiver warm while the screen has focus. Any change to the store is activity. */
export function useWarmLocation() {
  const services = useServices();
  const store = useStore();

  useFocusEffect(
    useCallback(() => {
      const receiver = keepReceiverWarm(services, services.fixCache.setFix);
      const unsubscribe = store.subscribe(receiver.reportActivity);
      return () => {
        unsubscribe();
        receiver.stop();
      };
    }, [services, store]),
  );
}
