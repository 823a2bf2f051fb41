import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { useNetwork } from '@/contexts/networkContext';
import { useTripStore } from '@/contexts/storesContext';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { PendingEndpoint } from '@/hooks/usePendingEndpoint';
import { getStation } from '@/services/network/networkQueries';

import { MapPanel } from './MapPanel';
import { MapText } from './MapText';

/** Names the one endpoint chosen so far, and the next step. */
export function EndpointPanel({ kind, stationId }: PendingEndpoint): ReactNode {
  const { t } = useTranslation();
  const openTab = useOpenTab();
  const updateEndpoints = useTripStore((state) => state.updateEndpoints);
  const { name } = getStation(useNetwork(), stationId);
  const title = t(`map.endpoint.${kind}.title`, { name });
  const nextStep = t(`map.endpoint.${kind}.nextStep`);
  return (
    <MapPanel
      label={`${title}. ${nextStep}`}
      clearLabel={t(`map.endpoint.${kind}.clear`)}
      leading={
        kind === 'origin' ? (
          <IconTile name="radio-button-on" />
        ) : (
          <IconTile name="location" tone="error" />
        )
      }
      onPress={() => openTab('Route')}
      onClear={() => updateEndpoints({ [kind]: null })}
    >
      <MapText variant="bodyStrong">{title}</MapText>
      <MapText variant="detail" colour="textSecondary">
        {nextStep}
      </MapText>
    </MapPanel>
  );
}
