import { registerRootComponent } from 'expo';
import { createDevEnvironment } from './createDevEnvironment.js';
import { DevApp } from './DevApp.js';

const environmentPromise = createDevEnvironment();

registerRootComponent(function Root() {
  return <DevApp environmentPromise={environmentPromise} />;
});
