import type { Access, Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';
import { groupBy } from '@/utils/collections';

import type { CuratedData } from './curatedData';
import type { ImportedEntrance } from './importedData';

/**
 * Joins imported and curated entrances. No entrance is step-free at a station that is not,
 * because its lift or ramp does not reach the platforms.
 */
export function buildAccesses(
  stations: readonly Station[],
  entrances: readonly ImportedEntrance[],
  addedLiftEntrances: CuratedData['stations']['addedLiftEntrances'],
): Access[] {
  const lifts = addedLiftEntrances.map(({ stationId, name, address }): ImportedEntrance => ({
    stationId,
    name,
    address,
    kind: 'lift',
    stepFree: true,
    lat: null,
    lon: null,
  }));
  const entrancesByStationId = groupBy([...entrances, ...lifts], (entrance) => entrance.stationId);
  return stations.flatMap((station) =>
    (entrancesByStationId.get(station.id) ?? []).map((entrance, index) => ({
      id: `${station.id}-${index + 1}`,
      ...entrance,
      stepFree: entrance.stepFree && isStepFree(station),
    })),
  );
}
