import { useCallback } from 'react';

import { useMapStore } from '@/contexts/storesContext';
import type { MapTarget } from '@/stores/mapStore';

import { useOpenTab } from './useOpenTab';

/** Returns a function that opens the Map tab with `target` highlighted. */
export function useShowOnMap(): (target: MapTarget) => void {
  const setTarget = useMapStore((state) => state.setTarget);
  const openTab = useOpenTab();
  return useCallback(
    (target) => {
      setTarget(target);
      openTab('Map');
    },
    [openTab, setTarget],
  );
}
