import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import { useToastStore } from '@/contexts/storesContext';
import type { RouteResult } from '@/models/route';
import { formatRouteMessage } from '@/services/itinerary/describeRoute';

export function ShareRouteButton({ route }: { route: RouteResult }): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const { shareText } = useServices();
  const showToast = useToastStore((state) => state.showToast);

  function shareRoute(): void {
    shareText(formatRouteMessage(network, route, t)).catch(() =>
      showToast({ message: t('route.shareFailed') }),
    );
  }

  return (
    <IconButton
      icon="share-outline"
      label={t('route.share')}
      background="surface"
      onPress={shareRoute}
    />
  );
}
