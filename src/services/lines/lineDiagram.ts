import type { LineId, StationId } from '@/models/identifiers';
import type { Line } from '@/models/line';
import type { MetroNetwork } from '@/models/network';
import type { Station } from '@/models/station';
import { getStation } from '@/services/network/networkQueries';
import { getRequiredValue, groupBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

export interface DiagramStop {
  station: Station;
  /** On a circular line, the track continues from `end` to `start`. */
  railPosition: 'start' | 'middle' | 'end';
  interchangeLineIds: LineId[];
  /** Two sections of the line meet here. */
  isChangeOfTrain: boolean;
}

/** A line as riders know it: all sections that share a `shortName`. */
export interface LineDiagram {
  /** The first section. */
  line: Line;
  /** The termini, or a circular line's own name. */
  name: string;
  stops: DiagramStop[];
}

/** Returns null when the two sequences share no endpoint. Keeps the direction of `chain`. */
function joinSection(chain: StationId[], section: StationId[]): StationId[] | null {
  for (const stationIds of [section, [...section].reverse()]) {
    if (stationIds[0] === chain.at(-1)) {
      return [...chain, ...stationIds.slice(1)];
    }
    if (stationIds.at(-1) === chain[0]) {
      return [...stationIds, ...chain.slice(1)];
    }
  }
  return null;
}

/** Joins consecutive sections end to end. A section that does not connect starts a new chain. */
function chainSections(network: MetroNetwork, sections: Line[]): StationId[][] {
  const chains: StationId[][] = [];
  for (const { id } of sections) {
    const stationIds = [...getRequiredValue(network.stationIdsByLineId, id, 'line')];
    const joinedChain = joinSection(chains.at(-1) ?? [], stationIds);
    if (joinedChain) {
      chains.pop();
    }
    chains.push(joinedChain ?? stationIds);
  }
  return chains;
}

function getRailPosition(index: number, stopCount: number): DiagramStop['railPosition'] {
  if (index === 0) {
    return 'start';
  }
  return index === stopCount - 1 ? 'end' : 'middle';
}

function createDiagram(network: MetroNetwork, sections: Line[]): LineDiagram {
  const sectionIds = sections.map((section) => section.id);
  const stops = chainSections(network, sections).flatMap((chain) =>
    chain.map((stationId, index) => {
      const station = getStation(network, stationId);
      const interchangeLineIds = station.lineIds.filter((lineId) => !sectionIds.includes(lineId));
      return {
        station,
        railPosition: getRailPosition(index, chain.length),
        interchangeLineIds,
        isChangeOfTrain: station.lineIds.length - interchangeLineIds.length > 1,
      };
    }),
  );
  const [line] = sections;
  const terminusNames = stops
    .filter((stop) => stop.railPosition !== 'middle')
    .map((stop) => stop.station.name);
  return { line, name: line.isCircular ? line.name : terminusNames.join(' – '), stops };
}

/** Returns the diagrams by `shortName`, in display order. */
export const getLineDiagrams = memoizeByReference(
  (network: MetroNetwork): ReadonlyMap<string, LineDiagram> =>
    new Map(
      Array.from(
        groupBy(network.lines, (line) => line.shortName),
        ([shortName, sections]) => [shortName, createDiagram(network, sections)],
      ),
    ),
);
