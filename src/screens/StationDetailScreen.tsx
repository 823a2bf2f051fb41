import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';
import { StackHeader } from '@/components/common/StackHeader';
import { ConnectionsSection } from '@/components/station/ConnectionsSection';
import { EntrancesSection } from '@/components/station/EntrancesSection';
import { FavouriteToggleButton } from '@/components/station/FavouriteToggleButton';
import { LinesSection } from '@/components/station/LinesSection';
import { ServicesSection } from '@/components/station/ServicesSection';
import { StationActionTiles } from '@/components/station/StationActionTiles';
import { StationNotices } from '@/components/station/StationNotices';
import { StationSummary } from '@/components/station/StationSummary';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { RootScreenProps } from '@/navigation/routes';
import { getStation } from '@/services/network/networkQueries';

export function StationDetailScreen({ route }: RootScreenProps<'StationDetail'>): ReactNode {
  const station = getStation(useNetwork(), route.params.stationId);
  return (
    <Screen>
      <StackHeader title={station.name}>
        <FavouriteToggleButton stationId={station.id} />
      </StackHeader>
      <ScreenScrollView>
        <View style={styles.overview}>
          <StationSummary station={station} />
          <StationActionTiles station={station} />
          <StationNotices station={station} />
        </View>
        <LinesSection station={station} />
        <ServicesSection station={station} />
        <EntrancesSection stationId={station.id} />
        <ConnectionsSection stationId={station.id} />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.md },
});
