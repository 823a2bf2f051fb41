import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppPressable } from '@/components/common/AppPressable';
import { AppText } from '@/components/common/AppText';
import { useTripStore } from '@/contexts/storesContext';
import type { LineId } from '@/models/identifiers';

/** Excludes one section, such as 10A, from this trip: the line's other section stays usable. */
export function AvoidLineButton({ lineId }: { lineId: LineId }): ReactNode {
  const { t } = useTranslation();
  const excludedLineIds = useTripStore((state) => state.excludedLineIds);
  const setExcludedLineIds = useTripStore((state) => state.setExcludedLineIds);
  return (
    <AppPressable
      aria-label={t('route.avoidLine', { line: lineId })}
      onPress={() => setExcludedLineIds([...excludedLineIds, lineId])}
      style={styles.button}
    >
      <AppText variant="label" colour="accent">
        {t('route.avoid')}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
});
