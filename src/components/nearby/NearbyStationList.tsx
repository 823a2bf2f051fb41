import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { StationFeature } from '@/models/station';
import type { PositionFix } from '@/platform/appServices';
import { findNearbyStations, type NearbyStation } from '@/services/nearby/nearbyStations';

import { FeatureFilterChips } from './FeatureFilterChips';
import { NearbyStationCard } from './NearbyStationCard';
import { NoMatchState } from './NoMatchState';
import { PositionNotices } from './PositionNotices';

/** By default FlashList follows the first visible row, which hides nearer stations added above it. */
const SCROLL_ANCHORING = { disabled: true };

interface NearbyStationListProps {
  position: PositionFix;
  features: readonly StationFeature[];
  onFeaturesChange(features: StationFeature[]): void;
  onRefresh(): Promise<void>;
}

function renderCard({ item }: ListRenderItemInfo<NearbyStation>): ReactElement {
  return (
    <View style={styles.item}>
      <NearbyStationCard {...item} />
    </View>
  );
}

export function NearbyStationList({
  position,
  features,
  onFeaturesChange,
  onRefresh,
}: NearbyStationListProps): ReactNode {
  const { t } = useTranslation();
  const network = useNetwork();
  const listRef = useRef<FlashListRef<NearbyStation>>(null);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const { stations, isOutOfRange } = useMemo(
    () => findNearbyStations(network, position, features),
    [features, network, position],
  );
  const hasStations = stations.length > 0;

  function changeFeatures(nextFeatures: StationFeature[]): void {
    listRef.current?.scrollToTop();
    onFeaturesChange(nextFeatures);
  }

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  return (
    <>
      <FeatureFilterChips selectedFeatures={features} onChange={changeFeatures} />
      <FlashList
        ref={listRef}
        testID="nearby-list"
        data={stations}
        keyExtractor={(item) => item.station.id}
        renderItem={renderCard}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
        refreshing={isRefreshing}
        onRefresh={refreshList}
        ListHeaderComponent={
          <PositionNotices
            accuracyMetres={position.accuracyMetres}
            isOutOfRange={isOutOfRange && hasStations}
          />
        }
        ListEmptyComponent={
          <NoMatchState
            position={position}
            features={features}
            onClearFilters={() => changeFeatures([])}
          />
        }
        ListFooterComponent={
          hasStations ? (
            <AppText variant="detail" colour="textSecondary" style={styles.footer}>
              {t('nearby.straightLine')}
            </AppText>
          ) : null
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  item: { paddingBottom: SPACING.md },
  footer: { paddingHorizontal: SPACING.lg },
});
