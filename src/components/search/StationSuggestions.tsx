import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useFavouritesStore, useRecentTripsStore } from '@/contexts/storesContext';
import type { StationId } from '@/models/identifiers';
import { suggestStations } from '@/services/search/suggestStations';

import { CardList } from './CardList';
import { CardRow } from './CardRow';
import { RowIcon } from './RowIcon';
import { SearchMessage } from './SearchMessage';
import { StationRow } from './StationRow';

const SECTIONS = {
  favourite: { titleKey: 'favourites.title', icon: 'star', tone: 'warning' },
  recent: { titleKey: 'search.picker.recent', icon: 'time', tone: 'accent' },
} as const;

interface StationSuggestionsProps {
  header: ReactElement | null;
  onSelect(stationId: StationId): void;
}

/** The picker's shortlist: favourites and the stations of recent trips. */
export function StationSuggestions({ header, onSelect }: StationSuggestionsProps): ReactNode {
  const { t } = useTranslation();
  const favourites = useFavouritesStore((state) => state.favourites);
  const recentTrips = useRecentTripsStore((state) => state.trips);
  const suggestions = suggestStations(useNetwork(), favourites, recentTrips);

  if (suggestions.length === 0) {
    return <SearchMessage kind="prompt" header={header} />;
  }
  return (
    <CardList
      data={suggestions}
      keyExtractor={({ station }) => station.id}
      ListHeaderComponent={header}
      renderItem={({ item: { source, station }, index }) => {
        const { titleKey, icon, tone } = SECTIONS[source];
        const isFirst = suggestions[index - 1]?.source !== source;
        return (
          <>
            {isFirst && (
              <View style={styles.sectionHeader}>
                <SectionHeader title={t(titleKey)} />
              </View>
            )}
            <CardRow isFirst={isFirst} isLast={suggestions[index + 1]?.source !== source}>
              <StationRow
                station={station}
                leading={<RowIcon name={icon} tone={tone} />}
                onSelect={onSelect}
              />
            </CardRow>
          </>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { paddingTop: SPACING.lg },
});
