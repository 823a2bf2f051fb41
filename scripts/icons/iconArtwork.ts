// The icon shows a train with an open door behind the yellow tactile paving of a platform.
import { THEMES } from '@/constants/theme';

/** Side of the visible square, in artwork units. */
const SIZE = 1024;

/** Android shows the central 72 dp of a 108 dp adaptive layer, so the scene extends this far. */
const BLEED = SIZE / 4;

const CORNER_RADIUS = 230;

const BLUE = THEMES.light.colours.accent;
const LIGHT_BLUE = '#1F84F2';
const YELLOW = '#FFCB2E';
const DARK_YELLOW = '#EBA400';

const PLATFORM_TOP = 716;
const EDGE_LINE_HEIGHT = 40;
const STUD_ROW_POSITIONS = [818, 922];
const STUD_SPACING = 128;
const STUD_RADIUS = 26;

const TRAIN_BODY = `M${-BLEED} 268H548C680 268 742 308 792 412L858 556C890 628 852 688 776 688H${-BLEED}Z`;
const TRAIN = `
  <mask id="openings">
    <path d="${TRAIN_BODY}" fill="white"/>
    <rect x="-160" y="356" width="412" height="160" rx="40"/>
    <path d="M316 700V396a40 40 0 0 1 40-40h124a40 40 0 0 1 40 40V700Z"/>
    <path d="M620 356C668 356 692 386 714 434L732 474Q750 516 704 516H624a40 40 0 0 1-40-40V392a36 36 0 0 1 36-36Z"/>
    <rect x="724" y="582" width="88" height="40" rx="20"/>
  </mask>
  <path d="${TRAIN_BODY}" fill="white" mask="url(#openings)"/>`;

function drawBand(top: number, height: number, fill: string): string {
  return `<rect x="${-BLEED}" y="${top}" width="${SIZE + 2 * BLEED}" height="${height}" fill="${fill}"/>`;
}

function drawStuds(fill: string): string {
  const columnCount = (SIZE + 2 * BLEED) / STUD_SPACING + 1;
  const studs = STUD_ROW_POSITIONS.flatMap((y, rowIndex) =>
    Array.from({ length: columnCount }, (_, columnIndex) => {
      const x = (columnIndex + (rowIndex - 1) / 2) * STUD_SPACING - BLEED;
      return `<circle cx="${x}" cy="${y}" r="${STUD_RADIUS}"/>`;
    }),
  );
  return `<g fill="${fill}">${studs.join('')}</g>`;
}

function createSvg(content: string, margin = 0): string {
  const side = SIZE + 2 * margin;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-margin} ${-margin} ${side} ${side}">${content}</svg>`;
}

const BACKGROUND = `
  <linearGradient id="wall" gradientUnits="userSpaceOnUse" x2="0" y2="${SIZE / 2}">
    <stop stop-color="${LIGHT_BLUE}"/><stop offset="1" stop-color="${BLUE}"/>
  </linearGradient>
  ${drawBand(-BLEED, SIZE + 2 * BLEED, 'url(#wall)')}`;
const FOREGROUND = TRAIN + drawBand(PLATFORM_TOP, SIZE, YELLOW) + drawStuds(DARK_YELLOW);
const MONOCHROME = TRAIN + drawBand(PLATFORM_TOP, EDGE_LINE_HEIGHT, 'white') + drawStuds('white');
const LOGO = `
  <clipPath id="outline"><rect width="${SIZE}" height="${SIZE}" rx="${CORNER_RADIUS}"/></clipPath>
  <g clip-path="url(#outline)">${BACKGROUND}${FOREGROUND}</g>`;

export const ICON_IMAGES = [
  { name: 'icon', sizePixels: 1024, svg: createSvg(BACKGROUND + FOREGROUND) },
  { name: 'adaptive-background', sizePixels: 1024, svg: createSvg(BACKGROUND, BLEED) },
  { name: 'adaptive-foreground', sizePixels: 1024, svg: createSvg(FOREGROUND, BLEED) },
  { name: 'adaptive-monochrome', sizePixels: 1024, svg: createSvg(MONOCHROME, BLEED) },
  { name: 'splash', sizePixels: 1024, svg: createSvg(LOGO) },
  { name: 'logo', sizePixels: 192, svg: createSvg(LOGO) },
];
