import simplify from 'simplify-js';

import type { Box, Point } from '@/models/map';
import { expandBox, getBoundingBox, getBoxCorners, getDistance } from '@/services/map/boxGeometry';
import { resamplePolyline } from '@/services/map/resamplePolyline';

import type { MapFeature } from './readFeatures';
import { type Geography, selectFeatures } from './readGeography';
import { TOPONYM_STYLES, type ToponymStyle } from './toponymStyles';
import { wrapName } from '../labelling/labelCandidates';
import { getCanvasBox } from '../layout/mapLayout';
import { LINE_HEIGHT_RATIO, type NetworkGeometry } from '../layout/networkGeometry';
import { createObstacleIndex, getStrokeBoxes } from '../layout/obstacleIndex';
import { containsBox, createCentredBox, interpolatePoint } from '../layout/pointGeometry';
import { measureTextWidth } from '../render/fonts';

/** Lengths as multiples of the toponym's font size. */
const CLEARANCE_RATIO = 0.2;
const STRAIGHTNESS_RATIO = 0.4;
const REPEAT_DISTANCE_RATIO = 45;
const SHIFT_RATIOS = [0, -0.5, 0.5, -1, 1, -1.5, 1.5, -2, 2, -3, 3];

/** Largest distance, in map units, between the name of an area and its label point. */
const MAX_SHIFT = 260;

const SHIFTS = SHIFT_RATIOS.flatMap((x) => SHIFT_RATIOS.map((y) => ({ x, y }))).sort(
  (first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y),
);

interface Position {
  centre: Point;
  angleDegrees: number;
  boxes: Box[];
}

/** Placed name of a town, a district, a park or a road. */
export interface Toponym extends Omit<Position, 'boxes'> {
  style: ToponymStyle;
  text: string;
  fontSize: number;
  box: Box;
}

function getAreaPositions(
  { parts: [[point]] }: MapFeature,
  width: number,
  height: number,
  fontSize: number,
): Position[] {
  return SHIFTS.filter(({ x, y }) => Math.hypot(x, y) * fontSize <= MAX_SHIFT).map((shift) => {
    const centre = { x: point.x + shift.x * fontSize, y: point.y + shift.y * fontSize };
    return { centre, angleDegrees: 0, boxes: [createCentredBox(centre, width, height)] };
  });
}

/** Returns positions on the straight stretches of a linear feature that are longer than `width`. */
function getPathPositions(
  { parts }: MapFeature,
  width: number,
  height: number,
  fontSize: number,
): Position[] {
  return parts.flatMap((part) => {
    const vertices = simplify(part, fontSize * STRAIGHTNESS_RATIO, true);
    return vertices.slice(1).flatMap((end, index) => {
      const start = vertices[index];
      const angleDegrees = (Math.atan((end.y - start.y) / (end.x - start.x)) * 180) / Math.PI;
      return resamplePolyline([start, end], 2 * fontSize)
        .filter((from) => getDistance(from, end) >= width)
        .map((from) => {
          const to = interpolatePoint(from, end, width / getDistance(from, end));
          return {
            centre: interpolatePoint(from, to, 0.5),
            angleDegrees,
            boxes: getStrokeBoxes([from, to], height),
          };
        });
    });
  });
}

function getTextLines(name: string, { isUpperCase, isAlongPath }: ToponymStyle): string[] {
  const text = isUpperCase ? name.toUpperCase() : name;
  return isAlongPath ? [text] : wrapName(text);
}

/** Places the names of the base map in the space that the network and `reservedBoxes` leave free. */
export function placeToponyms(
  geography: Geography,
  geometry: NetworkGeometry,
  reservedBoxes: readonly Box[],
): Toponym[] {
  const { layout } = geometry;
  const canvas = expandBox(getCanvasBox(layout), -layout.fontSize / 2);
  const obstacles = createObstacleIndex(geometry);
  reservedBoxes.forEach((box) => obstacles.addObstacle(box, 'annotation'));
  const isFree = (box: Box, { canCoverLine }: ToponymStyle): boolean => {
    const hits = obstacles.findObstacles(box);
    return (
      containsBox(canvas, box) &&
      hits.every((hit) => canCoverLine && hit.kind === 'line' && hit.ownerId === hits[0].ownerId)
    );
  };
  const toponyms: Toponym[] = [];

  const placeFeature = (feature: MapFeature, style: ToponymStyle): void => {
    const fontSize = layout.fontSize * style.sizeRatio;
    const textLines = getTextLines(String(feature.properties[style.nameProperty]), style);
    const text = textLines.join('\n');
    const width = Math.max(
      ...textLines.map(
        (line) =>
          measureTextWidth(line, fontSize, style.weight) +
          line.length * style.trackingRatio * fontSize,
      ),
    );
    const height = textLines.length * fontSize * LINE_HEIGHT_RATIO;
    const sameTextToponyms = toponyms.filter((toponym) => toponym.text === text);
    const getPositions = style.isAlongPath ? getPathPositions : getAreaPositions;
    for (const { centre, angleDegrees, boxes } of getPositions(feature, width, height, fontSize)) {
      const paddedBoxes = boxes.map((box) => expandBox(box, fontSize * CLEARANCE_RATIO));
      const isRepeat = sameTextToponyms.some(
        (other) => getDistance(other.centre, centre) < fontSize * REPEAT_DISTANCE_RATIO,
      );
      if (!isRepeat && paddedBoxes.every((box) => isFree(box, style))) {
        const toponym = {
          style,
          text,
          fontSize,
          centre,
          angleDegrees,
          box: getBoundingBox(boxes.flatMap(getBoxCorners)),
        };
        toponyms.push(toponym);
        sameTextToponyms.push(toponym);
        paddedBoxes.forEach((box) => obstacles.addObstacle(box, 'annotation'));
      }
    }
  };

  const styles = TOPONYM_STYLES.filter(
    ({ minFontSize = 0, maxFontSize }) =>
      layout.fontSize >= minFontSize && layout.fontSize <= maxFontSize,
  );
  for (const style of styles) {
    selectFeatures(geography[style.layer], style.classes)
      .filter(({ properties }) => properties[style.nameProperty])
      .forEach((feature) => placeFeature(feature, style));
  }
  return toponyms;
}
