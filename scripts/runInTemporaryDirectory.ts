import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `action` with the path of a new, empty directory, and deletes the directory afterwards. */
export async function runInTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result> | Result,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'anden-'));
  try {
    return await action(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
}
