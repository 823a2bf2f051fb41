import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { type BundleSummary, findBundleViolations, formatMegabytes } from './native/bundleLimits';
import { PROJECT_DIRECTORY, runExpoCli } from './native/expoCli';
import { runCommand } from './runCommand';
import { runInTemporaryDirectory } from './runInTemporaryDirectory';

const PLATFORMS = ['android', 'ios'];

/** React Native's Hermes compiler for Linux is an x64 binary. */
const HAS_HERMES_COMPILER = process.platform !== 'linux' || process.arch === 'x64';

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }>;
}

function summarizeBundle(outputDirectory: string, platform: string): BundleSummary {
  const readText = (filePath: string): string =>
    readFileSync(path.join(outputDirectory, filePath), 'utf8');
  const getSize = (filePath: string): number => statSync(path.join(outputDirectory, filePath)).size;

  const metadata: ExportMetadata = JSON.parse(readText('metadata.json'));
  const { bundle, assets } = metadata.fileMetadata[platform];
  return {
    platform,
    bytecodeBytes: HAS_HERMES_COMPILER ? getSize(bundle) : null,
    assetBytes: assets.reduce((total, asset) => total + getSize(asset.path), 0),
    sourcePaths: JSON.parse(readText(`${bundle}.map`)).sources,
  };
}

function checkBundles(outputDirectory: string): void {
  runExpoCli(
    [
      'export',
      '--source-maps',
      `--output-dir=${outputDirectory}`,
      ...PLATFORMS.map((platform) => `--platform=${platform}`),
      ...(HAS_HERMES_COMPILER ? [] : ['--no-bytecode']),
    ],
    PROJECT_DIRECTORY,
  );

  const summaries = PLATFORMS.map((platform) => summarizeBundle(outputDirectory, platform));
  for (const { platform, bytecodeBytes, assetBytes, sourcePaths } of summaries) {
    const bytecodeSize =
      bytecodeBytes === null
        ? `not checked on Linux ${process.arch}`
        : formatMegabytes(bytecodeBytes);
    console.log(
      `${platform}: bytecode ${bytecodeSize}, assets ${formatMegabytes(assetBytes)}, ${sourcePaths.length} modules`,
    );
  }
  const violations = summaries.flatMap(findBundleViolations);
  if (violations.length > 0) {
    throw new Error(violations.join('\n'));
  }
}

runCommand(() => runInTemporaryDirectory(checkBundles));
