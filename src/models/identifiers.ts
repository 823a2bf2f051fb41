/** Slug such as `gran-via`. Stable across dataset versions, because riders' data stores it. */
export type StationId = string;

/** Identifies a section that runs without a change of train, such as `1`, `10B` or `ML2`. */
export type LineId = string;

export type FareAreaId = string;
export type FareProductId = string;
