import type { Box, Point } from './map';

/** One bundled bitmap. `key` is unique within a style and serves both colour schemes. */
export interface MapImage {
  key: string;
  /** Area that the bitmap covers, in map units. */
  box: Box;
}

/** Square grid of tiles at one resolution, with its origin at the map's top left corner. */
export interface MapTileLevel {
  /** The level is displayed from this camera scale up to the next level's `minScale`. */
  minScale: number;
  /** Grid pitch in map units. */
  tileSize: number;
  /** Map units by which a tile extends past its right and bottom edges, to prevent seams. */
  tileOverlap: number;
  /** Tiles that hold only the background colour and have no file. */
  blankTileKeys: readonly string[];
}

/** Describes the images of one style. Lengths are map units; scales are points per map unit. */
export interface MapImageSet {
  width: number;
  height: number;
  backgroundColours: { light: string; dark: string };
  /** Line width and outer marker radii, as drawn at `minLabelScale` and above. */
  lineWidth: number;
  stopRadius: number;
  interchangeRadius: number;
  defaultCentre: Point;
  /** Station labels are readable at this scale. */
  defaultScale: number;
  /** Largest scale that is sharp at a pixel density of 3. */
  maxScale: number;
  /** Below this scale the images have overview labels, which do not match `MapPoint.labelBox`. */
  minLabelScale: number;
  /** Credit that must be visible on screen with the map. */
  attribution: string | null;
  /** In ascending order of `minScale`. Below the first level only the base image is displayed. */
  levels: readonly MapTileLevel[];
}
