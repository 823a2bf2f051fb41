import type { Landmark } from '@/models/landmark';
import type { MetroNetwork } from '@/models/network';
import type { Station, StationAlias } from '@/models/station';
import { getStation } from '@/services/network/networkQueries';

import { normalizeText } from './normalizeText';
import type { SearchResult } from './searchResult';

interface SearchableName {
  normalizedName: string;
  result: SearchResult;
}

function getStationName(station: Station): SearchableName {
  return { normalizedName: station.normalizedName, result: { kind: 'name', station } };
}

function getAliasName({ name, kind }: StationAlias, station: Station): SearchableName {
  return {
    normalizedName: normalizeText(name),
    result:
      kind === 'former_name' ? { kind, station, formerName: name } : { kind: 'name', station },
  };
}

/** Omits a name that equals the station's, since both results would lead to the same place. */
function getLandmarkNames(landmark: Landmark, station: Station): SearchableName[] {
  const result: SearchResult = { kind: 'landmark', station, landmark };
  return [landmark.name, landmark.englishName]
    .filter((name) => name !== null)
    .map((name) => ({ normalizedName: normalizeText(name), result }))
    .filter(({ normalizedName }) => normalizedName !== station.normalizedName);
}

/** Lists every name by which a station can be found. */
export function listSearchableNames(network: MetroNetwork): SearchableName[] {
  return [
    ...network.stations.map(getStationName),
    ...network.stationAliases.map((alias) =>
      getAliasName(alias, getStation(network, alias.stationId)),
    ),
    ...network.landmarks.flatMap((landmark) =>
      getLandmarkNames(landmark, getStation(network, landmark.stationId)),
    ),
  ];
}
