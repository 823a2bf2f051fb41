import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionTileRow } from '@/components/common/ActionTileRow';
import { Button } from '@/components/common/Button';
import { EndpointTile } from '@/components/station/EndpointTile';
import { useMapStore, useTripStore } from '@/contexts/storesContext';
import { useFavouriteToggle } from '@/hooks/useFavouriteToggle';
import { useOpenTab } from '@/hooks/useOpenTab';
import type { StationId } from '@/models/identifiers';
import type { EndpointKind } from '@/models/trip';
import { playSelectionHaptic } from '@/utils/haptics';

export function StationSheetActions({ stationId }: { stationId: StationId }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const chooseEndpoint = useTripStore((state) => state.chooseEndpoint);
  const setTarget = useMapStore((state) => state.setTarget);
  const { isFavourite, toggleFavourite } = useFavouriteToggle(stationId);

  function selectEndpoint(kind: EndpointKind): void {
    playSelectionHaptic();
    if (chooseEndpoint(kind, stationId)) {
      // The rider planned on the map, so it shows the route when they return to it.
      setTarget({ kind: 'route' });
      openTab('Route');
    } else {
      navigation.goBack();
    }
  }

  return (
    <ActionTileRow>
      <EndpointTile kind="origin" onPress={selectEndpoint} />
      <EndpointTile kind="destination" onPress={selectEndpoint} />
      <Button
        shape="tile"
        icon="information-circle"
        label={t('map.stationInfo')}
        // iOS would present a screen pushed above this modal as another modal.
        onPress={() => navigation.dispatch(StackActions.replace('StationDetail', { stationId }))}
      />
      <Button
        shape="tile"
        icon={isFavourite ? 'star' : 'star-outline'}
        label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
        onPress={toggleFavourite}
      />
    </ActionTileRow>
  );
}
