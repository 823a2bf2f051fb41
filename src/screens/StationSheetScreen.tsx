import { type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { BottomSheet } from '@/components/map/BottomSheet';
import { StationSheetActions } from '@/components/map/StationSheetActions';
import { StationSummary } from '@/components/station/StationSummary';
import { MAX_CHROME_FONT_SCALE, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useMapStore } from '@/contexts/storesContext';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import type { RootScreenProps } from '@/navigation/routes';
import { getStation } from '@/services/network/networkQueries';

export function StationSheetScreen({ route }: RootScreenProps<'StationSheet'>): ReactNode {
  const { stationId } = route.params;
  const station = getStation(useNetwork(), stationId);
  const describeStation = useDescribeStation();
  const setStationSheet = useMapStore((state) => state.setStationSheet);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    setStationSheet({ stationId, height });
    return () => setStationSheet(null);
  }, [height, setStationSheet, stationId]);

  return (
    <BottomSheet
      onHeightChange={setHeight}
      header={
        <View accessible role="heading" aria-label={describeStation(station)} style={styles.header}>
          <AppText
            variant="heading"
            maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            style={styles.name}
          >
            {station.name}
          </AppText>
          <StationSummary station={station} />
        </View>
      }
    >
      <StationSheetActions stationId={stationId} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingTop: SPACING.xs },
  name: { marginRight: MIN_TOUCH_SIZE + SPACING.sm },
});
