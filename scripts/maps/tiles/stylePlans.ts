import type { WebpOptions } from 'sharp';

import type { TransitTables } from '@/models/dataset';
import type { MapImage, MapTileLevel } from '@/models/mapImages';
import { expandBox } from '@/services/map/boxGeometry';
import { getBaseImage, getLevelTiles } from '@/services/map/visibleTiles';

import { createTileLevels, getPixelsPerUnit } from './tileLevels';
import { GEO_SETTINGS } from '../geo/geoSettings';
import type { Geography } from '../geo/readGeography';
import { GEO_OVERVIEWS } from '../labelling/overviews';
import { getCanvasBox, type MapLayout } from '../layout/mapLayout';
import { createNetworkGeometry } from '../layout/networkGeometry';
import { createObstacleIndex } from '../layout/obstacleIndex';
import { getLegendBox } from '../render/legendLayer';
import {
  createGeoDetailScene,
  createGeoOverviewScene,
  createSchematicOverviewScene,
  createSchematicScene,
  type Scene,
} from '../render/mapScenes';

const SCHEMATIC = {
  finestTileSize: 255,
  detailLevelCount: 3,
  basePixelsPerUnit: 0.4,
  defaultScale: 0.8,
};
const GEO = { finestTileSize: 320, basePixelsPerUnit: 0.16, defaultScale: 0.8 };

const SCHEMATIC_ENCODING: WebpOptions = { lossless: true, quality: 85, effort: 5 };
const GEO_ENCODING: WebpOptions = { quality: 40, effort: 6, smartSubsample: true };

/** A geographic tile farther than this from the network, in map units, has half the resolution. */
const REMOTE_DISTANCE = 60;

export interface ImageJob extends MapImage {
  scene: Scene;
  pixelsPerUnit: number;
}

/** Everything that is needed to render and describe the images of one style. */
export interface StylePlan {
  layout: MapLayout;
  levels: MapTileLevel[];
  /** The base image is visible while tiles load, and in place of blank tiles. */
  baseJob: ImageJob;
  /** One array per entry of `levels`. */
  tileJobs: ImageJob[][];
  encoding: WebpOptions;
  defaultScale: number;
  minLabelScale: number;
  attribution: string | null;
}

function createTileJobs(
  layout: MapLayout,
  levels: MapTileLevel[],
  scenes: readonly Scene[],
): ImageJob[][] {
  return levels.map(({ tileSize }, levelIndex) =>
    getLevelTiles({ ...layout, levels }, levelIndex, getCanvasBox(layout)).map((tile) => ({
      ...tile,
      scene: scenes[levelIndex],
      pixelsPerUnit: getPixelsPerUnit(tileSize),
    })),
  );
}

/** The first level of a schematic is an overview. The other levels show the full drawing. */
export function createSchematicPlan(layout: MapLayout, transit: TransitTables): StylePlan {
  const geometry = createNetworkGeometry(layout, transit);
  const scene = createSchematicScene(geometry, transit);
  const scenes = [
    createSchematicOverviewScene(geometry, transit),
    ...Array<Scene>(SCHEMATIC.detailLevelCount).fill(scene),
  ];
  const levels = createTileLevels(SCHEMATIC.finestTileSize, scenes.length);
  return {
    layout,
    levels,
    baseJob: {
      ...getBaseImage({ ...layout, levels }),
      scene,
      pixelsPerUnit: SCHEMATIC.basePixelsPerUnit,
    },
    tileJobs: createTileJobs(layout, levels, scenes),
    encoding: SCHEMATIC_ENCODING,
    defaultScale: SCHEMATIC.defaultScale,
    minLabelScale: levels[1].minScale,
    attribution: null,
  };
}

/** Each geographic level has its own drawing. */
export function createGeoPlan(
  layout: MapLayout,
  transit: TransitTables,
  geography: Geography,
): StylePlan {
  const geometry = createNetworkGeometry(layout, transit);
  const detailScene = createGeoDetailScene(geometry, transit, geography);
  const scenes = [
    ...GEO_OVERVIEWS.map((overview) =>
      createGeoOverviewScene(geometry, transit, geography, overview),
    ),
    detailScene,
  ];
  const levels = createTileLevels(GEO.finestTileSize, scenes.length);
  const obstacles = createObstacleIndex(geometry);
  obstacles.addObstacle(getLegendBox(layout), 'annotation');
  const reduceIfRemote = (job: ImageJob): ImageJob =>
    obstacles.findObstacles(expandBox(job.box, REMOTE_DISTANCE)).length > 0
      ? job
      : { ...job, pixelsPerUnit: job.pixelsPerUnit / 2 };
  return {
    layout,
    levels,
    baseJob: {
      ...getBaseImage({ ...layout, levels }),
      scene: detailScene,
      pixelsPerUnit: GEO.basePixelsPerUnit,
    },
    tileJobs: createTileJobs(layout, levels, scenes).map((jobs) => jobs.map(reduceIfRemote)),
    encoding: GEO_ENCODING,
    defaultScale: GEO.defaultScale,
    minLabelScale: levels[levels.length - 1].minScale,
    attribution: GEO_SETTINGS.attribution,
  };
}
