import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/common/Chip';
import { SPACING } from '@/constants/theme';
import { useSettingsStore, useTripStore } from '@/contexts/storesContext';

import { DepartureChip } from './DepartureChip';

/** The trip's constraints: departure time, step-free access and excluded lines. */
export function TripConstraintChips(): ReactNode {
  const { t } = useTranslation();
  const stepFree = useSettingsStore((state) => state.stepFree);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const excludedLineIds = useTripStore((state) => state.excludedLineIds);
  const setExcludedLineIds = useTripStore((state) => state.setExcludedLineIds);
  return (
    <View style={styles.row}>
      <Chip
        icon="wheelchair"
        label={t('common.stepFree')}
        isSelected={stepFree}
        onPress={() => updateSettings({ stepFree: !stepFree })}
      />
      <DepartureChip />
      {excludedLineIds.map((lineId) => (
        <Chip
          key={lineId}
          role="button"
          trailingIcon="close"
          label={t('route.avoidingLine', { line: lineId })}
          aria-label={t('route.allowLine', { line: lineId })}
          isSelected
          onPress={() => setExcludedLineIds(excludedLineIds.filter((id) => id !== lineId))}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginVertical: -SPACING.xs,
  },
});
