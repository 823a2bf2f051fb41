import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/common/StackHeader';
import { KeyboardAvoidingScreen } from '@/components/search/KeyboardAvoidingScreen';
import { NearestStationRow } from '@/components/search/NearestStationRow';
import { StationSearch } from '@/components/search/StationSearch';
import { StationSuggestions } from '@/components/search/StationSuggestions';
import { useTripStore } from '@/contexts/storesContext';
import { useShowOnMap } from '@/hooks/useShowOnMap';
import type { StationId } from '@/models/identifiers';
import type { RootScreenProps } from '@/navigation/routes';

export function StationPickerScreen({
  navigation,
  route,
}: RootScreenProps<'StationPicker'>): ReactNode {
  const { purpose } = route.params;
  const { t } = useTranslation();
  const endpoints = useTripStore((state) => state.endpoints);
  const startTrip = useTripStore((state) => state.startTrip);
  const showOnMap = useShowOnMap();
  const [query, setQuery] = useState('');

  const selectStation = useCallback(
    (stationId: StationId) => {
      if (purpose === 'map') {
        showOnMap({ kind: 'station', stationId });
      } else {
        startTrip({ ...endpoints, [purpose]: stationId });
        navigation.goBack();
      }
    },
    [endpoints, navigation, purpose, showOnMap, startTrip],
  );

  return (
    <KeyboardAvoidingScreen>
      <StackHeader title={t(`search.picker.titles.${purpose}`)} />
      <StationSearch autoFocus query={query} onQueryChange={setQuery} onSelect={selectStation}>
        <StationSuggestions
          header={purpose === 'origin' ? <NearestStationRow onSelect={selectStation} /> : null}
          onSelect={selectStation}
        />
      </StationSearch>
    </KeyboardAvoidingScreen>
  );
}
