import path from 'node:path';
import { parseArgs } from 'node:util';

import { readTransitTables } from './dataset/readTransitTables';
import { createGeoLayout } from './maps/geo/createGeoLayout';
import { readGeography } from './maps/geo/readGeography';
import { readTracks } from './maps/geo/readTracks';
import { readLayout, writeLayout } from './maps/layout/mapLayout';
import { type RenderedStyle, renderStyle } from './maps/tiles/renderStyle';
import { createGeoPlan, createSchematicPlan } from './maps/tiles/stylePlans';
import { writeMapAssets } from './maps/tiles/writeMapAssets';
import { runCommand } from './runCommand';

runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run maps:build -- <geographyDirectory>');
  }
  const [geographyDirectory] = positionals;
  const transit = readTransitTables();
  const geography = readGeography(geographyDirectory);
  const geoLayout = createGeoLayout(readTracks(path.join(geographyDirectory, '..')), transit);
  const plans = [
    createSchematicPlan(readLayout('official'), transit),
    createSchematicPlan(readLayout('old'), transit),
    createGeoPlan(geoLayout, transit, geography),
  ];

  const styles: RenderedStyle[] = [];
  for (const plan of plans) {
    const style = await renderStyle(plan);
    const byteCount = style.files.reduce((sum, { bytes }) => sum + bytes.length, 0);
    console.log(`${style.styleId}: ${style.files.length} images, ${byteCount} bytes`);
    styles.push(style);
  }
  writeMapAssets(styles);
  writeLayout(geoLayout);
  console.log('Run "npm run data:build" to update the map tables in the database.');
});
