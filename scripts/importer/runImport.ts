import { parseArgs } from 'node:util';

import type { ImportSettings } from './importSettings';
import { readSources } from './readSources';
import { IMPORTED_DATA_DIRECTORY, writeImportedData } from '../dataset/importedData';

const USAGE =
  'Usage: npm run data:import -- <sourceDirectory> [--output-directory <directory>] ' +
  '[--metro-feed <version>] [--light-rail-feed <version>]';

/**
 * Runs the import for the command-line arguments `args`, and returns a summary.
 * Writes nothing unless every source is valid.
 */
export function runImport(args: string[], settings: ImportSettings): string {
  const { feeds } = settings;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      'output-directory': { type: 'string', default: IMPORTED_DATA_DIRECTORY },
      'metro-feed': { type: 'string', default: feeds.versions.metroFeed },
      'light-rail-feed': { type: 'string', default: feeds.versions.lightRailFeed },
      help: { type: 'boolean' },
    },
  });
  if (values.help) {
    return USAGE;
  }
  if (positionals.length !== 1) {
    throw new Error(USAGE);
  }
  const versions = {
    ...feeds.versions,
    metroFeed: values['metro-feed'],
    lightRailFeed: values['light-rail-feed'],
  };
  const data = readSources(positionals[0], { ...settings, feeds: { ...feeds, versions } });
  const outputDirectory = values['output-directory'];
  writeImportedData(data, outputDirectory);
  return `Wrote ${data.stations.length} stations and ${data.lines.length} line sections to ${outputDirectory}`;
}
