import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { IconLabel } from '@/components/station/IconLabel';
import { SPACING } from '@/constants/theme';
import type { LineDiagram } from '@/services/lines/lineDiagram';
import { isStepFree } from '@/services/network/networkQueries';

export function LineSummary({ diagram }: { diagram: LineDiagram }): ReactNode {
  const { t } = useTranslation();
  const stepFreeCount = diagram.stops.filter(({ station }) => isStepFree(station)).length;
  return (
    <View style={styles.summary}>
      <AppText variant="subheading">{diagram.name}</AppText>
      <View style={styles.counts}>
        <IconLabel
          icon="subway-outline"
          label={t('search.line.stationCount', { count: diagram.stops.length })}
          colour="textSecondary"
        />
        <IconLabel
          icon="wheelchair"
          label={t('search.line.stepFreeCount', { count: stepFreeCount })}
          colour="textSecondary"
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.xs, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
});
