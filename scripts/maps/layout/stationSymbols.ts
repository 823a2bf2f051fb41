import type { TransitTables } from '@/models/dataset';
import type { StationId } from '@/models/identifiers';
import type { Box, Point } from '@/models/map';
import type { Station } from '@/models/station';
import { expandBox, getBoxCentre } from '@/services/map/boxGeometry';
import { isStepFree } from '@/services/network/networkQueries';

import { ALIGNMENT_RATIOS, type LayoutLabel } from './mapLayout';
import type { NetworkGeometry } from './networkGeometry';
import { createObstacleIndex } from './obstacleIndex';

export const SYMBOL_SIZE = 12;
export const SYMBOL_PITCH = 13.5;
const SIDE_GAP = 2.5;
const STACK_GAP = 1.5;
const CLEARANCE = 1;

/** Symbols closer than this to another station's label could be read as that station's. */
const AMBIGUITY_DISTANCE = 7;

const SYMBOL_KINDS = ['step_free', 'rail', 'airport'] as const;
export type SymbolKind = (typeof SYMBOL_KINDS)[number];

/** Row of symbols next to a station's label. */
export interface SymbolRow {
  stationId: StationId;
  kinds: SymbolKind[];
  box: Box;
}

export function getSymbolKinds(station: Station, { connections }: TransitTables): SymbolKind[] {
  const hasSymbol: Record<SymbolKind, boolean> = {
    step_free: isStepFree(station),
    rail: connections.some(({ stationId, mode }) => stationId === station.id && mode === 'rail'),
    // An `airport` connection can also be a bus to the airport, which gets no symbol.
    airport: station.hasAirportSupplement,
  };
  return SYMBOL_KINDS.filter((kind) => hasSymbol[kind]);
}

/** Returns the possible boxes of a symbol row, starting with the side that faces away from `anchor`. */
export function getSymbolRowCandidates(
  { box, align }: LayoutLabel,
  anchor: Point,
  symbolCount: number,
): Box[] {
  const size = { w: (symbolCount - 1) * SYMBOL_PITCH + SYMBOL_SIZE, h: SYMBOL_SIZE };
  const centre = getBoxCentre(box);
  const sideY = centre.y - size.h / 2;
  const stackX = box.x + (box.w - size.w) * ALIGNMENT_RATIOS[align];
  const left = { x: box.x - SIDE_GAP - size.w, y: sideY, ...size };
  const right = { x: box.x + box.w + SIDE_GAP, y: sideY, ...size };
  const above = { x: stackX, y: box.y - STACK_GAP - size.h, ...size };
  const below = { x: stackX, y: box.y + box.h + STACK_GAP, ...size };
  const [outer, inner] = centre.y < anchor.y - SYMBOL_SIZE ? [above, below] : [below, above];
  if (align === 'middle') {
    return [outer, right, left, inner];
  }
  return align === 'start' ? [right, outer, inner, left] : [left, outer, inner, right];
}

/** Places each station's symbols next to its label. Throws if a station has no free position. */
export function placeSymbolRows(geometry: NetworkGeometry, transit: TransitTables): SymbolRow[] {
  const { layout, markers } = geometry;
  const obstacles = createObstacleIndex(geometry);
  const candidates = markers.flatMap(({ station, axis }) => {
    const kinds = getSymbolKinds(station, transit);
    const boxes =
      kinds.length > 0
        ? getSymbolRowCandidates(layout.labels[station.id], axis[0], kinds.length)
        : [];
    return boxes.map((box, index) => {
      const isAmbiguous = obstacles
        .findObstacles(expandBox(box, AMBIGUITY_DISTANCE))
        .some(({ kind, ownerId }) => kind === 'label' && ownerId !== station.id);
      return {
        rank: index + (isAmbiguous ? boxes.length : 0),
        row: { stationId: station.id, kinds, box },
      };
    });
  });
  const rows = new Map<StationId, SymbolRow>();
  // Every first choice is tried before any fallback, so a fallback cannot displace a first choice.
  for (const { row } of candidates.sort((first, second) => first.rank - second.rank)) {
    if (
      !rows.has(row.stationId) &&
      obstacles.findObstacles(expandBox(row.box, CLEARANCE)).length === 0
    ) {
      rows.set(row.stationId, row);
      obstacles.addObstacle(row.box, 'annotation');
    }
  }
  const unplacedIds = new Set(
    candidates.map(({ row }) => row.stationId).filter((id) => !rows.has(id)),
  );
  if (unplacedIds.size > 0) {
    throw new Error(
      `Layout "${layout.styleId}" has no free position for the symbols of: ${[...unplacedIds].join(', ')}`,
    );
  }
  return [...rows.values()];
}
