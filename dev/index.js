import { registerRootComponent } from 'expo';
import './browser/filterDirectionWarning.js';
import { createDevEnvironment } from './createDevEnvironment.js';
import { DevApp } from './DevApp.js';

const environmentPromise = createDevEnvironment();

registerRootComponent(function Root() {
  return <DevApp environmentPromise={environmentPromise} />;
});
