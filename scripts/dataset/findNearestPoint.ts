import type { Coordinates } from '@/models/coordinates';
import { getDistanceMetres } from '@/utils/haversine';

/** Returns the candidate nearest to `origin`, if any is within `radiusMetres`. */
export function findNearestPoint<Candidate extends Coordinates>(
  origin: Coordinates,
  candidates: readonly Candidate[],
  radiusMetres: number,
): Candidate | undefined {
  return candidates
    .filter((candidate) => getDistanceMetres(origin, candidate) <= radiusMetres)
    .sort((first, second) => getDistanceMetres(origin, first) - getDistanceMetres(origin, second))
    .at(0);
}
