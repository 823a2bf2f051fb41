import { type PropsWithChildren, type ReactNode, useCallback, useEffect, useMemo } from 'react';
import { Keyboard } from 'react-native';

import { useNetwork } from '@/contexts/networkContext';
import type { StationId } from '@/models/identifiers';
import { getSearchIndex } from '@/services/search/searchIndex';
import { isSearchable } from '@/services/search/searchQuery';
import { searchStations } from '@/services/search/searchStations';

import { SearchField } from './SearchField';
import { SearchResultList } from './SearchResultList';

interface StationSearchProps extends PropsWithChildren {
  query: string;
  autoFocus?: boolean;
  onQueryChange(query: string): void;
  onSelect(stationId: StationId): void;
}

/** Search field above its results. Shows `children` while the query is too short to search. */
export function StationSearch({
  query,
  autoFocus,
  onQueryChange,
  onSelect,
  children,
}: StationSearchProps): ReactNode {
  const network = useNetwork();
  const results = useMemo(() => searchStations(network, query), [network, query]);

  // Builds the index after the screen's first commit and before the first keystroke.
  useEffect(() => {
    const timer = setTimeout(() => getSearchIndex(network));
    return () => clearTimeout(timer);
  }, [network]);

  const selectStation = useCallback(
    (stationId: StationId) => {
      Keyboard.dismiss();
      onSelect(stationId);
    },
    [onSelect],
  );

  function selectFirstResult(): void {
    if (results.length > 0) {
      selectStation(results[0].station.id);
    }
  }

  return (
    <>
      <SearchField
        value={query}
        autoFocus={autoFocus}
        onChange={onQueryChange}
        onSubmit={selectFirstResult}
      />
      {isSearchable(query) ? (
        <SearchResultList results={results} onSelect={selectStation} />
      ) : (
        children
      )}
    </>
  );
}
