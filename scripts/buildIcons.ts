import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { ICON_IMAGES } from './icons/iconArtwork';
import { runCommand } from './runCommand';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../assets/icons');

runCommand(() => {
  for (const { name, sizePixels, svg } of ICON_IMAGES) {
    const image = new Resvg(svg, {
      fitTo: { mode: 'width', value: sizePixels },
      font: { loadSystemFonts: false },
    }).render();
    writeFileSync(path.join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
  }
  console.log(`Wrote ${ICON_IMAGES.length} images to ${OUTPUT_DIRECTORY}`);
});
