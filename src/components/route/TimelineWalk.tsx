import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { createStylesHook, useTheme } from '@/hooks/useTheme';
import type { RouteResult, WalkStep } from '@/models/route';
import { describeWalk } from '@/services/itinerary/describeSteps';

import { TimelineStation } from './TimelineStation';

interface TimelineWalkProps {
  route: RouteResult;
  step: WalkStep;
}

/** A walk that starts or ends the route also shows that endpoint, since no ride does. */
export function TimelineWalk({ route, step }: TimelineWalkProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const railColour = useTheme().colours.textSecondary;
  const texts = describeWalk(useNetwork(), route, step, t);
  return (
    <View>
      {step.startSeconds === 0 && (
        <TimelineStation
          railColour={railColour}
          marker="start"
          name={texts.startStationName}
          time={texts.startTime}
        />
      )}
      <View style={styles.walk}>
        <Icon name="walk" colour="textSecondary" />
        <AppText variant="label" colour="textSecondary" style={styles.description}>
          {texts.description}
        </AppText>
      </View>
      {step.endSeconds === route.totalSeconds && (
        <TimelineStation
          railColour={railColour}
          marker="end"
          name={texts.endStationName}
          time={texts.endTime}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  walk: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    marginVertical: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colours.fill,
  },
  description: { flex: 1 },
}));
