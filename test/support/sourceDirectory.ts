import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readSources } from '../../scripts/importer/readSources';
import { IMPORT_SETTINGS, SOURCE_FILES } from '../fixtures/sourceFiles';

/** Calls `action` with a temporary directory that holds `files`. A null content omits the file. */
export function runInDirectory(files, action) {
  const directory = mkdtempSync(path.join(tmpdir(), 'anden-import-'));
  try {
    for (const [relativePath, content] of Object.entries(files)) {
      if (content !== null) {
        const filePath = path.join(directory, relativePath);
        mkdirSync(path.dirname(filePath), { recursive: true });
        writeFileSync(filePath, content);
      }
    }
    return action(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

export function readFixtureSources(fileOverrides = {}) {
  return runInDirectory({ ...SOURCE_FILES, ...fileOverrides }, (directory) =>
    readSources(directory, IMPORT_SETTINGS),
  );
}

/** Returns a file override in which `pattern` is replaced. */
export function editSourceFile(relativePath, pattern, replacement) {
  return { [relativePath]: SOURCE_FILES[relativePath].replaceAll(pattern, replacement) };
}
