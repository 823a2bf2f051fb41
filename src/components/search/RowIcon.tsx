import type { ComponentProps, ReactNode } from 'react';

import { IconTile } from '@/components/common/IconTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** An `IconTile` that is omitted at large text sizes, where long names need the row's width. */
export function RowIcon(tileProps: ComponentProps<typeof IconTile>): ReactNode {
  return useIsLargeText() ? null : <IconTile {...tileProps} />;
}
