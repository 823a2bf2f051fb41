import type { FeatureCollection, Geometry, Position } from 'geojson';
import path from 'node:path';

import type { Point } from '@/models/map';

import { projectCoordinates } from './geoSettings';
import { prefixErrors, readTextFile } from '../../dataset/readInputFile';

export interface MapFeature {
  properties: Record<string, string | number | boolean | undefined>;
  /** Every ring, line string or point of the geometry, in map units. */
  parts: Point[][];
}

function getParts(geometry: Geometry): Position[][] {
  switch (geometry.type) {
    case 'Point':
      return [[geometry.coordinates]];
    case 'LineString':
      return [geometry.coordinates];
    case 'MultiLineString':
    case 'Polygon':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat();
    default:
      throw new Error(`unsupported geometry type "${geometry.type}"`);
  }
}

/** Reads `<layerName>.geojson` (WGS84) from `directory` and projects it to map units. */
export function readFeatures(directory: string, layerName: string): MapFeature[] {
  const filePath = path.join(directory, `${layerName}.geojson`);
  const text = readTextFile(filePath);
  return prefixErrors(filePath, () => {
    const { features }: FeatureCollection = JSON.parse(text);
    return features.map(({ properties, geometry }) => ({
      properties: properties ?? {},
      parts: getParts(geometry).map((part) =>
        part.map(([lon, lat]) => projectCoordinates({ lat, lon })),
      ),
    }));
  });
}
