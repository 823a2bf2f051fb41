import type { LineId, StationId } from '@/models/identifiers';
import type { Transfer } from '@/models/line';

import type { CuratedData } from './curatedData';
import type { ImportedLine, PlatformDistance } from './importedData';
import { roundToStep } from './roundToStep';

type TransferModel = CuratedData['transfers'];

interface Platform {
  stationId: StationId;
  lineId: LineId;
  shortName: string;
}

function matchesPlatforms(distance: PlatformDistance, from: Platform, to: Platform): boolean {
  return (
    distance.fromStationId === from.stationId &&
    distance.fromShortName === from.shortName &&
    distance.toStationId === to.stationId &&
    distance.toShortName === to.shortName
  );
}

function isCrossPlatform(platforms: readonly Platform[], model: TransferModel): boolean {
  return model.crossPlatformPairs.some((pair) =>
    platforms.every(
      ({ stationId, lineId }) => stationId === pair.stationId && pair.lineIds.includes(lineId),
    ),
  );
}

function estimateWalkSeconds(
  from: Platform,
  to: Platform,
  distances: readonly PlatformDistance[],
  model: TransferModel,
): number {
  if (isCrossPlatform([from, to], model)) {
    return model.crossPlatformSeconds;
  }
  const distance = distances.find(
    (candidate) => matchesPlatforms(candidate, from, to) || matchesPlatforms(candidate, to, from),
  );
  if (!distance) {
    throw new Error(
      `No platform distance between line ${from.lineId} at "${from.stationId}" ` +
        `and line ${to.lineId} at "${to.stationId}"`,
    );
  }
  const maxMetres = model.maxMetresByStationId[from.stationId] ?? Infinity;
  const corridorSeconds = Math.min(distance.distanceMetres, maxMetres) / model.metresPerSecond;
  const isDeep = [from, to].some(({ shortName }) => model.deepLineShortNames.includes(shortName));
  const depthSeconds = isDeep ? model.deepLineSeconds : 0;
  return roundToStep(model.baseSeconds + corridorSeconds + depthSeconds, model.roundingSeconds);
}

/** Returns one transfer per ordered pair of platforms that share a station or a corridor. */
export function buildTransfers(
  lines: readonly ImportedLine[],
  distances: readonly PlatformDistance[],
  model: TransferModel,
): Transfer[] {
  const platforms = lines.flatMap(({ id: lineId, shortName, stationIds }) =>
    stationIds.map((stationId) => ({ stationId, lineId, shortName })),
  );
  const stationIdPairs = distances.map((distance) => [
    distance.fromStationId,
    distance.toStationId,
  ]);
  return platforms.flatMap((from) => {
    const reachableStationIds = [
      from.stationId,
      ...stationIdPairs.filter((pair) => pair.includes(from.stationId)).flat(),
    ];
    return platforms
      .filter((to) => to !== from && reachableStationIds.includes(to.stationId))
      .map((to) => ({
        stationId: from.stationId,
        toStationId: to.stationId,
        fromLineId: from.lineId,
        toLineId: to.lineId,
        walkSeconds: estimateWalkSeconds(from, to, distances, model),
      }));
  });
}
