import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import { useFavouritesStore, useToastStore } from '@/contexts/storesContext';
import { type Favourite, MAX_FAVOURITE_COUNT } from '@/models/favourite';
import type { StationId } from '@/models/identifiers';
import { getFavouriteName } from '@/services/favourites/getFavouriteName';
import type { InsertionStatus } from '@/stores/favouritesStore';

interface FavouriteActions {
  addFavourite(stationId: StationId): void;
  /** Offers Undo, which restores the position. Returns false when it could not be saved. */
  removeFavourite(favourite: Favourite): boolean;
  /** Announces the new position to screen readers. */
  moveFavourite(favourite: Favourite, position: number): void;
  /** Asks for confirmation first. */
  clearFavourites(): Promise<void>;
}

/** Returns the favourite operations together with their feedback to the rider. */
export function useFavouriteActions(): FavouriteActions {
  const { t } = useTranslation();
  const network = useNetwork();
  const { requestConfirmation } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const dismissToast = useToastStore((state) => state.dismissToast);
  const addFavourite = useFavouritesStore((state) => state.addFavourite);
  const removeFavourite = useFavouritesStore((state) => state.removeFavourite);
  const restoreFavourite = useFavouritesStore((state) => state.restoreFavourite);
  const moveFavourite = useFavouritesStore((state) => state.moveFavourite);
  const clearFavourites = useFavouritesStore((state) => state.clearFavourites);

  return useMemo(() => {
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
        const isRemoved = removeFavourite(favourite.stationId);
        if (isRemoved) {
          showToast({
            message: t('favourites.removed', { name: getFavouriteName(network, favourite) }),
            action: {
              label: t('common.undo'),
              onPress: () => reportLimit(restoreFavourite(favourite)),
            },
          });
        }
        return isRemoved;
      },
      moveFavourite: (favourite, position) => {
        if (moveFavourite(favourite.stationId, position)) {
          AccessibilityInfo.announceForAccessibility(
            t('favourites.moved', {
              name: getFavouriteName(network, favourite),
              position: position + 1,
            }),
          );
        }
      },
      clearFavourites: async () => {
        const isConfirmed = await requestConfirmation({
          title: t('favourites.clear.title'),
          message: t('favourites.clear.message'),
          confirmLabel: t('favourites.clear.action'),
          cancelLabel: t('common.cancel'),
        });
        if (isConfirmed) {
          clearFavourites();
        }
      },
    };
  }, [
    addFavourite,
    clearFavourites,
    dismissToast,
    moveFavourite,
    network,
    removeFavourite,
    requestConfirmation,
    restoreFavourite,
    showToast,
    t,
  ]);
}
