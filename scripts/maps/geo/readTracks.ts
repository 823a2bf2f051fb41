import path from 'node:path';
import * as v from 'valibot';

import type { LineId } from '@/models/identifiers';
import type { Point } from '@/models/map';
import { getRequiredValue, groupBy } from '@/utils/collections';

import { GEO_SETTINGS, projectCoordinates } from './geoSettings';
import { readFeatures } from './readFeatures';
import { integerCell, latitudeCell, longitudeCell } from '../../importer/cellSchemas';
import { readCsvFile } from '../../importer/readCsvFile';

const LIGHT_RAIL_SHAPES_PATH = 'crtm-light-rail-gtfs/20250220/shapes.txt';

type TrackEntry = [LineId, Point[]];

/** CRTM labels a section `10a` and the first direction of a loop `6-1`. */
function readMetroTracks(tracksDirectory: string): TrackEntry[] {
  const segments = readFeatures(tracksDirectory, 'M4_Tramos')
    .filter(({ properties }) => properties.SENTIDO === '1')
    .sort(
      (first, second) =>
        Number(first.properties.NUMEROORDEN) - Number(second.properties.NUMEROORDEN),
    );
  const segmentsByLineId = groupBy(segments, ({ properties }) =>
    String(properties.NUMEROLINEAUSUARIO).toUpperCase().replace(/-1$/, ''),
  );
  return [...segmentsByLineId].map(([lineId, features]) => [
    lineId,
    features.flatMap(({ parts }) => parts.flat()),
  ]);
}

function readReplacementTracks(tracksDirectory: string): TrackEntry[] {
  return readFeatures(tracksDirectory, 'line-3-2026').map(({ properties, parts }) => [
    String(properties.line),
    parts.flat(),
  ]);
}

function readLightRailTracks(shapesPath: string): TrackEntry[] {
  const rows = readCsvFile(shapesPath, {
    shape_id: v.string(),
    shape_pt_lat: latitudeCell,
    shape_pt_lon: longitudeCell,
    shape_pt_sequence: integerCell,
  }).sort((first, second) => first.shape_pt_sequence - second.shape_pt_sequence);
  const rowsByShapeId = groupBy(rows, (row) => row.shape_id);
  return Object.entries(GEO_SETTINGS.lightRailShapeIds).map(([lineId, shapeId]) => [
    lineId,
    getRequiredValue(rowsByShapeId, shapeId, 'shape_id').map((row) =>
      projectCoordinates({ lat: row.shape_pt_lat, lon: row.shape_pt_lon }),
    ),
  ]);
}

/** Reads one track per line in map units. A track may run in either direction. */
export function readTracks(sourceDirectory: string): Map<LineId, Point[]> {
  const tracksDirectory = path.join(sourceDirectory, 'tracks');
  return new Map([
    ...readMetroTracks(tracksDirectory),
    ...readReplacementTracks(tracksDirectory),
    ...readLightRailTracks(path.join(sourceDirectory, LIGHT_RAIL_SHAPES_PATH)),
  ]);
}
