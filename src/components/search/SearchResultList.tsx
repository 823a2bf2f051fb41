import type { FlashListRef } from '@shopify/flash-list';
import { memo, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { StationId } from '@/models/identifiers';
import { getResultKey, type SearchResult } from '@/services/search/searchResult';

import { CardList } from './CardList';
import { CardRow } from './CardRow';
import { LandmarkRow } from './LandmarkRow';
import { RowIcon } from './RowIcon';
import { SearchMessage } from './SearchMessage';
import { StationRow } from './StationRow';

/** In points. The next keystroke usually replaces the rows below the screen before they are seen. */
const DRAW_DISTANCE = 60;

interface SearchResultRowProps {
  result: SearchResult;
  onSelect(stationId: StationId): void;
}

// The index owns the result objects, so a row that survives a keystroke skips its render.
const SearchResultRow = memo(function SearchResultRow({
  result,
  onSelect,
}: SearchResultRowProps): ReactNode {
  const { t } = useTranslation();
  if (result.kind === 'landmark') {
    return <LandmarkRow landmark={result.landmark} station={result.station} onSelect={onSelect} />;
  }
  return (
    <StationRow
      station={result.station}
      subtitle={
        result.kind === 'former_name'
          ? t('search.formerName', { name: result.formerName })
          : undefined
      }
      leading={<RowIcon name="subway" />}
      onSelect={onSelect}
    />
  );
});

interface SearchResultListProps {
  results: SearchResult[];
  onSelect(stationId: StationId): void;
}

export function SearchResultList({ results, onSelect }: SearchResultListProps): ReactNode {
  const listRef = useRef<FlashListRef<SearchResult>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [results]);

  if (results.length === 0) {
    return <SearchMessage kind="noResults" />;
  }
  return (
    <CardList
      ref={listRef}
      data={results}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getResultKey}
      // FlashList throws when a pooled cell's index is past the end of a shorter result list.
      maxItemsInRecyclePool={0}
      getItemType={(result) => result.kind}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === results.length - 1}>
          <SearchResultRow result={item} onSelect={onSelect} />
        </CardRow>
      )}
    />
  );
}
