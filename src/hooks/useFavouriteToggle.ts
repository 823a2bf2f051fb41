import { useFavouritesStore } from '@/contexts/storesContext';
import type { StationId } from '@/models/identifiers';
import { findFavourite } from '@/services/favourites/favouriteList';
import { playImpactHaptic } from '@/utils/haptics';

import { useFavouriteActions } from './useFavouriteActions';

interface FavouriteToggle {
  isFavourite: boolean;
  toggleFavourite(): void;
}

export function useFavouriteToggle(stationId: StationId): FavouriteToggle {
  const favourite = useFavouritesStore((state) => findFavourite(state.favourites, stationId));
  const { addFavourite, removeFavourite } = useFavouriteActions();
  return {
    isFavourite: favourite !== undefined,
    toggleFavourite: () => {
      playImpactHaptic();
      if (favourite) {
        removeFavourite(favourite);
      } else {
        addFavourite(stationId);
      }
    },
  };
}
