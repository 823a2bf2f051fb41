import { createStore, type StoreApi } from 'zustand/vanilla';

import { type Favourite, MAX_FAVOURITE_COUNT } from '@/models/favourite';
import type { StationId } from '@/models/identifiers';
import {
  findFavourite,
  insertFavourite,
  moveFavourite,
  removeFavourite,
} from '@/services/favourites/favouriteList';
import { FAVOURITES_FORMAT } from '@/services/storage/favouritesFormat';

import type { Persistence } from './persistence';

export type InsertionStatus = 'saved' | 'limit_reached' | 'save_failed';

/** A change that cannot be saved is not applied. The boolean results tell whether it was saved. */
export interface FavouritesState {
  /** Ordered by `position`. */
  favourites: Favourite[];
  addFavourite(stationId: StationId): InsertionStatus;
  /** Inserts a removed favourite at its former position. */
  restoreFavourite(favourite: Favourite): InsertionStatus;
  removeFavourite(stationId: StationId): boolean;
  moveFavourite(stationId: StationId, position: number): boolean;
  clearFavourites(): boolean;
}

export function createFavouritesStore(
  persistence: Persistence,
  getNow: () => Date,
): StoreApi<FavouritesState> {
  return createStore((set, get) => {
    function updateFavourites(update: (favourites: Favourite[]) => Favourite[]): boolean {
      const favourites = persistence.updateValue(FAVOURITES_FORMAT, update);
      if (favourites) {
        set({ favourites });
      }
      return favourites !== null;
    }

    function saveFavourite(favourite: Favourite): InsertionStatus {
      if (!updateFavourites((favourites) => insertFavourite(favourites, favourite))) {
        return 'save_failed';
      }
      return findFavourite(get().favourites, favourite.stationId) ? 'saved' : 'limit_reached';
    }

    return {
      favourites: persistence.readValue(FAVOURITES_FORMAT),
      addFavourite: (stationId) =>
        saveFavourite({
          stationId,
          // A position past the end appends.
          position: MAX_FAVOURITE_COUNT,
          createdAt: getNow().toISOString(),
        }),
      restoreFavourite: saveFavourite,
      removeFavourite: (stationId) =>
        updateFavourites((favourites) => removeFavourite(favourites, stationId)),
      moveFavourite: (stationId, position) =>
        updateFavourites((favourites) => moveFavourite(favourites, stationId, position)),
      clearFavourites: () => updateFavourites(() => []),
    };
  });
}
