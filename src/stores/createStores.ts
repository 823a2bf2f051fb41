import type { StoreApi } from 'zustand/vanilla';

import type { StationId } from '@/models/identifiers';
import type { MetroNetwork } from '@/models/network';
import type { AppServices } from '@/platform/appServices';

import { createFavouritesStore, type FavouritesState } from './favouritesStore';
import { createMapStore, type MapState } from './mapStore';
import { createPersistence } from './persistence';
import { createRecentTripsStore, type RecentTripsState } from './recentTripsStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createToastStore, type ToastState } from './toastStore';
import { createTripStore, type EndpointSelection, type TripState } from './tripStore';

export interface AppStores {
  favourites: StoreApi<FavouritesState>;
  map: StoreApi<MapState>;
  recentTrips: StoreApi<RecentTripsState>;
  settings: StoreApi<SettingsState>;
  toast: StoreApi<ToastState>;
  trip: StoreApi<TripState>;
}

function restoreEndpoints(settings: SettingsState, network: MetroNetwork): EndpointSelection {
  const getKnownId = (stationId: StationId | null): StationId | null =>
    stationId !== null && network.stationsById.has(stationId) ? stationId : null;
  return {
    origin: getKnownId(settings.lastOrigin),
    destination: getKnownId(settings.lastDestination),
  };
}

/** Creates the stores of one app instance and connects them to each other. */
export function createStores(
  { storage, clock }: Pick<AppServices, 'storage' | 'clock'>,
  network: MetroNetwork,
  getSaveErrorMessage: () => string,
): AppStores {
  const toast = createToastStore();
  const persistence = createPersistence(storage, () =>
    toast.getState().showToast({ message: getSaveErrorMessage() }),
  );
  const getNow = (): Date => clock.getNow();
  const favourites = createFavouritesStore(persistence, getNow);
  const map = createMapStore();
  const recentTrips = createRecentTripsStore(persistence, getNow);
  const settings = createSettingsStore(persistence);

  function handleEndpointsChange({ origin, destination }: EndpointSelection): void {
    const isTrip = origin !== null && destination !== null && origin !== destination;
    const keepsRouteOnMap = isTrip && map.getState().target?.kind === 'route';
    map.getState().setTarget(keepsRouteOnMap ? { kind: 'route' } : null);
    settings.getState().updateSettings({ lastOrigin: origin, lastDestination: destination });
    if (isTrip) {
      recentTrips.getState().recordTrip({ originId: origin, destinationId: destination });
    }
  }

  const trip = createTripStore(
    restoreEndpoints(settings.getState(), network),
    handleEndpointsChange,
  );
  return { favourites, map, recentTrips, settings, toast, trip };
}
