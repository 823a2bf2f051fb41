/**
 * Test oracle: lists `{ totalSeconds, transferCount }` for every route that leaves a train at most
 * once per station. It reads the dataset's tables and shares no code with the router. Each line
 * must have a constant headway, and each closure is taken to apply all day.
 */
export function enumerateRoutes(dataset, { originId, destinationId, stepFree, excludedLineIds }) {
  const routes = [];

  function isUsable(stationId) {
    const station = dataset.stations.find(({ id }) => id === stationId);
    const isClosed = dataset.closures.some(
      ({ scope, stationIds }) => scope === 'station' && stationIds[0] === stationId,
    );
    return !isClosed && (!stepFree || station.features.includes('step_free'));
  }

  const openSegments = dataset.segments.filter(
    ({ lineId, fromStationId, toStationId }) =>
      !excludedLineIds.includes(lineId) &&
      !dataset.closures.some(
        (closure) =>
          closure.lineId === lineId &&
          closure.stationIds.includes(fromStationId) &&
          closure.stationIds.includes(toStationId),
      ),
  );

  function findSegment(stationId, lineId, direction) {
    return openSegments.find(
      (segment) =>
        segment.fromStationId === stationId &&
        segment.lineId === lineId &&
        segment.direction === direction,
    );
  }

  /** Records the route at the destination; at any other usable station, calls `continueRoute`. */
  function visitStation(stationId, state, continueRoute) {
    if (state.visitedIds.includes(stationId) || !isUsable(stationId)) {
      return;
    }
    if (stationId === destinationId) {
      routes.push({
        totalSeconds: state.seconds,
        transferCount: Math.max(0, state.trainCount - 1),
      });
    } else {
      continueRoute({ ...state, visitedIds: [...state.visitedIds, stationId] });
    }
  }

  function walkTransfer({ stationId, toStationId, toLineId, walkSeconds }, state) {
    const walkedState = { ...state, seconds: state.seconds + walkSeconds };
    if (toStationId === stationId) {
      rideLine(stationId, toLineId, walkedState);
    } else {
      visitStation(toStationId, walkedState, (next) => rideLine(toStationId, toLineId, next));
    }
  }

  function rideLine(boardingId, lineId, state) {
    const { minutes } = dataset.headways.find((headway) => headway.lineId === lineId);
    for (const direction of ['A', 'B']) {
      let seconds = state.seconds + minutes * 30;
      let segment = findSegment(boardingId, lineId, direction);
      while (segment && segment.toStationId !== boardingId) {
        const stopId = segment.toStationId;
        seconds += segment.rideSeconds;
        visitStation(stopId, { ...state, seconds, trainCount: state.trainCount + 1 }, (next) =>
          dataset.transfers
            .filter((transfer) => transfer.stationId === stopId && transfer.fromLineId === lineId)
            .forEach((transfer) => walkTransfer(transfer, next)),
        );
        segment = findSegment(stopId, lineId, direction);
      }
    }
  }

  visitStation(originId, { seconds: 0, trainCount: 0, visitedIds: [] }, (state) => {
    dataset.lineStops
      .filter((stop) => stop.stationId === originId)
      .forEach((stop) => rideLine(originId, stop.lineId, state));
    dataset.transfers
      .filter(({ stationId, toStationId }) => stationId === originId && toStationId !== originId)
      .forEach((corridor) => walkTransfer(corridor, state));
  });
  return routes;
}
