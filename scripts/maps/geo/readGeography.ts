import path from 'node:path';
import * as v from 'valibot';

import { projectCoordinates } from './geoSettings';
import { type MapFeature, readFeatures } from './readFeatures';
import { latitudeCell, longitudeCell } from '../../importer/cellSchemas';
import { readCsvFile } from '../../importer/readCsvFile';

const GEOJSON_LAYER_NAMES = [
  'built_up_areas',
  'green_areas',
  'airports',
  'water_areas',
  'rivers',
  'streets',
  'main_roads',
  'railways',
  'road_labels',
  'place_labels',
] as const;

export type Geography = Record<(typeof GEOJSON_LAYER_NAMES)[number] | 'landmarks', MapFeature[]>;

function readLandmarks(geographyDirectory: string): MapFeature[] {
  const columns = { name: v.string(), category: v.string(), lat: latitudeCell, lon: longitudeCell };
  return readCsvFile(path.join(geographyDirectory, 'landmarks.csv'), columns).map((row) => ({
    properties: { name: row.name, class: row.category },
    parts: [[projectCoordinates(row)]],
  }));
}

export function readGeography(geographyDirectory: string): Geography {
  const layers = GEOJSON_LAYER_NAMES.map((name) => [name, readFeatures(geographyDirectory, name)]);
  return { ...Object.fromEntries(layers), landmarks: readLandmarks(geographyDirectory) };
}

/** Returns the surface features of `classes` in that order, or every feature if it is omitted. */
export function selectFeatures(
  features: readonly MapFeature[],
  classes?: readonly string[],
): readonly MapFeature[] {
  return (
    classes?.flatMap((name) =>
      features.filter(({ properties }) => properties.class === name && !properties.tunnel),
    ) ?? features
  );
}
