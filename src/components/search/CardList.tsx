import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Keyboard } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';

// By default FlashList scrolls to follow its first visible row, which hides rows inserted above it.
const FIXED_SCROLL_OFFSET = { disabled: true };

interface CardListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

/** Scrolling body of a `Screen` whose items are `CardRow`s. */
export function CardList<Item>(listProps: CardListProps<Item>): ReactNode {
  const paddingBottom = useBottomInset() + SPACING.xl;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...listProps}
    />
  );
}
