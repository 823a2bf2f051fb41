import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { checkAndroidProject } from './native/checkAndroidProject';
import { checkIosProject } from './native/checkIosProject';
import { PROJECT_DIRECTORY, runExpoCli } from './native/expoCli';
import { runCommand } from './runCommand';
import { runInTemporaryDirectory } from './runInTemporaryDirectory';

const PREBUILD_INPUT_PATHS = [
  'app.config.ts',
  'package.json',
  'plugins',
  'assets/icons',
  'assets/locales',
];

// `expo prebuild` overwrites android/, ios/ and package.json, so it runs on a copy of its inputs.
async function checkNativeProjects(directory: string): Promise<void> {
  for (const inputPath of PREBUILD_INPUT_PATHS) {
    cpSync(path.join(PROJECT_DIRECTORY, inputPath), path.join(directory, inputPath), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_DIRECTORY, 'node_modules'),
    path.join(directory, 'node_modules'),
    'junction',
  );
  runExpoCli(['prebuild', '--no-install'], directory);

  await checkAndroidProject(path.join(directory, 'android'));
  checkIosProject(directory);
  console.log('The Android and iOS projects have the expected configuration.');
}

runCommand(() => runInTemporaryDirectory(checkNativeProjects));
