import { createContext } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AppStores } from '@/stores/createStores';

import { useRequiredContext } from './useRequiredContext';

export const StoresContext = createContext<AppStores | null>(null);

type StoreHook<State> = <Selection>(selector: (state: State) => Selection) => Selection;

function createStoreHook<State>(
  getStore: (stores: AppStores) => StoreApi<State>,
): StoreHook<State> {
  return function useStoreSelection(selector) {
    return useStore(getStore(useRequiredContext(StoresContext, 'StoresContext')), selector);
  };
}

export const useFavouritesStore = createStoreHook((stores) => stores.favourites);
export const useMapStore = createStoreHook((stores) => stores.map);
export const useRecentTripsStore = createStoreHook((stores) => stores.recentTrips);
export const useSettingsStore = createStoreHook((stores) => stores.settings);
export const useToastStore = createStoreHook((stores) => stores.toast);
export const useTripStore = createStoreHook((stores) => stores.trip);
