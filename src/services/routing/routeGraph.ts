import type { LineId, StationId } from '@/models/identifiers';
import type { Direction } from '@/models/line';
import type { MetroNetwork } from '@/models/network';
import type { RouteLeg } from '@/models/route';
import type { Station } from '@/models/station';
import { getStation } from '@/services/network/networkQueries';
import { getRequiredValue, groupBy } from '@/utils/collections';
import { memoizeByReference } from '@/utils/memoize';

/** One line at one station. */
export interface GraphNode {
  /** Index in `RouteGraph.nodes`. */
  index: number;
  station: Station;
  lineId: LineId;
  rides: RideEdge[];
  walks: WalkEdge[];
}

export interface RideEdge {
  from: GraphNode;
  to: GraphNode;
  direction: Direction;
  rideSeconds: number;
  /** Null at the terminus where the train starts. */
  previousRide: RideEdge | null;
  /** The sole continuation of this ride. Null when `to` is an interchange, a fork or a terminus. */
  onlyNextRide: RideEdge | null;
}

export interface WalkEdge {
  from: GraphNode;
  to: GraphNode;
  walkSeconds: number;
}

export interface RouteGraph {
  nodes: readonly GraphNode[];
  nodesByStationId: ReadonlyMap<StationId, readonly GraphNode[]>;
}

export function getStationNodes(graph: RouteGraph, stationId: StationId): readonly GraphNode[] {
  return getRequiredValue(graph.nodesByStationId, stationId, 'station');
}

function getNode(graph: RouteGraph, stationId: StationId, lineId: LineId): GraphNode {
  const node = getStationNodes(graph, stationId).find((candidate) => candidate.lineId === lineId);
  if (!node) {
    throw new Error(`Line "${lineId}" has no stop at station "${stationId}"`);
  }
  return node;
}

function linkNextRides(ride: RideEdge): void {
  const { rides, walks } = ride.to;
  const nextRides = rides.filter(({ direction }) => direction === ride.direction);
  for (const nextRide of nextRides) {
    nextRide.previousRide = ride;
  }
  if (nextRides.length === 1 && walks.length === 0) {
    ride.onlyNextRide = nextRides[0];
  }
}

function buildRouteGraph(network: MetroNetwork): RouteGraph {
  const nodes = network.lineStops.map(({ stationId, lineId }, index): GraphNode => ({
    index,
    station: getStation(network, stationId),
    lineId,
    rides: [],
    walks: [],
  }));
  const graph = { nodes, nodesByStationId: groupBy(nodes, (node) => node.station.id) };

  for (const { lineId, fromStationId, toStationId, direction, rideSeconds } of network.segments) {
    const from = getNode(graph, fromStationId, lineId);
    const to = getNode(graph, toStationId, lineId);
    from.rides.push({ from, to, direction, rideSeconds, previousRide: null, onlyNextRide: null });
  }
  for (const { stationId, toStationId, fromLineId, toLineId, walkSeconds } of network.transfers) {
    const from = getNode(graph, stationId, fromLineId);
    from.walks.push({ from, to: getNode(graph, toStationId, toLineId), walkSeconds });
  }
  for (const node of nodes) {
    node.rides.forEach(linkNextRides);
  }
  return graph;
}

/** Returns the graph of `network`, which is built on first use and holds nothing time-dependent. */
export const getRouteGraph = memoizeByReference(buildRouteGraph);

/** Returns the edges that `leg` rides, in travel order. */
export function getLegRides(graph: RouteGraph, { lineId, stationIds }: RouteLeg): RideEdge[] {
  return stationIds.flatMap((stationId, index) =>
    getNode(graph, stationId, lineId).rides.filter(
      (ride) => ride.to.station.id === stationIds[index + 1],
    ),
  );
}
