import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runImport } from '../../../scripts/importer/runImport';
import { IMPORT_SETTINGS, SOURCE_FILES } from '../../fixtures/sourceFiles';
import { runInDirectory } from '../../support/sourceDirectory';

const importDirectory = (directory, ...options) =>
  runImport(
    [directory, '--output-directory', path.join(directory, 'output'), ...options],
    IMPORT_SETTINGS,
  );

describe('runImport', () => {
  it('writes one record per line', () => {
    const text = runInDirectory(SOURCE_FILES, (directory) => {
      importDirectory(directory);
      return readFileSync(path.join(directory, 'output/stations.json'), 'utf8');
    });

    const ids = text.match(/\{.*\}/g).map((line) => JSON.parse(line).id);
    expect(ids).toEqual(['alba', 'brisa', 'cima', 'duna']);
  });

  it.each(Object.keys(SOURCE_FILES))('writes nothing when %s is missing', (relativePath) => {
    runInDirectory({ ...SOURCE_FILES, [relativePath]: null }, (directory) => {
      expect(() => importDirectory(directory)).toThrow(
        `${path.normalize(relativePath)}: file not found`,
      );
      expect(existsSync(path.join(directory, 'output'))).toBe(false);
    });
  });

  it('reads the version that --metro-feed selects', () => {
    const files = Object.entries(SOURCE_FILES).map(([relativePath, content]) => [
      relativePath.replace('metro-gtfs/current', 'metro-gtfs/next'),
      content,
    ]);

    const summary = runInDirectory(Object.fromEntries(files), (directory) =>
      importDirectory(directory, '--metro-feed', 'next'),
    );

    expect(summary).toContain('4 stations and 3 line sections');
  });

  it('requires a clock offset for a new light rail feed', () => {
    expect(() =>
      runInDirectory(SOURCE_FILES, (directory) =>
        importDirectory(directory, '--light-rail-feed', 'next'),
      ),
    ).toThrow('lightRailClockOffsets has no entry for "next"');
  });

  it('requires a source directory', () => {
    expect(() => runImport([], IMPORT_SETTINGS)).toThrow('Usage:');
  });
});
