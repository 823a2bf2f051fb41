import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { resamplePolyline } from '@/services/map/resamplePolyline';
import { getBaseImage, getLevelTiles, getVisibleTiles } from '@/services/map/visibleTiles';
import { getRequiredValue } from '@/utils/collections';
import { parseHexColour } from '@/utils/contrast';

import { readTransitTables } from '../../../scripts/dataset/readTransitTables';
import { buildMapTables } from '../../../scripts/maps/buildMapTables';
import { toPoint } from '../../../scripts/maps/layout/pointGeometry';
import { getPalette, getStrokeColour } from '../../../scripts/maps/render/palette';
import { getImagePath, MAP_ASSET_DIRECTORY } from '../../../scripts/maps/tiles/imagePaths';
import {
  getFileMegabytes,
  getPeakDecodedMegabytes,
  MAP_BUDGETS,
  readMapVariants,
} from '../../support/mapImageFiles';

const PIXEL_DENSITY = 3;
const MAX_COMPRESSION_ERROR = 24;

const variants = readMapVariants();
const transit = readTransitTables();
const { mapPoints, mapSegments, mapStyles } = buildMapTables(transit);

describe('map image budgets', () => {
  it('keeps all files within 20 MB', () => {
    expect(getFileMegabytes(variants)).toBeLessThanOrEqual(MAP_BUDGETS.fileMegabytes);
  });

  it('decodes at most 80 MB at any camera position', () => {
    expect(getPeakDecodedMegabytes(variants)).toBeLessThanOrEqual(MAP_BUDGETS.decodedMegabytes);
  });

  it('has no bitmap above 2048 pixels', () => {
    const files = variants.flatMap(({ filesByKey }) => [...filesByKey.values()]);

    expect(Math.max(...files.flatMap(({ width, height }) => [width, height]))).toBeLessThanOrEqual(
      MAP_BUDGETS.bitmapPixels,
    );
  });
});

describe.each(variants)(
  '$styleId $colourScheme images',
  ({ styleId, colourScheme, imageSet, filesByKey }) => {
    const fileKeys = [...filesByKey.keys()].sort();

    it('has exactly one file for each image that a camera can show', () => {
      const baseImage = getBaseImage(imageSet);
      const tiles = imageSet.levels.flatMap((_, index) =>
        getLevelTiles(imageSet, index, baseImage.box),
      );

      expect(fileKeys).toEqual([baseImage, ...tiles].map(({ key }) => key).sort());
    });

    it('lists each file under its key in the manifest', () => {
      const manifest = readFileSync(path.join(MAP_ASSET_DIRECTORY, 'manifest.ts'), 'utf8');
      const entryPattern = new RegExp(
        `'(\\w+)':.*/${getImagePath(styleId, colourScheme, '\\1')}`,
        'g',
      );

      expect([...manifest.matchAll(entryPattern)].map(([, key]) => key).sort()).toEqual(fileKeys);
    });

    it('has the size of the map style', () => {
      expect(mapStyles).toContainEqual(
        expect.objectContaining({ id: styleId, width: imageSet.width, height: imageSet.height }),
      );
    });

    it('has an image pixel for each screen pixel of every station label at maximum zoom', () => {
      const pixelsPerUnit = imageSet.maxScale * PIXEL_DENSITY;
      const magnifiedTiles = mapPoints
        .filter((point) => point.styleId === styleId)
        .flatMap(({ labelBox }) => getVisibleTiles(imageSet, labelBox, imageSet.maxScale).slice(1))
        .filter(
          ({ key, box }) =>
            getRequiredValue(filesByKey, key, 'tile').width < Math.floor(box.w * pixelsPerUnit),
        );

      expect(magnifiedTiles).toEqual([]);
    });

    it('draws a line where its map segment lies', async () => {
      const [line] = transit.lines;
      const segment = mapSegments.findLast(
        (row) => row.styleId === styleId && row.lineId === line.id,
      );
      const point = resamplePolyline(segment.points.map(toPoint), 2 * imageSet.stopRadius)[1];
      const [, { key, box }] = getVisibleTiles(
        imageSet,
        { ...point, w: 1, h: 1 },
        imageSet.maxScale,
      );
      const toPixels = (length) => Math.floor(length * imageSet.maxScale * PIXEL_DENSITY);

      const pixel = await sharp(
        path.join(MAP_ASSET_DIRECTORY, getImagePath(styleId, colourScheme, key)),
      )
        .extract({
          left: toPixels(point.x - box.x),
          top: toPixels(point.y - box.y),
          width: 1,
          height: 1,
        })
        .raw()
        .toBuffer();

      const expectedChannels = parseHexColour(
        getStrokeColour(line.colour, getPalette(styleId, colourScheme)),
      );
      const errors = expectedChannels.map((value, index) => Math.abs(pixel[index] - value));
      expect(Math.max(...errors)).toBeLessThan(MAX_COMPRESSION_ERROR);
    });
  },
);
