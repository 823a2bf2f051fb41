import { STATION_FEATURES, type Station } from '@/models/station';
import { normalizeText } from '@/services/search/normalizeText';

import type { CuratedData } from './curatedData';
import type { ImportedLine, ImportedStation } from './importedData';

/** Applies the curated corrections to `stations`, and adds their lines and fare areas. */
export function buildStations(
  stations: readonly ImportedStation[],
  lines: readonly ImportedLine[],
  { stations: corrections, fares }: CuratedData,
): Station[] {
  return stations.map((station) => {
    const name = corrections.names.byStationId[station.id] ?? station.name;
    const lineIds = lines
      .filter((line) => line.stationIds.includes(station.id))
      .map((line) => line.id);
    const addedFeatures = corrections.addedFeatures
      .filter(({ stationIds }) => stationIds === 'all' || stationIds.includes(station.id))
      .map(({ feature }) => feature);
    const fareAreas = fares.areas.filter(
      (area) =>
        area.zones.includes(station.zone) && area.lineIds.some((id) => lineIds.includes(id)),
    );
    return {
      ...station,
      name,
      normalizedName: normalizeText(name),
      features: STATION_FEATURES.filter(
        (feature) => station.features.includes(feature) || addedFeatures.includes(feature),
      ),
      lineIds,
      fareAreaIds: fareAreas.map((area) => area.id),
      hasAirportSupplement: fares.airportStations.stationIds.includes(station.id),
      hasUnconfirmedLifts: corrections.unconfirmedLifts.stationIds.includes(station.id),
    };
  });
}
