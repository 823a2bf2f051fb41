import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LineBadgeList } from '@/components/common/LineBadgeList';
import { SPACING } from '@/constants/theme';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenStationDetail } from '@/hooks/useOpenStationDetail';
import type { NearbyStation } from '@/services/nearby/nearbyStations';
import { isStepFree } from '@/services/network/networkQueries';
import { formatDistance } from '@/utils/format';

import { NearbyStationActions } from './NearbyStationActions';

export function NearbyStationCard({ station, distanceMetres }: NearbyStation): ReactNode {
  const openStationDetail = useOpenStationDetail();
  const describeStation = useDescribeStation();
  const isLargeText = useIsLargeText();
  const distance = formatDistance(distanceMetres, useLanguage());
  return (
    <Card>
      <AppPressable
        testID="nearby-station"
        aria-label={describeStation(station, [distance])}
        style={[styles.summary, !isLargeText && styles.summaryRow]}
        onPress={() => openStationDetail(station.id)}
      >
        <View style={styles.identity}>
          <AppText variant="subheading">{station.name}</AppText>
          <View style={styles.inlineGroup}>
            <LineBadgeList lineIds={station.lineIds} />
            {isStepFree(station) && <Icon name="wheelchair" colour="textSecondary" />}
          </View>
        </View>
        <View style={styles.inlineGroup}>
          <AppText variant="bodyStrong">{distance}</AppText>
          <Icon name="chevron-forward" size="small" colour="textSecondary" />
        </View>
      </AppPressable>
      <NearbyStationActions station={station} />
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summaryRow: { flexDirection: 'row', justifyContent: 'space-between' },
  identity: { flexShrink: 1, gap: SPACING.xs },
  inlineGroup: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
