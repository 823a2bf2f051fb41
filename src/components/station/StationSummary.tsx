import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { LineBadgeList } from '@/components/common/LineBadgeList';
import { SPACING } from '@/constants/theme';
import type { Station } from '@/models/station';
import { isStepFree } from '@/services/network/networkQueries';

import { IconLabel } from './IconLabel';

/** Line badges, zone and step-free status. */
export function StationSummary({ station }: { station: Station }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <LineBadgeList lineIds={station.lineIds} size="large" />
      <AppText variant="label" colour="textSecondary">
        {t('station.zone', { zone: station.zone })}
      </AppText>
      {isStepFree(station) ? (
        <IconLabel icon="wheelchair" label={t('common.stepFree')} colour="success" />
      ) : (
        <IconLabel
          icon="alert-circle-outline"
          label={t('station.notStepFree')}
          colour="textSecondary"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.xs,
  },
});
