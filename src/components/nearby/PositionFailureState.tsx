import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import type { IconName } from '@/components/common/Icon';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { useServices } from '@/contexts/servicesContext';
import { useToastStore } from '@/contexts/storesContext';
import type { PositionFailure } from '@/services/nearby/acquirePosition';

const FAILURE_ICONS: Record<PositionFailure, IconName> = {
  denied: 'location-outline',
  disabled: 'navigate-outline',
  unavailable: 'compass-outline',
};

interface PositionFailureStateProps {
  failure: PositionFailure;
  onRetry(): void;
}

export function PositionFailureState({ failure, onRetry }: PositionFailureStateProps): ReactNode {
  const { t } = useTranslation();
  const { urlOpener } = useServices();
  const showToast = useToastStore((state) => state.showToast);
  const isDenied = failure === 'denied';

  function openSettings(): void {
    urlOpener.openSettings().catch(() => showToast({ message: t('nearby.settingsFailed') }));
  }

  return (
    <ScreenScrollView>
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        title={t(`nearby.${failure}.title`)}
        message={t(`nearby.${failure}.message`)}
      >
        {isDenied && (
          <Button variant="filled" label={t('nearby.openSettings')} onPress={openSettings} />
        )}
        <Button
          variant={isDenied ? 'plain' : 'filled'}
          label={t('common.retry')}
          onPress={onRetry}
        />
      </EmptyState>
    </ScreenScrollView>
  );
}
