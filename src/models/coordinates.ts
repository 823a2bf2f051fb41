/** WGS84 position in decimal degrees. */
export interface Coordinates {
  lat: number;
  lon: number;
}
