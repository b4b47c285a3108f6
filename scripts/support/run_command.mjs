import {execFileSync} from 'node:child_process';
import {createRequire} from 'node:module';
import {fileURLToPath} from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

// The Expo CLI then makes no network request and downloads no tool.
const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI in `directory`, and throws if it fails. */
export function runExpo(args, directory = PROJECT_DIRECTORY) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: directory,
    env: {...process.env, ...EXPO_ENVIRONMENT},
    stdio: 'inherit',
  });
}
