import type { Dataset } from '@/models/dataset';
import type { MetroNetwork } from '@/models/network';
import { groupBy, indexById } from '@/utils/collections';

/** Adds the shared indexes to `dataset`. Does not validate it. */
export function createNetwork(dataset: Dataset): MetroNetwork {
  const stopsByLineId = groupBy(dataset.lineStops, (stop) => stop.lineId);
  return {
    ...dataset,
    stationsById: indexById(dataset.stations),
    linesById: indexById(dataset.lines),
    stationIdsByLineId: new Map(
      Array.from(stopsByLineId, ([lineId, stops]) => [
        lineId,
        stops.sort((first, second) => first.seq - second.seq).map((stop) => stop.stationId),
      ]),
    ),
  };
}
