import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import type { EndpointKind } from '@/models/trip';

const TILES_BY_KIND = {
  origin: { variant: 'filled', icon: 'radio-button-on', labelKey: 'common.actions.fromHere' },
  destination: { variant: 'tinted', icon: 'location', labelKey: 'common.actions.toHere' },
} as const;

interface EndpointTileProps {
  kind: EndpointKind;
  onPress(kind: EndpointKind): void;
}

/** The "From here" or "To here" tile of an `ActionTileRow`. */
export function EndpointTile({ kind, onPress }: EndpointTileProps): ReactNode {
  const { t } = useTranslation();
  const { variant, icon, labelKey } = TILES_BY_KIND[kind];
  return (
    <Button
      shape="tile"
      variant={variant}
      icon={icon}
      label={t(labelKey)}
      onPress={() => onPress(kind)}
    />
  );
}
