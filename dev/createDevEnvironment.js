import { Platform } from 'react-native';
import { createDeviceServices } from '../src/services/createDeviceServices.js';
import { createBrowserEnvironment } from './browser/createBrowserEnvironment.js';
import { createAppHost } from './createAppHost.js';
import { loadSampleCatalog } from './samples/loadSampleCatalog.js';
import { SAMPLE_CATALOGS } from './samples/sampleCatalogs.js';

/** A phone gets the real adapters, and a browser gets stand-ins with their controls. */
export async function createDevEnvironment() {
  const deviceServices = createDeviceServices();
  const browser = Platform.OS === 'web' ? await createBrowserEnvironment(deviceServices) : null;
  const services = browser?.services ?? deviceServices;
  const appHost = createAppHost(services);

  const controls = {
    ...browser?.controls,
    services,
    restartApp: () => appHost.restartApp(),

    /** `size` is a key of SAMPLE_CATALOGS; `overrides` replaces its options. */
    loadSampleCatalog(size, overrides) {
      const options = { ...SAMPLE_CATALOGS[size], ...overrides };
      browser?.controls.setPosition(options.origin);
      return appHost.restartWithDatabase((database) =>
        loadSampleCatalog({ ...services, database }, options, browser?.storeSamplePhoto),
      );
    },

    executeSql: (sql, params) =>
      appHost.restartWithDatabase((database) =>
        database.write((connection) => connection.getAll(sql, params)),
      ),
  };

  // Playwright and the browser console reach the controls here.
  globalThis.devControls = controls;
  return { appHost, controls };
}
