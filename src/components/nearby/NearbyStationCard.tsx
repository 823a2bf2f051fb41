import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LineBadgeList } from '@/components/common/LineBadgeList';
import { SPACING } from '@/constants/theme';
import { useDescribeLines } from '@/hooks/useDescribeLines';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import type { NearbyStation } from '@/services/nearby/nearbyStations';
import { isStepFree } from '@/services/network/networkQueries';
import { formatDistance } from '@/utils/format';

import { NearbyStationActions } from './NearbyStationActions';

export function NearbyStationCard({ station, distanceMetres }: NearbyStation): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeLines = useDescribeLines();
  const isLargeText = useIsLargeText();
  const distance = formatDistance(distanceMetres, useLanguage());
  const labelParts = [
    station.name,
    distance,
    describeLines(station.lineIds),
    isStepFree(station) && t('common.stepFree'),
  ];
  return (
    <Card>
      <AppPressable
        testID="nearby-station"
        aria-label={labelParts.filter(Boolean).join(', ')}
        style={[styles.summary, !isLargeText && styles.summaryRow]}
        onPress={() => navigation.navigate('StationDetail', { stationId: station.id })}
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
