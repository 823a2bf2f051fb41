import type { Dataset } from '@/models/dataset';
import { createNetwork } from '@/services/network/createNetwork';

import { validateClosures } from './validation/validateClosures';
import { validateLines } from './validation/validateLines';
import { validateMaps } from './validation/validateMaps';
import { validateSchedule } from './validation/validateSchedule';
import { validateStations } from './validation/validateStations';
import { validateTables } from './validation/validateTables';

/**
 * Throws at the first violation, naming the offending row and the expected value. Runs when the
 * database is built and at every launch.
 */
export function validateDataset(dataset: Dataset): void {
  validateTables(dataset);

  const network = createNetwork(dataset);
  validateLines(network);
  validateStations(network);
  validateSchedule(network);
  validateClosures(network);
  validateMaps(network);
}
