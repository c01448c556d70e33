import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

// Without these the CLI sends telemetry, calls Expo's API, advertises over mDNS and downloads DevTools.
const OFFLINE_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  CI: '1',
};

/** Runs the Expo CLI in `cwd`, a project root, and rejects with its output when it fails. */
export async function runExpo(args, { cwd = process.cwd() } = {}) {
  const cliPath = path.join(cwd, 'node_modules/expo/bin/cli');
  try {
    await promisify(execFile)(process.execPath, [cliPath, ...args], {
      cwd,
      env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    });
  } catch (error) {
    throw new Error(`expo ${args.join(' ')} failed:\n${error.stdout}\n${error.stderr}`);
  }
}
