import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/common/IconButton';
import { useNetwork } from '@/contexts/networkContext';
import { useFavouriteActions } from '@/hooks/useFavouriteActions';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import type { RowDragControls } from '@/hooks/useRowDrag';
import type { Favourite } from '@/models/favourite';
import { getFavouriteName } from '@/services/favourites/getFavouriteName';

import { DragHandle } from './DragHandle';
import { FavouriteSummary } from './FavouriteSummary';
import { SwipeToRemove } from './SwipeToRemove';

interface FavouriteRowProps {
  favourite: Favourite;
  isLast: boolean;
  /** Replaces the drag handle with a button for each action. */
  isEditing: boolean;
  /** Position of the row that is being dragged. Every other gesture is disabled meanwhile. */
  draggedPosition: number | null;
  dragControls: RowDragControls;
}

/** Offers moving and removal by gesture, by button and as screen-reader actions. */
export const FavouriteRow = memo(function FavouriteRow({
  favourite,
  isLast,
  isEditing,
  draggedPosition,
  dragControls,
}: FavouriteRowProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const { moveFavourite, removeFavourite } = useFavouriteActions();
  const stationName = getFavouriteName(useNetwork(), favourite);
  const { stationId, position } = favourite;

  const actions = [
    {
      name: 'moveUp',
      icon: 'arrow-up',
      isEnabled: position > 0,
      onPress: () => moveFavourite(favourite, position - 1),
    },
    {
      name: 'moveDown',
      icon: 'arrow-down',
      isEnabled: !isLast,
      onPress: () => moveFavourite(favourite, position + 1),
    },
    {
      name: 'remove',
      icon: 'trash-outline',
      isEnabled: true,
      onPress: () => removeFavourite(favourite),
    },
  ] as const;

  const dragHandle = (
    <DragHandle
      testID={`drag-${stationId}`}
      index={position}
      isEnabled={draggedPosition === null || draggedPosition === position}
      controls={dragControls}
    />
  );

  const editButtons = (
    <View style={styles.editButtons}>
      {actions.map(({ name, icon, isEnabled, onPress }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t('favourites.namedAction', {
            action: t(`favourites.actions.${name}`),
            name: stationName,
          })}
          colour={name === 'remove' ? 'error' : 'accent'}
          disabled={!isEnabled}
          onPress={onPress}
        />
      ))}
    </View>
  );

  return (
    <SwipeToRemove
      key={stationId}
      gestureTestId={`swipe-${stationId}`}
      isEnabled={draggedPosition === null}
      onRemove={() => removeFavourite(favourite)}
    >
      {(isSwiping) => (
        <FavouriteSummary
          isPressable={!isSwiping}
          favourite={favourite}
          controls={isEditing ? editButtons : dragHandle}
          isStacked={isEditing && isLargeText}
          accessibilityActions={actions
            .filter(({ isEnabled }) => isEnabled)
            .map(({ name }) => ({ name, label: t(`favourites.actions.${name}`) }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ name }) => name === nativeEvent.actionName)?.onPress()
          }
        />
      )}
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({
  editButtons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end' },
});
