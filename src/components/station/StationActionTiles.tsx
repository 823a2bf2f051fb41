import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTileRow } from '@/components/common/ActionTileRow';
import { Button } from '@/components/common/Button';
import { useTripStore } from '@/contexts/storesContext';
import { useMapHandoff } from '@/hooks/useMapHandoff';
import { useOpenTab } from '@/hooks/useOpenTab';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import type { Station } from '@/models/station';
import type { EndpointKind } from '@/models/trip';

import { EndpointTile } from './EndpointTile';

export function StationActionTiles({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  const chooseEndpoint = useTripStore((state) => state.chooseEndpoint);
  const openTab = useOpenTab();
  const showOnMap = useShowOnMap();
  const openMapApp = useMapHandoff();

  function openRoute(kind: EndpointKind): void {
    chooseEndpoint(kind, station.id);
    openTab('Route');
  }

  return (
    <ActionTileRow>
      <EndpointTile kind="origin" onPress={openRoute} />
      <EndpointTile kind="destination" onPress={openRoute} />
      <Button
        shape="tile"
        icon="map"
        label={t('common.actions.onMap')}
        onPress={() => showOnMap({ kind: 'station', stationId: station.id })}
      />
      <Button
        shape="tile"
        icon="walk"
        label={t('common.actions.walkThere')}
        onPress={() => openMapApp('directions', station)}
      />
    </ActionTileRow>
  );
}
