import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useServices } from '@/contexts/servicesContext';
import { useToastStore } from '@/contexts/storesContext';
import {
  buildHandoffUrls,
  type HandoffDestination,
  type HandoffMode,
} from '@/services/externalNavigation/handoffUrls';
import { openFirstUrl } from '@/services/externalNavigation/openFirstUrl';

/** Returns a function that opens `destination` in a map app, or shows a toast when none opens. */
export function useMapHandoff(): (
  mode: HandoffMode,
  destination: HandoffDestination,
) => Promise<void> {
  const { t } = useTranslation();
  const { urlOpener } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  return async (mode, destination) => {
    const system = { name: Platform.OS, version: String(Platform.Version) };
    const isOpened = await openFirstUrl(urlOpener, buildHandoffUrls(mode, destination, system));
    if (!isOpened) {
      showToast({ message: t('nearby.noMapApp') });
    }
  };
}
