import { useTranslation } from 'react-i18next';

import { useNetwork } from '@/contexts/networkContext';
import { useFavouritesStore, useToastStore } from '@/contexts/storesContext';
import { type Favourite, MAX_FAVOURITE_COUNT } from '@/models/favourite';
import type { StationId } from '@/models/identifiers';
import { getFavouriteName } from '@/services/favourites/getFavouriteName';
import type { InsertionStatus } from '@/stores/favouritesStore';

interface FavouriteActions {
  addFavourite(stationId: StationId): void;
  /** Offers Undo, which restores the position. */
  removeFavourite(favourite: Favourite): void;
}

/** Returns the favourite operations together with their feedback to the rider. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const network = useNetwork();
  const showToast = useToastStore((state) => state.showToast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const addFavourite = useFavouritesStore((state) => state.addFavourite);
  const removeFavourite = useFavouritesStore((state) => state.removeFavourite);
  const restoreFavourite = useFavouritesStore((state) => state.restoreFavourite);

  function reportLimit(status: InsertionStatus): void {
    if (status === 'limit_reached') {
      showToast({ message: t('favourites.limitReached', { limit: MAX_FAVOURITE_COUNT }) });
    }
  }

  return {
    addFavourite: (stationId) => {
      // A visible toast may still report the removal of this station.
      dismissToast();
      reportLimit(addFavourite(stationId));
    },
    removeFavourite: (favourite) => {
      if (removeFavourite(favourite.stationId)) {
        showToast({
          message: t('favourites.removed', { name: getFavouriteName(network, favourite) }),
          action: {
            label: t('common.undo'),
            onPress: () => reportLimit(restoreFavourite(favourite)),
          },
        });
      }
    },
  };
}
