import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { BUNDLED_DATABASE_PATH } from './database/bundledDatabase';
import { serializeDataset } from './database/serializeDataset';
import { buildDataset } from './dataset/buildDataset';
import { runCommand } from './runCommand';

runCommand(async () => {
  const dataset = buildDataset();
  const bytes = await serializeDataset(dataset);
  mkdirSync(path.dirname(BUNDLED_DATABASE_PATH), { recursive: true });
  writeFileSync(BUNDLED_DATABASE_PATH, bytes);
  console.log(
    `Wrote version ${dataset.meta.version} (${bytes.length} bytes) to ${BUNDLED_DATABASE_PATH}`,
  );
});
