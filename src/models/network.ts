import type { Dataset } from './dataset';
import type { LineId, StationId } from './identifiers';
import type { Line } from './line';
import type { Station } from './station';

/** Immutable dataset with the indexes that every feature shares. */
export interface MetroNetwork extends Readonly<Dataset> {
  readonly stationsById: ReadonlyMap<StationId, Station>;
  readonly linesById: ReadonlyMap<LineId, Line>;
  /** Stops of each line in direction `A`. */
  readonly stationIdsByLineId: ReadonlyMap<LineId, readonly StationId[]>;
}
