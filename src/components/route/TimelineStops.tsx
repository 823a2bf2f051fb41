import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import type { RouteLeg } from '@/models/route';
import { getStation } from '@/services/network/networkQueries';

import { AvoidLineButton } from './AvoidLineButton';
import { TimelineRow } from './TimelineRow';

/** A longer list starts collapsed, so that the alighting station stays on screen. */
const MAX_EXPANDED_STOP_COUNT = 6;

interface TimelineStopsProps {
  leg: RouteLeg;
  railColour: string;
  summary: string;
}

/** Collapsible list of the stops between a leg's boarding and alighting stations. */
export function TimelineStops({ leg, railColour, summary }: TimelineStopsProps): ReactNode {
  const network = useNetwork();
  const stopIds = leg.stationIds.slice(1, -1);
  const [isExpanded, setIsExpanded] = useState(stopIds.length <= MAX_EXPANDED_STOP_COUNT);
  const summaryText = (
    <AppText variant="label" style={styles.summary}>
      {summary}
    </AppText>
  );

  return (
    <>
      <TimelineRow railColour={railColour}>
        <View style={styles.actions}>
          {stopIds.length === 0 ? (
            summaryText
          ) : (
            <AppPressable
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              style={styles.toggle}
            >
              {summaryText}
              <Icon
                name={isExpanded ? 'chevron-up' : 'chevron-down'}
                size="small"
                colour="accent"
              />
            </AppPressable>
          )}
          <AvoidLineButton lineId={leg.lineId} />
        </View>
      </TimelineRow>
      {isExpanded && stopIds.length > 0 && (
        <View accessible>
          {stopIds.map((stationId) => (
            <TimelineRow key={stationId} railColour={railColour} marker="stop">
              <AppText
                testID="timeline-station"
                variant="detail"
                colour="textSecondary"
                style={styles.stopName}
              >
                {getStation(network, stationId).name}
              </AppText>
            </TimelineRow>
          ))}
          <TimelineRow railColour={railColour}>
            <View style={styles.spacer} />
          </TimelineRow>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  toggle: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.xs },
  summary: { flexShrink: 1 },
  stopName: { paddingVertical: SPACING.xxs },
  spacer: { height: SPACING.sm },
});
