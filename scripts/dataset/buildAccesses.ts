import type { Access, Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';
import { groupBy } from '@/utils/collections';

import type { CuratedData } from './curatedData';
import type { ImportedEntrance } from './importedData';

/**
 * Joins imported and curated entrances. The only entrance of a step-free station is step-free.
 * A station that is not step-free has no step-free entrance, even where it has a street lift.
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
  return stations.flatMap((station) => {
    const stationEntrances = entrancesByStationId.get(station.id) ?? [];
    return stationEntrances.map((entrance, index) => ({
      id: `${station.id}-${index + 1}`,
      ...entrance,
      stepFree: isStepFree(station) && (entrance.stepFree || stationEntrances.length === 1),
    }));
  });
}
