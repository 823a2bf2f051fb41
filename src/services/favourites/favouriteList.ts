import { type Favourite, MAX_FAVOURITE_COUNT } from '@/models/favourite';
import type { StationId } from '@/models/identifiers';

function assignPositions(favourites: readonly Favourite[]): Favourite[] {
  return favourites.map((favourite, position) => ({ ...favourite, position }));
}

function insertAtPosition(favourites: readonly Favourite[], favourite: Favourite): Favourite[] {
  const index = Math.max(0, favourite.position);
  return assignPositions([...favourites.slice(0, index), favourite, ...favourites.slice(index)]);
}

export function findFavourite(
  favourites: readonly Favourite[],
  stationId: StationId,
): Favourite | undefined {
  return favourites.find((favourite) => favourite.stationId === stationId);
}

/** Keeps the first entry per station, sorts by `position` and closes gaps in the positions. */
export function normalizeFavourites(favourites: Favourite[]): Favourite[] {
  return assignPositions(
    favourites
      .filter((favourite) => findFavourite(favourites, favourite.stationId) === favourite)
      .sort((first, second) => first.position - second.position),
  );
}

/** Inserts at `favourite.position`, unless the list is full or already holds the station. */
export function insertFavourite(favourites: Favourite[], favourite: Favourite): Favourite[] {
  return favourites.length >= MAX_FAVOURITE_COUNT || findFavourite(favourites, favourite.stationId)
    ? favourites
    : insertAtPosition(favourites, favourite);
}

export function removeFavourite(favourites: Favourite[], stationId: StationId): Favourite[] {
  return assignPositions(favourites.filter((favourite) => favourite.stationId !== stationId));
}

/** Moves the station to `position`, clamped to the ends of the list. */
export function moveFavourite(
  favourites: Favourite[],
  stationId: StationId,
  position: number,
): Favourite[] {
  const favourite = findFavourite(favourites, stationId);
  return favourite
    ? insertAtPosition(removeFavourite(favourites, stationId), { ...favourite, position })
    : favourites;
}
