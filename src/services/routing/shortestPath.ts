import FlatQueue from 'flatqueue';

import type { LineId } from '@/models/identifiers';
import type { Station } from '@/models/station';
import type { TripEndpoints } from '@/models/trip';

import {
  getStationNodes,
  type GraphNode,
  type RideEdge,
  type RouteGraph,
  type WalkEdge,
} from './routeGraph';

/** Costs and constraints of one search. Every time is in seconds after the departure. */
export interface PathRules {
  /** Added to the cost, but not to the duration, for each train boarded. */
  boardingPenaltySeconds: number;
  getWaitSeconds: (lineId: LineId) => number;
  /** Whether the rider may be in `station` outside a train. Riding through is always allowed. */
  canUseStation: (station: Station, seconds: number) => boolean;
  canBoard: (ride: RideEdge, platformArrivalSeconds: number) => boolean;
  canRide: (ride: RideEdge, startSeconds: number) => boolean;
}

/** Arrival at `node` from `previous`: by `walk`, the wait, then the rides from `firstRide` on. */
export interface PathLabel {
  /** Null at the origin. */
  previous: PathLabel | null;
  walk: WalkEdge | null;
  waitSeconds: number;
  /** Null only for a walk that ends at the destination. */
  firstRide: RideEdge | null;
  node: GraphNode;
  arrivalSeconds: number;
  boardingCount: number;
  cost: number;
}

/**
 * Dijkstra's algorithm from every line of the origin to any line of the destination. Returns the
 * last label of the cheapest path, or null when `rules` allow none.
 *
 * A transfer is relaxed together with the ride that follows it. A path therefore never chains two
 * walks, and never waits for a train that it does not board. Both directions share a node's label,
 * which is exact as long as each interchange has a direct walk between every two of its platforms.
 */
export function findShortestPath(
  graph: RouteGraph,
  { originId, destinationId }: TripEndpoints,
  { boardingPenaltySeconds, getWaitSeconds, canUseStation, canBoard, canRide }: PathRules,
): PathLabel | null {
  const destination = getStationNodes(graph, destinationId)[0].station;
  const bestCosts = new Float64Array(graph.nodes.length).fill(Infinity);
  const queue = new FlatQueue<PathLabel>();

  function enqueueLabel(label: PathLabel): void {
    bestCosts[label.node.index] = label.cost;
    queue.push(label, label.cost);
  }

  /** Rides to the destination or to the next stop with a choice. Stops in between get no label. */
  function relaxRide(
    previous: PathLabel | null,
    walk: WalkEdge | null,
    waitSeconds: number,
    firstRide: RideEdge,
    startSeconds: number,
    boardingCount: number,
  ): void {
    let ride: RideEdge | null = firstRide;
    let node: GraphNode;
    let arrivalSeconds = startSeconds;
    do {
      if (!canRide(ride, arrivalSeconds)) {
        return;
      }
      node = ride.to;
      arrivalSeconds += ride.rideSeconds;
      ride = ride.onlyNextRide;
    } while (ride && ride !== firstRide && node.station !== destination);

    const cost = arrivalSeconds + boardingCount * boardingPenaltySeconds;
    if (cost < bestCosts[node.index]) {
      enqueueLabel({
        previous,
        walk,
        waitSeconds,
        firstRide,
        node,
        arrivalSeconds,
        boardingCount,
        cost,
      });
    }
  }

  function relaxBoardings(
    previous: PathLabel | null,
    walk: WalkEdge | null,
    node: GraphNode,
    platformArrivalSeconds: number,
  ): void {
    const waitSeconds = getWaitSeconds(node.lineId);
    const startSeconds = platformArrivalSeconds + waitSeconds;
    const boardingCount = (previous?.boardingCount ?? 0) + 1;
    const cost = startSeconds + boardingCount * boardingPenaltySeconds;
    if (cost >= bestCosts[node.index] || !canUseStation(node.station, startSeconds)) {
      return;
    }
    for (const ride of node.rides) {
      if (canBoard(ride, platformArrivalSeconds)) {
        relaxRide(previous, walk, waitSeconds, ride, startSeconds, boardingCount);
      }
    }
  }

  function relaxWalk(previous: PathLabel | null, walk: WalkEdge): void {
    const node = walk.to;
    const arrivalSeconds = (previous?.arrivalSeconds ?? 0) + walk.walkSeconds;
    if (node.station !== destination) {
      relaxBoardings(previous, walk, node, arrivalSeconds);
      return;
    }
    const boardingCount = previous?.boardingCount ?? 0;
    const cost = arrivalSeconds + boardingCount * boardingPenaltySeconds;
    if (cost < bestCosts[node.index] && canUseStation(node.station, arrivalSeconds)) {
      enqueueLabel({
        previous,
        walk,
        waitSeconds: 0,
        firstRide: null,
        node,
        arrivalSeconds,
        boardingCount,
        cost,
      });
    }
  }

  for (const node of getStationNodes(graph, originId)) {
    if (canUseStation(node.station, 0)) {
      relaxBoardings(null, null, node, 0);
      const corridors = node.walks.filter((walk) => walk.to.station !== node.station);
      corridors.forEach((corridor) => relaxWalk(null, corridor));
    }
  }

  for (let label = queue.pop(); label; label = queue.pop()) {
    const { node, arrivalSeconds } = label;
    if (label.cost > bestCosts[node.index]) {
      continue;
    }
    for (const ride of node.rides) {
      if (ride.direction === label.firstRide?.direction) {
        relaxRide(label, null, 0, ride, arrivalSeconds, label.boardingCount);
      }
    }
    const isDestination = node.station === destination;
    if ((isDestination || node.walks.length > 0) && canUseStation(node.station, arrivalSeconds)) {
      if (isDestination) {
        return label;
      }
      for (const walk of node.walks) {
        relaxWalk(label, walk);
      }
    }
  }
  return null;
}
