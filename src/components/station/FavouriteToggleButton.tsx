import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { useFavouriteToggle } from '@/hooks/useFavouriteToggle';
import type { StationId } from '@/models/identifiers';

export function FavouriteToggleButton({ stationId }: { stationId: StationId }): ReactNode {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavouriteToggle(stationId);
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add')}
      colour="accent"
      background="surface"
      onPress={toggleFavourite}
    />
  );
}
