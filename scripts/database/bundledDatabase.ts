import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { MetroNetwork } from '@/models/network';
import { loadNetwork } from '@/services/database/loadNetwork';

import { openSqlJsDatabase } from '../../dev/sqlJsDatabase';

export const BUNDLED_DATABASE_PATH = path.resolve(__dirname, '../../assets/data/metro.db');

export function readBundledDatabase(): Uint8Array {
  return new Uint8Array(readFileSync(BUNDLED_DATABASE_PATH));
}

/** Loads `metro.db` with the app's own loader. */
export function loadBundledNetwork(): Promise<MetroNetwork> {
  return loadNetwork(() => openSqlJsDatabase(readBundledDatabase()));
}
