import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { SPACING } from '@/constants/theme';
import { useLanguage } from '@/hooks/useLanguage';
import { isApproximateAccuracy } from '@/services/nearby/acquirePosition';
import { formatDistance } from '@/utils/format';

interface PositionNoticesProps {
  accuracyMetres: number | null;
  isOutOfRange: boolean;
}

export function PositionNotices({ accuracyMetres, isOutOfRange }: PositionNoticesProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isApproximate = isApproximateAccuracy(accuracyMetres);
  if (!isApproximate && !isOutOfRange) {
    return null;
  }
  return (
    <View style={styles.notices}>
      {isOutOfRange && (
        <Banner
          tone="accent"
          icon="information-circle-outline"
          title={t('nearby.outOfRange.title')}
          message={t('nearby.outOfRange.message')}
        />
      )}
      {isApproximate && (
        <Banner
          tone="warning"
          icon="locate-outline"
          title={t('nearby.approximate.title')}
          message={t('nearby.approximate.message', {
            distance: formatDistance(accuracyMetres, language),
          })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm, paddingBottom: SPACING.md },
});
