import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { createStylesHook } from '@/hooks/useTheme';
import type { Headway } from '@/models/schedule';
import { formatHeadway } from '@/services/info/headwayBands';

/** Column widths at font scale 1. They are fixed, so that every bar has the same scale. */
const TIME_COLUMN_WIDTH = 96;
const HEADWAY_COLUMN_WIDTH = 62;
const MIN_TRACK_WIDTH = 32;

interface HeadwayBarProps {
  band: Headway;
  /** Headway that fills the track. */
  maxMinutes: number;
  colour: string;
  isCurrent: boolean;
}

export function HeadwayBar({ band, maxMinutes, colour, isCurrent }: HeadwayBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { fromTime, toTime, minutes } = band;
  const interval = formatHeadway(minutes, useLanguage());
  const label = t('info.intervals.band', { fromTime, toTime, interval });
  return (
    <View
      accessible
      role="img"
      aria-label={isCurrent ? `${t('info.intervals.now')}: ${label}` : label}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <View style={{ width: TIME_COLUMN_WIDTH * fontScale }}>
        {isCurrent && (
          <AppText variant="labelStrong" colour="accent">
            {t('info.intervals.now')}
          </AppText>
        )}
        <AppText variant="detail" style={styles.time}>
          {fromTime}–{toTime}
        </AppText>
      </View>
      <View style={styles.track}>
        <View
          style={[
            styles.bar,
            { width: `${(minutes / maxMinutes) * 100}%`, backgroundColor: colour },
          ]}
        />
      </View>
      <AppText
        variant="labelStrong"
        style={[styles.headway, { width: HEADWAY_COLUMN_WIDTH * fontScale }]}
      >
        {interval}
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADII.tile,
  },
  currentRow: { backgroundColor: colours.accentTint },
  time: { fontVariant: ['tabular-nums'] },
  track: { flexGrow: 1, flexBasis: MIN_TRACK_WIDTH },
  bar: { height: SPACING.sm, borderRadius: RADII.pill },
  headway: { textAlign: 'right' },
}));
