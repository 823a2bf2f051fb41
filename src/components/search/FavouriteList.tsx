import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useRowDrag } from '@/hooks/useRowDrag';
import type { Favourite } from '@/models/favourite';

import { CardList } from './CardList';
import { DragHandle, DragHandleIcon } from './DragHandle';
import { DragPreview } from './DragPreview';
import { FavouriteRow } from './FavouriteRow';
import { FavouriteSummary } from './FavouriteSummary';
import { ReorderableRow } from './ReorderableRow';

interface FavouriteListProps {
  favourites: Favourite[];
  isEditing: boolean;
  footer: ReactElement;
}

export function FavouriteList({ favourites, isEditing, footer }: FavouriteListProps): ReactNode {
  const listRef = useRef<FlashListRef<Favourite>>(null);
  const { moveFavourite } = useFavouriteActions();
  const { drag, dragControls } = useRowDrag(listRef, ({ fromIndex, toIndex }) =>
    moveFavourite(favourites[fromIndex], toIndex),
  );

  return (
    <View style={styles.container}>
      <CardList
        ref={listRef}
        data={favourites}
        keyExtractor={(favourite) => favourite.stationId}
        // A type of its own keeps the dragged row, and its gesture, from being recycled off screen.
        getItemType={(_favourite, index) => (index === drag?.fromIndex ? 'dragged' : 'static')}
        ListFooterComponent={footer}
        renderItem={({ item: favourite, index }) => (
          <ReorderableRow index={index} rowCount={favourites.length} drag={drag}>
            <FavouriteRow
              favourite={favourite}
              isLast={index === favourites.length - 1}
              isEditing={isEditing}
              canSwipe={drag === null}
              dragHandle={
                <DragHandle
                  testID={`drag-${favourite.stationId}`}
                  index={index}
                  isEnabled={drag === null || drag.fromIndex === index}
                  controls={dragControls}
                />
              }
            />
          </ReorderableRow>
        )}
      />
      {drag && (
        <DragPreview startTop={drag.startTop} translationY={dragControls.translationY}>
          <FavouriteSummary favourite={favourites[drag.fromIndex]} controls={<DragHandleIcon />} />
        </DragPreview>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
