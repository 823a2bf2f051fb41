import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { LineBadgeList } from '@/components/common/LineBadgeList';
import { IconLabel } from '@/components/station/IconLabel';
import { SPACING } from '@/constants/theme';
import { useNow } from '@/contexts/NowProvider';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import { useGetStationStatus } from '@/hooks/useGetStationStatus';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenStationDetail } from '@/hooks/useOpenStationDetail';
import type { NearbyStation } from '@/services/nearby/nearbyStations';
import { isStepFree } from '@/services/network/networkQueries';
import { formatDistance } from '@/utils/format';

import { NearbyStationActions } from './NearbyStationActions';

// A card that survives a change of filters skips its render.
export const NearbyStationCard = memo(function NearbyStationCard({
  station,
  distanceMetres,
}: NearbyStation): ReactNode {
  const { t } = useTranslation();
  const openStationDetail = useOpenStationDetail();
  const describeStation = useDescribeStation();
  const isLargeText = useIsLargeText();
  const distance = formatDistance(distanceMetres, useLanguage());
  const getStationStatus = useGetStationStatus(useNow());
  const status = getStationStatus(station.id);
  const closure = status === 'open' ? null : t(`nearby.stationStatus.${status}`);
  return (
    <Card>
      <AppPressable
        testID="nearby-station"
        aria-label={describeStation(station, closure ? [closure, distance] : [distance])}
        style={[styles.summary, !isLargeText && styles.summaryRow]}
        onPress={() => openStationDetail(station.id)}
      >
        <View style={styles.identity}>
          <AppText variant="subheading">{station.name}</AppText>
          <View style={styles.inlineGroup}>
            <LineBadgeList lineIds={station.lineIds} />
            {isStepFree(station) && <Icon name="wheelchair" colour="textSecondary" />}
          </View>
          {closure && <IconLabel icon="construct-outline" colour="warning" label={closure} />}
        </View>
        <View style={styles.inlineGroup}>
          <AppText variant="bodyStrong">{distance}</AppText>
          <Icon name="chevron-forward" size="small" colour="textSecondary" />
        </View>
      </AppPressable>
      <NearbyStationActions station={station} />
    </Card>
  );
});

const styles = StyleSheet.create({
  summary: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  summaryRow: { flexDirection: 'row', justifyContent: 'space-between' },
  identity: { flexShrink: 1, gap: SPACING.xs },
  inlineGroup: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
