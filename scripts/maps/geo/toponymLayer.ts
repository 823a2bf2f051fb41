import type { Toponym } from './placeToponyms';
import { LINE_HEIGHT_RATIO } from '../layout/networkGeometry';
import { CAP_HEIGHT_RATIO } from '../render/networkShapes';
import type { Palette } from '../render/palette';
import { drawText, getHaloAttributes, joinVisibleFragments, type SceneLayer } from '../render/svg';

function drawToponym(
  { style, text, fontSize, centre, angleDegrees }: Toponym,
  palette: Palette,
): string {
  const textLines = text.split('\n');
  return textLines
    .map((textLine, index) =>
      drawText(textLine, {
        transform: `translate(${centre.x} ${centre.y}) rotate(${angleDegrees})`,
        y:
          fontSize *
          (CAP_HEIGHT_RATIO / 2 + (index - (textLines.length - 1) / 2) * LINE_HEIGHT_RATIO),
        fill: style[palette.colourScheme],
        'font-size': fontSize,
        'font-weight': style.weight,
        'letter-spacing': fontSize * style.trackingRatio,
        'text-anchor': 'middle',
        ...getHaloAttributes(palette.background, fontSize),
      }),
    )
    .join('');
}

export function createToponymLayer(toponyms: readonly Toponym[], palette: Palette): SceneLayer {
  const fragments = toponyms.map((toponym) => ({
    box: toponym.box,
    content: drawToponym(toponym, palette),
  }));
  const margin = Math.max(0, ...toponyms.map(({ fontSize }) => fontSize));
  return (viewBox) => joinVisibleFragments(fragments, viewBox, margin);
}
