import type { Coordinates } from '@/models/coordinates';

import { createPatternSchema } from '../../dataset/valueSchemas';
import { latitudeCell, longitudeCell } from '../cellSchemas';
import { readCsvFile } from '../readCsvFile';

/** Stop of another mode of transport. */
export interface ConnectingStop extends Coordinates {
  routes: string[];
}

/** Temporary services, such as metro replacement buses. */
const SPECIAL_SERVICE_PREFIX = 'S';

/** Other labels in the interurban layer are concession codes. */
const INTERURBAN_ROUTE_PATTERN = /^N?\d{3}[A-Z]?$/;

function readBusStops(
  filePath: string,
  isRegularRoute: (route: string) => boolean,
): ConnectingStop[] {
  return readCsvFile(filePath, {
    lat: latitudeCell,
    lon: longitudeCell,
    routes: createPatternSchema(/^[A-Za-z\d -]*$/, 'space-separated route codes'),
  }).map((row) => ({ ...row, routes: (row.routes.match(/\S+/g) ?? []).filter(isRegularRoute) }));
}

export function readCityBusStops(filePath: string): ConnectingStop[] {
  return readBusStops(filePath, (route) => !route.startsWith(SPECIAL_SERVICE_PREFIX));
}

export function readInterurbanBusStops(filePath: string): ConnectingStop[] {
  return readBusStops(filePath, (route) => INTERURBAN_ROUTE_PATTERN.test(route));
}
