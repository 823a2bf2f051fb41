import type { Coordinates } from '@/models/coordinates';
import type { StationId } from '@/models/identifiers';
import { STATION_FEATURES, type StationFeature } from '@/models/station';
import { getRequiredValue } from '@/utils/collections';

import type { OperatorDetails } from './sources/operatorDetails';
import type { LayerFacts } from './sources/stationLayers';
import type { MappedStation } from './sources/stationMapping';
import { findNearestPoint } from '../dataset/findNearestPoint';
import type { ImportedEntrance, ImportedStation } from '../dataset/importedData';

interface StationSources {
  detailsByStationId: ReadonlyMap<StationId, OperatorDetails>;
  layerFactsByStationId: ReadonlyMap<StationId, LayerFacts>;
  stepFreeFlags: ReadonlyMap<StationId, boolean>;
  entrances: readonly ImportedEntrance[];
  carParks: readonly Coordinates[];
}

const CAR_PARK_RADIUS_METRES = 400;

/** Infers the features of a light rail stop, for which the operator publishes no services. */
function inferFeatures(station: MappedStation, sources: StationSources): StationFeature[] {
  const features: StationFeature[] = [];
  if (
    sources.entrances.some(({ stationId, kind }) => stationId === station.id && kind === 'lift')
  ) {
    features.push('lift');
  }
  if (findNearestPoint(station, sources.carParks, CAR_PARK_RADIUS_METRES)) {
    features.push('parking');
  }
  return features;
}

/** Joins the sources of one station. The operator's step-free flag takes precedence over CRTM's. */
export function buildStation(station: MappedStation, sources: StationSources): ImportedStation {
  const { id, name, lat, lon } = station;
  const layerFacts = getRequiredValue(sources.layerFactsByStationId, id, 'station');
  const features = new Set(
    sources.detailsByStationId.get(id)?.features ?? inferFeatures(station, sources),
  );
  if (sources.stepFreeFlags.get(id) ?? layerFacts.isStepFree) {
    features.add('step_free');
  }
  return {
    id,
    name,
    lat,
    lon,
    zone: layerFacts.zone,
    features: STATION_FEATURES.filter((feature) => features.has(feature)),
  };
}
