import { renderAsync } from '@resvg/resvg-js';
import sharp, { type WebpOptions } from 'sharp';

import { parseHexColour } from '@/utils/contrast';

import type { ImageJob } from './stylePlans';
import { FONT_PATHS } from '../render/fonts';
import { createSvgDocument, type SceneLayer } from '../render/svg';

const OPAQUE_ALPHA = 255;

export interface RenderedImage {
  bytes: Buffer;
  /** Every pixel has the background colour. */
  isBlank: boolean;
}

/** Rasterises the area `job.box` of `layers` and encodes it as WebP. */
export async function renderImage(
  job: ImageJob,
  layers: readonly SceneLayer[],
  background: string,
  encoding: WebpOptions,
): Promise<RenderedImage> {
  const { pixels, width, height } = await renderAsync(
    createSvgDocument(layers, job.box, job.pixelsPerUnit),
    {
      background,
      font: { loadSystemFonts: false, fontFiles: FONT_PATHS },
    },
  );
  const blankPixels = Buffer.alloc(
    pixels.length,
    Buffer.from([...parseHexColour(background), OPAQUE_ALPHA]),
  );
  const bytes = await sharp(pixels, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .webp(encoding)
    .toBuffer();
  return { bytes, isBlank: pixels.equals(blankPixels) };
}
