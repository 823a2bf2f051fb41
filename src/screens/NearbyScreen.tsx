import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { TabHeader } from '@/components/common/TabHeader';
import { LocatingState } from '@/components/nearby/LocatingState';
import { NearbyStationList } from '@/components/nearby/NearbyStationList';
import { PositionFailureState } from '@/components/nearby/PositionFailureState';
import { usePosition } from '@/hooks/usePosition';
import type { StationFeature } from '@/models/station';

export function NearbyScreen(): ReactNode {
  const { t } = useTranslation();
  const { result, isLocating, refreshPosition } = usePosition();
  const [features, setFeatures] = useState<StationFeature[]>([]);

  function renderContent(): ReactNode {
    if (result?.status === 'located') {
      return (
        <NearbyStationList
          position={result.position}
          features={features}
          onFeaturesChange={setFeatures}
          onRefresh={refreshPosition}
        />
      );
    }
    return result === null || isLocating ? (
      <LocatingState />
    ) : (
      <PositionFailureState failure={result.status} onRetry={refreshPosition} />
    );
  }

  return (
    <Screen>
      <TabHeader title={t('common.tabs.Nearby')}>
        {result?.status === 'located' && (
          <IconButton
            icon="locate"
            label={t('nearby.refresh')}
            colour="accent"
            background="surface"
            disabled={isLocating}
            onPress={refreshPosition}
          />
        )}
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}
