import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionHeader } from '@/components/common/SectionHeader';
import { ClosureBanner } from '@/components/station/ClosureBanner';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/contexts/networkContext';
import { useServiceTime } from '@/hooks/useServiceTime';
import type { LineId } from '@/models/identifiers';
import { getRelevantClosures } from '@/services/info/announcements';

/** Current and upcoming closures: of `lineIds` when given, and otherwise of the whole network. */
export function ClosuresSection({ lineIds }: { lineIds?: readonly LineId[] }): ReactNode {
  const { t } = useTranslation();
  const { date } = useServiceTime();
  const closures = getRelevantClosures(useNetwork(), date).filter(
    (closure) => lineIds?.some((lineId) => lineId === closure.lineId) ?? true,
  );
  if (closures.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={t('info.closures')} />
      <View style={styles.banners}>
        {closures.map((closure) => (
          <ClosureBanner key={closure.id} closure={closure} date={date} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banners: { gap: SPACING.sm },
});
