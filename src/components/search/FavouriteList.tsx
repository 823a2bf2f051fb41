import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useRowDrag } from '@/hooks/useRowDrag';
import type { Favourite } from '@/models/favourite';
import type { RowMove } from '@/services/favourites/dragGeometry';

import { CardList } from './CardList';
import { DragHandleIcon } from './DragHandle';
import { DragPreview } from './DragPreview';
import { FavouriteRow } from './FavouriteRow';
import { FavouriteSummary } from './FavouriteSummary';
import { ReorderableRow } from './ReorderableRow';

interface FavouriteItem {
  favourite: Favourite;
  /**
   * A type of its own keeps the dragged row, and its gesture, from being recycled off screen. It is
   * part of the data because FlashList reassigns its cells only on new data or a scroll.
   */
  type: 'dragged' | 'static';
}

interface FavouriteListProps {
  favourites: Favourite[];
  isEditing: boolean;
  footer: ReactElement;
}

export function FavouriteList({ favourites, isEditing, footer }: FavouriteListProps): ReactNode {
  const listRef = useRef<FlashListRef<FavouriteItem>>(null);
  const { moveFavourite } = useFavouriteActions();
  const dropFavourite = useCallback(
    ({ fromIndex, toIndex }: RowMove) => moveFavourite(favourites[fromIndex], toIndex),
    [favourites, moveFavourite],
  );
  const { drag, dragControls } = useRowDrag(listRef, dropFavourite, !isEditing);
  const draggedPosition = drag?.fromIndex ?? null;
  const items = useMemo(
    () =>
      favourites.map((favourite): FavouriteItem => ({
        favourite,
        type: favourite.position === draggedPosition ? 'dragged' : 'static',
      })),
    [draggedPosition, favourites],
  );
  // Undefined for one render when a second finger shortens the list during a drag.
  const draggedFavourite = drag && favourites.at(drag.fromIndex);

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        data={items}
        keyExtractor={({ favourite }) => favourite.stationId}
        getItemType={({ type }) => type}
        ListFooterComponent={footer}
        renderItem={({ item: { favourite }, index }) => (
          <ReorderableRow index={index} rowCount={favourites.length} drag={drag}>
            <FavouriteRow
              favourite={favourite}
              isLast={index === favourites.length - 1}
              isEditing={isEditing}
              draggedPosition={draggedPosition}
              dragControls={dragControls}
            />
          </ReorderableRow>
        )}
      />
      {drag && draggedFavourite && (
        <DragPreview startTop={drag.startTop} translationY={dragControls.translationY}>
          <FavouriteSummary favourite={draggedFavourite} controls={<DragHandleIcon />} />
        </DragPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
