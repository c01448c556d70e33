import { Suspense, use, useSyncExternalStore } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { App } from '../App.js';
import { DevMenu } from './menu/DevMenu.js';

function HostedApp({ environmentPromise }) {
  const { appHost, controls } = use(environmentPromise);
  const isRunning = useSyncExternalStore(appHost.subscribe, appHost.isRunning);

  return (
    <View style={styles.fill}>
      {isRunning ? <App services={appHost.services} /> : <ActivityIndicator style={styles.fill} />}
      <DevMenu controls={controls} />
    </View>
  );
}

export function DevApp({ environmentPromise }) {
  return (
    <Suspense>
      <HostedApp environmentPromise={environmentPromise} />
    </Suspense>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
