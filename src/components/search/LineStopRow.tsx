import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { IconLabel } from '@/components/station/IconLabel';
import { SPACING, TYPOGRAPHY } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useDescribeLines } from '@/hooks/useDescribeLines';
import { useDescribeStation } from '@/hooks/useDescribeStation';
import { useOpenStationDetail } from '@/hooks/useOpenStationDetail';
import type { Line } from '@/models/line';
import type { DiagramStop } from '@/services/lines/lineDiagram';
import { getCorridors } from '@/services/station/stationFacts';

import { BadgedLabel } from './BadgedLabel';
import { LineRail, LoopCurve } from './LineRail';
import { StationName } from './StationName';

const VERTICAL_PADDING = SPACING.md;

/** One station of the strip diagram, with its interchanges, corridors and change of train. */
export function LineStopRow({ line, stop }: { line: Line; stop: DiagramStop }): ReactNode {
  const { station, railPosition, interchangeLineIds, isChangeOfTrain } = stop;
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const describeLines = useDescribeLines();
  const describeStation = useDescribeStation();
  const openStationDetail = useOpenStationDetail();
  const corridors = getCorridors(useNetwork(), station.id).map(
    ({ station: { name, lineIds } }) => ({
      label: t('search.line.corridor', { station: name }),
      lineIds,
    }),
  );

  const isTerminus = !line.isCircular && railPosition !== 'middle';
  const stationMarker = interchangeLineIds.length + corridors.length > 0 ? 'interchange' : 'stop';
  const details = [
    ...(isChangeOfTrain ? [t('search.line.changeOfTrain')] : []),
    ...corridors.flatMap(({ label, lineIds }) => [label, describeLines(lineIds)]),
  ];

  return (
    <AppPressable
      aria-label={describeStation(station, details)}
      style={styles.container}
      onPress={() => openStationDetail(station.id)}
    >
      {line.isCircular && railPosition === 'start' && <LoopCurve line={line} edge="top" />}
      <View style={styles.row}>
        <LineRail
          line={line}
          railPosition={railPosition}
          marker={isChangeOfTrain ? 'changeOfTrain' : stationMarker}
          markerY={VERTICAL_PADDING + (TYPOGRAPHY.body.lineHeight * fontScale) / 2}
        />
        <View style={styles.content}>
          <BadgedLabel lineIds={interchangeLineIds}>
            <StationName
              station={station}
              variant={isTerminus || isChangeOfTrain ? 'bodyStrong' : 'body'}
            />
          </BadgedLabel>
          {isChangeOfTrain && (
            <IconLabel
              icon="swap-horizontal"
              label={t('search.line.changeOfTrain')}
              colour="warning"
            />
          )}
          {corridors.map(({ label, lineIds }) => (
            <BadgedLabel key={label} lineIds={lineIds}>
              <IconLabel icon="walk" label={label} colour="textSecondary" />
            </BadgedLabel>
          ))}
        </View>
      </View>
      {line.isCircular && railPosition === 'end' && <LoopCurve line={line} edge="bottom" />}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg },
  row: { flexGrow: 1, flexDirection: 'row', gap: SPACING.md },
  content: { flex: 1, gap: SPACING.xs, paddingVertical: VERTICAL_PADDING },
});
