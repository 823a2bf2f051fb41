import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedPicker } from '@/components/common/SegmentedPicker';
import { TabHeader } from '@/components/common/TabHeader';
import { FavouritesPanel } from '@/components/search/FavouritesPanel';
import { KeyboardAvoidingScreen } from '@/components/search/KeyboardAvoidingScreen';
import { LineList } from '@/components/search/LineList';
import { SearchMessage } from '@/components/search/SearchMessage';
import { StationSearch } from '@/components/search/StationSearch';
import { SPACING } from '@/constants/theme';
import { useOpenStationDetail } from '@/hooks/useOpenStationDetail';

const SEARCH_MODES = ['name', 'line', 'favourites'] as const;
type SearchMode = (typeof SEARCH_MODES)[number];

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const openStationDetail = useOpenStationDetail();
  const [mode, setMode] = useState<SearchMode>('name');
  const [query, setQuery] = useState('');

  return (
    <KeyboardAvoidingScreen>
      <TabHeader title={t('common.tabs.Search')} />
      <View style={styles.modePicker}>
        <SegmentedPicker<SearchMode>
          label={t('search.modes.label')}
          options={SEARCH_MODES.map((value) => ({ value, label: t(`search.modes.${value}`) }))}
          value={mode}
          onChange={setMode}
        />
      </View>
      {mode === 'name' && (
        <StationSearch query={query} onQueryChange={setQuery} onSelect={openStationDetail}>
          <SearchMessage kind="prompt" />
        </StationSearch>
      )}
      {mode === 'line' && <LineList />}
      {mode === 'favourites' && <FavouritesPanel onFindStation={() => setMode('name')} />}
    </KeyboardAvoidingScreen>
  );
}

const styles = StyleSheet.create({
  modePicker: { marginHorizontal: SPACING.lg, marginBottom: SPACING.md },
});
