import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const OFFLINE_ENVIRONMENT = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs the Expo CLI offline and without prompts. Shows only its stderr, and throws when it fails. */
export function runExpoCli(cliArguments: string[], workingDirectory: string): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...cliArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...OFFLINE_ENVIRONMENT },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
