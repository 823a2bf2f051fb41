import type { MapStyleId } from '@/models/map';
import type { MapImageSet, MapTileLevel } from '@/models/mapImages';
import { memoizeByReference } from '@/utils/memoize';

import { renderImage } from './renderImage';
import type { ImageJob, StylePlan } from './stylePlans';
import { getNativeScale } from './tileLevels';
import type { Scene } from '../render/mapScenes';
import { COLOUR_SCHEMES, type ColourScheme, getPalette } from '../render/palette';

const BATCH_SIZE = 8;

interface ImageFile {
  colourScheme: ColourScheme;
  key: string;
  bytes: Buffer;
}

export interface RenderedStyle {
  styleId: MapStyleId;
  imageSet: MapImageSet;
  files: ImageFile[];
}

function createImageSet(
  { layout, defaultScale, minLabelScale, attribution }: StylePlan,
  levels: MapTileLevel[],
): MapImageSet {
  return {
    width: layout.width,
    height: layout.height,
    backgroundColours: {
      light: getPalette(layout.styleId, 'light').background,
      dark: getPalette(layout.styleId, 'dark').background,
    },
    lineWidth: layout.strokeWidth,
    stopRadius: layout.stopRadius,
    interchangeRadius: layout.interchangeRadius,
    defaultCentre: layout.defaultCentre,
    defaultScale,
    maxScale: getNativeScale(levels[levels.length - 1].tileSize),
    minLabelScale,
    attribution,
    levels,
  };
}

/** Renders every image of `plan` in both colour schemes, in memory. A blank tile gets no file. */
export async function renderStyle(plan: StylePlan): Promise<RenderedStyle> {
  const { styleId } = plan.layout;
  const variants = COLOUR_SCHEMES.map((colourScheme) => {
    const palette = getPalette(styleId, colourScheme);
    return { palette, getLayers: memoizeByReference((scene: Scene) => scene(palette)) };
  });

  const renderJob = async (job: ImageJob): Promise<ImageFile[]> => {
    const images = await Promise.all(
      variants.map(async ({ palette, getLayers }) => ({
        colourScheme: palette.colourScheme,
        key: job.key,
        ...(await renderImage(job, getLayers(job.scene), palette.background, plan.encoding)),
      })),
    );
    return images.every(({ isBlank }) => isBlank) ? [] : images;
  };

  const jobs = [plan.baseJob, ...plan.tileJobs.flat()];
  const files: ImageFile[] = [];
  for (let offset = 0; offset < jobs.length; offset += BATCH_SIZE) {
    const batch = await Promise.all(jobs.slice(offset, offset + BATCH_SIZE).map(renderJob));
    files.push(...batch.flat());
  }
  const fileKeys = new Set(files.map(({ key }) => key));
  const levels = plan.levels.map((level, levelIndex) => ({
    ...level,
    blankTileKeys: plan.tileJobs[levelIndex]
      .map(({ key }) => key)
      .filter((key) => !fileKeys.has(key)),
  }));
  return { styleId, imageSet: createImageSet(plan, levels), files };
}
