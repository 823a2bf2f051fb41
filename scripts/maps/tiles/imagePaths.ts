import path from 'node:path';

import type { MapStyleId } from '@/models/map';

import type { ColourScheme } from '../render/palette';

export const MAP_ASSET_DIRECTORY = path.join(__dirname, '../../../assets/maps');

/** Returns the path of an image relative to `MAP_ASSET_DIRECTORY`, with forward slashes. */
export function getImagePath(styleId: MapStyleId, colourScheme: ColourScheme, key: string): string {
  return `${styleId}/${colourScheme}/${key}.webp`;
}
