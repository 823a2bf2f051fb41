import type { Dataset } from '@/models/dataset';
import { validateDataset } from '@/services/database/validateDataset';

import { readTransitTables } from './readTransitTables';
import { buildMapTables } from '../maps/buildMapTables';

/** Builds the contents of `metro.db` from `data/`. Throws when they are invalid. */
export function buildDataset(): Dataset {
  const transit = readTransitTables();
  const dataset = { ...transit, ...buildMapTables(transit) };
  validateDataset(dataset);
  return dataset;
}
