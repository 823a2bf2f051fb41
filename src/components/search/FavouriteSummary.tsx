import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { useNetwork } from '@/contexts/networkContext';
import { useOpenStationDetail } from '@/hooks/useOpenStationDetail';
import type { Favourite } from '@/models/favourite';
import { getFavouriteName } from '@/services/favourites/getFavouriteName';

import { RowIcon } from './RowIcon';
import { StationRow } from './StationRow';

interface FavouriteSummaryProps extends AccessibilityProps {
  favourite: Favourite;
  /** Shown beside the station, or below it when `isStacked`. */
  controls: ReactNode;
  isStacked?: boolean;
  isPressable?: boolean;
}

/** The favourite's station, or a notice when the dataset no longer has it. */
export function FavouriteSummary({
  favourite,
  controls,
  isStacked,
  isPressable,
  ...accessibilityProps
}: FavouriteSummaryProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const openStationDetail = useOpenStationDetail();
  const station = network.stationsById.get(favourite.stationId);
  const name = getFavouriteName(network, favourite);
  return (
    <View style={!isStacked && styles.row}>
      <View style={!isStacked && styles.station}>
        {station ? (
          <StationRow
            station={station}
            onSelect={(stationId) => isPressable && openStationDetail(stationId)}
            {...accessibilityProps}
          />
        ) : (
          <ListRow
            accessible
            role="group"
            aria-label={`${name}, ${t('favourites.unavailable')}`}
            title={name}
            subtitle={t('favourites.unavailable')}
            trailing={<RowIcon name="warning" tone="warning" />}
            {...accessibilityProps}
          />
        )}
      </View>
      {controls}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  station: { flex: 1 },
});
