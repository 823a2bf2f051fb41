import { loadBundledNetwork } from '../../scripts/database/bundledDatabase';
import { serializeDataset } from '../../scripts/database/serializeDataset';

const HEADWAY_MINUTES = 30;
const INITIAL_WAIT_SECONDS = (HEADWAY_MINUTES * 60) / 2;

/** Returns the bundled database, altered so that Las Suertes → Valdecarros takes `totalSeconds`. */
export async function createTimedDatabase(totalSeconds) {
  const network = await loadBundledNetwork();
  return serializeDataset({
    ...network,
    headways: network.headways.map((headway) => ({ ...headway, minutes: HEADWAY_MINUTES })),
    segments: network.segments.map((segment) =>
      segment.toStationId === 'valdecarros'
        ? { ...segment, rideSeconds: totalSeconds - INITIAL_WAIT_SECONDS }
        : segment,
    ),
  });
}
