import { imageSize } from 'image-size';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { MAP_STYLE_IDS } from '@/models/map';
import type { MapImageSet } from '@/models/mapImages';
import { getVisibleTiles } from '@/services/map/visibleTiles';
import { getRequiredValue } from '@/utils/collections';
import imageSets from '@assets/maps/imageSets.json';

import { COLOUR_SCHEMES } from '../../scripts/maps/render/palette';

export const MAP_BUDGETS = { fileMegabytes: 20, decodedMegabytes: 80, bitmapPixels: 2048 };

const BYTES_PER_MEGABYTE = 1_000_000;
const BYTES_PER_PIXEL = 4;

/** A 1080 x 2400 screen at a pixel density of 3, in both orientations. */
const VIEWPORTS = [
  { width: 360, height: 800 },
  { width: 800, height: 360 },
];

function readImageFiles(directory: string) {
  return new Map(
    readdirSync(directory)
      .filter((fileName) => fileName.endsWith('.webp'))
      .map((fileName) => {
        const bytes = readFileSync(path.join(directory, fileName));
        const { width = NaN, height = NaN } = imageSize(new Uint8Array(bytes));
        return [path.parse(fileName).name, { byteCount: bytes.length, width, height }];
      }),
  );
}

/** Returns one entry per style and colour scheme. The working directory must be the project root. */
export function readMapVariants() {
  return MAP_STYLE_IDS.flatMap((styleId) =>
    COLOUR_SCHEMES.map((colourScheme) => ({
      styleId,
      colourScheme,
      imageSet: imageSets[styleId],
      filesByKey: readImageFiles(path.join('assets/maps', styleId, colourScheme)),
    })),
  );
}

type MapVariants = ReturnType<typeof readMapVariants>;

export function getFileMegabytes(variants: MapVariants) {
  const files = variants.flatMap(({ filesByKey }) => [...filesByKey.values()]);
  return files.reduce((sum, { byteCount }) => sum + byteCount, 0) / BYTES_PER_MEGABYTE;
}

/** A view spans the most tiles at a level's smallest scale, just before a tile boundary. */
function getWorstCaseTileSets(imageSet: MapImageSet) {
  return imageSet.levels.flatMap(({ minScale, tileSize }) => {
    const getOffsets = (length: number) =>
      Array.from(
        { length: Math.ceil(length / tileSize) },
        (_, index) => (index + 1) * tileSize - 0.01,
      );
    return VIEWPORTS.flatMap(({ width, height }) =>
      getOffsets(imageSet.width).flatMap((x) =>
        getOffsets(imageSet.height).map((y) =>
          getVisibleTiles(imageSet, { x, y, w: width / minScale, h: height / minScale }, minScale),
        ),
      ),
    );
  });
}

/** Returns the largest decoded size of the visible images, over every camera position. */
export function getPeakDecodedMegabytes(variants: MapVariants) {
  const pixelCounts = variants.flatMap(({ imageSet, filesByKey }) =>
    getWorstCaseTileSets(imageSet).map((tiles) =>
      tiles
        .map(({ key }) => getRequiredValue(filesByKey, key, 'map image'))
        .reduce((sum, { width, height }) => sum + width * height, 0),
    ),
  );
  return (Math.max(...pixelCounts) * BYTES_PER_PIXEL) / BYTES_PER_MEGABYTE;
}
