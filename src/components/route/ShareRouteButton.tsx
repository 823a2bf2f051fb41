import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useNetwork } from '@/contexts/networkContext';
import { useServices } from '@/contexts/servicesContext';
import { useToastStore } from '@/contexts/storesContext';
import { useLanguage } from '@/hooks/useLanguage';
import type { RouteResult } from '@/models/route';
import { formatRouteMessage } from '@/services/itinerary/describeRoute';

interface ShareRouteButtonProps {
  route: RouteResult;
  warnings: string[];
}

export function ShareRouteButton({ route, warnings }: ShareRouteButtonProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const network = useNetwork();
  const { shareText } = useServices();
  const showToast = useToastStore((state) => state.showToast);

  function shareRoute(): void {
    const paragraphs = [
      formatRouteMessage(network, route, t, language),
      ...warnings.map((warning) => `⚠️ ${warning}`),
    ];
    shareText(paragraphs.join('\n\n')).catch(() => showToast({ message: t('route.shareFailed') }));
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
